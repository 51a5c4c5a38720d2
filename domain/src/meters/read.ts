import { type Context, type Handler, requireSignature } from '../changes/context';
import { refuse } from '../changes/refusal';
import { createJob } from '../jobs/plan';
import { derivedId } from '../records/lookups';
import { add, compare } from '../values/decimal';
import { compareText, dayMs, msBetween } from '../values/instant';
import type { Meter, MeterReading } from './records';
import { triggerAfter, usageLeft } from './service';

type Point = Pick<MeterReading, 'value' | 'readAt' | 'reset'>;

function requireFitBetweenNeighbours(
  { records }: Context,
  meter: Meter,
  latest: Point,
  { value, readAt }: Point,
): void {
  // A device holds only recent readings, and a reset among the others would make its bounds wrong.
  if (!records.complete && meter.lastResetAt) return;
  const readings = records.list('meterReading', 'group', meter.id);
  const read = new Set(readings.map((reading) => reading.readAt));
  const imported = [latest, ...readings.flatMap(({ previous }) => previous ?? [])].filter(
    (point) => !read.has(point.readAt),
  );
  const points: Point[] = [...readings, ...imported].sort(
    (a, b) => compareText(a.readAt, b.readAt) || compare(a.value, b.value),
  );

  const before = points.filter((point) => point.readAt <= readAt).at(-1);
  const after = points.find((point) => point.readAt > readAt);
  const { unit } = meter;
  if (before && compare(value, before.value) < 0)
    refuse('reading_below_earlier', { bound: before.value, unit });
  if (after && !after.reset && compare(value, after.value) > 0)
    refuse('reading_above_later', { bound: after.value, unit });
}

function raiseService(context: Context, meter: Meter, readingId: string): string | undefined {
  const { records } = context;
  if (records.need('asset', meter.assetId).status === 'retired') return undefined;
  const { assetId, sopId } = meter;
  const description = sopId
    ? records.need('sop', sopId).title
    : `${meter.name} ${meter.nextTriggerAt} ${meter.unit}`;
  const id = derivedId(readingId, 'job');
  createJob(context, { id, assetId, sopId, description, origin: 'meter', meterId: meter.id });
  return id;
}

export const recordReading: Handler<'meterReading.create'> = (
  context,
  { id, meterId, value, readAt, reset, signature },
) => {
  const { records, user, now } = context;
  const signedBy = requireSignature(context, signature);
  const meter = records.need('meter', meterId);
  const { assetId, name: meterName, unit, lastValue, lastAt, nextTriggerAt, triggerInterval } = meter;
  if (records.get('meterReading', id)) refuse('already_exists', { entity: 'meterReading' });
  if (msBetween(now, readAt) > dayMs) refuse('reading_in_future');

  const reading: MeterReading = {
    id,
    meterId,
    assetId,
    meterName,
    unit,
    value,
    readAt,
    userId: user.id,
    signature: signedBy,
  };
  const previous = lastAt ? { value: lastValue, readAt: lastAt } : undefined;
  if (previous && readAt < previous.readAt) {
    if (reset) refuse('reset_backdated');
    requireFitBetweenNeighbours(context, meter, previous, reading);
    return records.put('meterReading', reading);
  }

  const advanced: Meter = { ...meter, lastValue: value, lastAt: readAt };
  if (reset) {
    const left = usageLeft(meter);
    records.put('meter', { ...advanced, lastResetAt: readAt, nextTriggerAt: left && add(value, left) });
    return records.put('meterReading', { ...reading, previous, reset });
  }
  if (compare(value, lastValue) < 0) refuse('reading_below_last', { value, last: lastValue, unit });

  const due =
    nextTriggerAt !== undefined && triggerInterval !== undefined && compare(value, nextTriggerAt) >= 0;
  records.put(
    'meter',
    due ? { ...advanced, nextTriggerAt: triggerAfter(value, nextTriggerAt, triggerInterval) } : advanced,
  );
  records.put('meterReading', {
    ...reading,
    previous,
    workOrderId: due ? raiseService(context, meter, id) : undefined,
  });
};

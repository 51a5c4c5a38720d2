import {
  assetLabel,
  type ChangeName,
  changeName,
  minutesOf,
  type Payload,
  type RecordReader,
} from '@millwright/domain';
import type { Format } from '@/src/data/format';
import { dotted } from '@/src/components/dotted';
import { i18n } from '@/src/i18n';
import type { sync } from '@/src/i18n/en/sync';
import type { PendingChange } from '@/src/sync/pending-change';

type Wording = [keyof typeof sync.change, Record<string, string | undefined>?];
type Wordings = {
  [Name in ChangeName]: (payload: Payload<Name>, records: RecordReader, format: Format) => Wording;
};

const wordings: Wordings = {
  'user.update': () => ['enrolment'],
  'asset.update': ({ status }) => [status === 'down' ? 'assetDown' : 'assetRunning'],
  'attachment.create': ({ name }) => ['attach', { name }],
  'attachment.delete': () => ['detach'],
  'workHistory.create': (history) =>
    history.type === 'direct' ? ['direct', { text: history.description }] : ['complete'],
  'workHistory.update': ({ status }) => [status],
  'inspection.create': () => ['inspection'],
  'workOrder.create': ({ description }) => ['planJob', { text: description }],
  'workOrder.update': ({ status, downtimeMinutes, join }, _records, format) => {
    if (status === 'cancelled') return ['cancel'];
    if (downtimeMinutes !== undefined) return ['downtime', { time: format.minutes(downtimeMinutes) }];
    return [join ? 'join' : status ? 'start' : 'replan'];
  },
  'task.create': ({ text }) => ['addTask', { text }],
  'task.update': ({ id, done }, records) => [
    done === undefined ? 'taskNote' : done ? 'tick' : 'untick',
    { text: records.get('task', id)?.text },
  ],
  'handoverNote.create': ({ text }) => ['handover', { text }],
  'override.create': () => ['askOverride'],
  'override.update': () => ['decideOverride'],
  'meterReading.create': ({ meterId, value }, records, format) => {
    const meter = records.get('meter', meterId);
    return ['reading', { value: format.quantity(value, meter?.unit), meter: meter?.name }];
  },
  'partLine.create': ({ action, qty, partId = '', nonStockDescription }, records) => [
    action,
    { qty, part: records.get('part', partId)?.name ?? nonStockDescription },
  ],
  'partLine.delete': () => ['removePart'],
  'transaction.create': ({ type, qty, partId }, records) => [
    type,
    { qty, part: records.get('part', partId)?.name },
  ],
  'workRequest.create': ({ description }) => ['request', { text: description }],
  'workRequest.update': ({ status }) => [status],
  'timeEntry.create': (span, _records, format) => ['logTime', { time: format.minutes(minutesOf(span)) }],
  'timeEntry.update': (span, _records, format) => ['correctTime', { time: format.minutes(minutesOf(span)) }],
  'timeEntry.delete': () => ['removeTime'],
  'timer.create': () => ['startTimer'],
  'timer.delete': (span, _records, format) => ['stopTimer', { time: format.minutes(minutesOf(span)) }],
};

/** What a queued change does, such as "Issue 2 × Mechanical seal". */
export function describeChange(change: PendingChange, records: RecordReader, format: Format): string {
  const wording = wordings[changeName(change)] as (payload: unknown, ...rest: unknown[]) => Wording;
  const [key, values] = wording(change.payload, records, format);
  return i18n.t(`sync:change.${key}`, key, { replace: values }).trim();
}

/** The job and asset that it is about, such as "WO-1042 · P-101 Feed pump". */
export function describePlace({ workId = '', payload }: PendingChange, records: RecordReader): string {
  const { id = '', assetId, meterId = '' } = payload as Partial<Record<'id' | 'assetId' | 'meterId', string>>;
  const work = records.get('workOrder', workId) ?? records.get('workHistory', workId);
  const holder = work ?? records.get('meter', meterId) ?? records.get('workRequest', id);
  const asset = records.get('asset', assetId ?? holder?.assetId ?? id);
  return dotted([work?.number, asset && assetLabel(asset)]);
}

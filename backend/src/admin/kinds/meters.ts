import { randomUUID } from 'node:crypto';

import { add, isPositive, type Meter } from '@millwright/domain';

import { reject } from '../cells/cell-problem';
import { always, code, date, quantity, tags, text, type Values, whenNew } from '../cells/columns';
import { instantOf, writtenDateOf } from '../cells/dates';
import { importLimits } from '../import/limits';
import type { Kind, Plan } from './kind';
import { atChosenSite, eachRow, inCodeOrder, optional, remark, required, save } from './rows';
import { sopCodeOf, sopCopies } from './sop-copies';
import { checkTags, taggedEntities } from './tags';

const columns = {
  code: always(code('The key')),
  asset: whenNew(code("The asset's code")),
  name: whenNew(text('Such as Run hours')),
  unit: text('Such as h or km'),
  tags: tags('Barcode or NFC values'),
  lastValue: quantity('The latest reading. 0 for a new meter without one'),
  lastAt: date('When that was read'),
  triggerInterval: quantity('The usage between services. Empty for a meter that raises no jobs'),
  nextTriggerAt: quantity(
    'The reading that raises the next job. One interval on from lastValue if not given',
  ),
  sop: code('The code of the SOP for its jobs'),
};

type Given = Values<typeof columns>;
type Usage = Pick<Meter, 'lastValue' | 'lastAt' | 'triggerInterval' | 'nextTriggerAt'>;

function usageFrom(given: Given, stored: Meter | undefined, timeZone: string): Usage {
  const lastValue = given.lastValue ?? stored?.lastValue ?? '0';
  const lastAt = given.lastAt ? instantOf(given.lastAt, timeZone, 'start') : stored?.lastAt;
  const triggerInterval = optional(given.triggerInterval, stored?.triggerInterval);
  if (triggerInterval === undefined) {
    if (given.nextTriggerAt) reject('is needed with a nextTriggerAt', 'triggerInterval');
    return { lastValue, lastAt, triggerInterval, nextTriggerAt: undefined };
  }
  if (!isPositive(triggerInterval)) reject('must be more than 0, or empty', 'triggerInterval');
  const nextTriggerAt = given.nextTriggerAt ?? stored?.nextTriggerAt ?? add(lastValue, triggerInterval);
  return { lastValue, lastAt, triggerInterval, nextTriggerAt };
}

/** An old file must not wind back a meter that engineers have read since, or it would raise its job again. */
function usageKeepingReadings(plan: Plan, given: Given, stored: Meter, timeZone: string): Usage {
  const usage = usageFrom(given, stored, timeZone);
  const isNewer = (usage.lastAt ?? '') > (stored.lastAt ?? '');
  if (isNewer || (usage.lastAt === stored.lastAt && usage.lastValue === stored.lastValue)) return usage;
  remark(
    plan,
    'Meters with a later reading in the app, which keep their lastValue, lastAt and nextTriggerAt',
  );
  return usageFrom({ ...given, lastValue: null, lastAt: null, nextTriggerAt: null }, stored, timeZone);
}

export const meters: Kind<typeof columns> = {
  name: 'meters',
  about: 'Counters that raise a job every so much usage',
  columns,
  rowLimit: importLimits.rows,
  reads: [...taggedEntities, 'sop'],

  async apply(rows, plan) {
    const { catalogue } = plan;
    const copies = sopCopies(catalogue);
    const rowOf = new Map<string, number>();
    await eachRow(rows, plan, ['code'], async (given, row) => {
      const before = catalogue.find('meter', given.code);
      const stored = before?.record;
      const assetCode =
        given.asset ?? (before && catalogue.get(before.siteId, 'asset', before.record.assetId)?.code);
      const { siteId, record: asset } = atChosenSite(plan, 'asset', required(assetCode, 'asset'));
      const wasRead = before !== undefined && (await plan.hasReadings(before.record.id));
      if (wasRead && asset.id !== stored?.assetId) reject('the meter has readings on another asset', 'asset');

      const { timeZone } = catalogue.site(siteId);
      const sopCode = optional(given.sop, before && sopCodeOf(catalogue, before.siteId, stored?.sopId));
      const record: Meter = {
        ...stored,
        id: stored?.id ?? randomUUID(),
        code: stored?.code ?? given.code,
        assetId: asset.id,
        name: required(given.name ?? stored?.name, 'name'),
        unit: optional(given.unit, stored?.unit) ?? '',
        tagValues: optional(given.tags, stored?.tagValues) ?? [],
        sopId: sopCode && copies.idAt(siteId, sopCode, 'sop'),
        ...(wasRead && stored
          ? usageKeepingReadings(plan, given, stored, timeZone)
          : usageFrom(given, stored, timeZone)),
      };
      rowOf.set(record.id, row);
      return save(plan, 'meter', before, { siteId, record });
    });
    checkTags(plan, rowOf);
  },

  exported: ({ catalogue }) =>
    inCodeOrder(catalogue, 'meter').map(({ siteId, record }) => ({
      siteId,
      values: {
        ...record,
        asset: catalogue.get(siteId, 'asset', record.assetId)?.code,
        tags: record.tagValues,
        lastAt: record.lastAt ? writtenDateOf(record.lastAt, catalogue.site(siteId).timeZone, 'start') : null,
        triggerInterval: record.triggerInterval,
        nextTriggerAt: record.nextTriggerAt,
        sop: sopCodeOf(catalogue, siteId, record.sopId),
      },
    })),
};

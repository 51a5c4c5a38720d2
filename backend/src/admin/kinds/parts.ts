import { randomUUID } from 'node:crypto';

import { always, code, price, tags, text, whenNew } from '../cells/columns';
import { importLimits } from '../import/limits';
import type { Kind } from './kind';
import {
  eachRow,
  inCodeOrder,
  optional,
  refuseMove,
  remark,
  required,
  save,
  siteColumn,
  siteFor,
} from './rows';
import { checkTags, taggedEntities } from './tags';

const columns = {
  code: always(code('The key')),
  name: whenNew(text('As people know it')),
  site: siteColumn,
  unitCost: price("In the site's currency. A new part without one costs 0"),
  uom: text('The unit of measure. "each" for a new part without one'),
  tags: tags('Barcode or NFC values'),
};

export const parts: Kind<typeof columns> = {
  name: 'parts',
  about: 'Spare parts',
  columns,
  rowLimit: importLimits.rows,
  reads: taggedEntities,

  async apply(rows, plan) {
    const rowOf = new Map<string, number>();
    await eachRow(rows, plan, ['code'], async (given, row) => {
      const before = plan.catalogue.find('part', given.code);
      const stored = before?.record;
      const id = stored?.id ?? randomUUID();
      const siteId = siteFor(plan, given.site, before?.siteId);
      if (before && before.siteId !== siteId && (await plan.hasUnder(id, ['stockLevel'])))
        refuseMove(plan, before.siteId, 'stock records');
      const record = {
        id,
        code: stored?.code ?? given.code,
        name: required(given.name ?? stored?.name, 'name'),
        tagValues: optional(given.tags, stored?.tagValues) ?? [],
        unitCost: given.unitCost ?? stored?.unitCost ?? '0.00',
        uom: given.uom ?? stored?.uom ?? 'each',
      };
      if (!stored && !given.unitCost) remark(plan, 'New parts with no unitCost, which cost 0');
      rowOf.set(id, row);
      return save(plan, 'part', before, { siteId, record });
    });
    checkTags(plan, rowOf);
  },

  exported: ({ catalogue }) =>
    inCodeOrder(catalogue, 'part').map(({ siteId, record }) => ({
      siteId,
      values: { ...record, site: catalogue.site(siteId).code, tags: record.tagValues },
    })),
};

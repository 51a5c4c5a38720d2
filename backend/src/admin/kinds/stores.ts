import { randomUUID } from 'node:crypto';

import { always, code, text, whenNew } from '../cells/columns';
import { importLimits } from '../import/limits';
import type { Kind } from './kind';
import { eachRow, inCodeOrder, refuseMove, required, save, siteColumn, siteFor } from './rows';

const columns = { code: always(code('The key')), name: whenNew(text('As people know it')), site: siteColumn };

export const stores: Kind<typeof columns> = {
  name: 'stores',
  about: 'The storerooms that hold stock',
  columns,
  rowLimit: importLimits.rows,
  reads: ['store', 'stockLevel'],

  async apply(rows, plan) {
    const stocked = new Set(plan.catalogue.all('stockLevel').map(({ record }) => record.storeId));
    await eachRow(rows, plan, ['code'], (given) => {
      const before = plan.catalogue.find('store', given.code);
      const stored = before?.record;
      const siteId = siteFor(plan, given.site, before?.siteId);
      if (before && before.siteId !== siteId && stocked.has(before.record.id))
        refuseMove(plan, before.siteId, 'stock records');
      const record = {
        id: stored?.id ?? randomUUID(),
        code: stored?.code ?? given.code,
        name: required(given.name ?? stored?.name, 'name'),
      };
      return save(plan, 'store', before, { siteId, record });
    });
  },

  exported: ({ catalogue }) =>
    inCodeOrder(catalogue, 'store').map(({ siteId, record }) => ({
      siteId,
      values: { ...record, site: catalogue.site(siteId).code },
    })),
};

import { randomUUID } from 'node:crypto';

import { compare, compareText, stockLevelId, subtract } from '@millwright/domain';

import { quoted, reject } from '../cells/cell-problem';
import { always, code, quantity } from '../cells/columns';
import { importLimits } from '../import/limits';
import type { Kind } from './kind';
import { atChosenSite, eachRow } from './rows';

const columns = {
  part: always(code("The part's code. With store, the key")),
  store: always(code("The store's code")),
  onHand: always(quantity('What was counted. The difference is recorded as an adjustment')),
};

export const stock: Kind<typeof columns> = {
  name: 'stock',
  about: 'A count of what each store holds',
  columns,
  rowLimit: importLimits.rows,
  reads: ['part', 'store', 'stockLevel'],

  async apply(rows, plan) {
    const { catalogue } = plan;
    await eachRow(rows, plan, ['part', 'store'], ({ part: partCode, store: storeCode, onHand }) => {
      const { siteId, record: part } = atChosenSite(plan, 'part', partCode);
      const store = catalogue.need('store', storeCode, 'store');
      if (store.siteId !== siteId)
        reject(`${quoted(storeCode)} is not at ${catalogue.site(siteId).code}, where the part is`, 'store');

      const bin = { partId: part.id, storeId: store.record.id };
      const id = stockLevelId(bin.partId, bin.storeId);
      const stored = catalogue.get(siteId, 'stockLevel', id);
      const level = stored ?? { id, ...bin, onHand: '0', reserved: '0' };
      if (compare(onHand, level.reserved) < 0)
        reject(`${onHand} is less than the ${level.reserved} reserved for work`, 'onHand');
      const qty = subtract(onHand, level.onHand);
      if (stored && qty === '0') return 'unchanged';

      catalogue.put(siteId, 'stockLevel', { ...level, onHand });
      if (qty !== '0')
        catalogue.put(siteId, 'transaction', {
          id: randomUUID(),
          ...bin,
          type: 'adjustment',
          qty,
          at: plan.now,
        });
      return stored ? 'updated' : 'added';
    });
  },

  exported: ({ catalogue }) =>
    catalogue
      .all('stockLevel')
      .map(({ siteId, record: { partId, storeId, onHand } }) => ({
        siteId,
        values: {
          part: catalogue.get(siteId, 'part', partId)?.code ?? '',
          store: catalogue.get(siteId, 'store', storeId)?.code ?? '',
          onHand,
        },
      }))
      .sort(({ values: a }, { values: b }) => compareText(a.part, b.part) || compareText(a.store, b.store)),
};

import { z } from 'zod';

import { id, newId, price, quantity, shortText, signed } from '../values/fields';

export const newPartLine = z.object({
  id: newId,
  action: z.enum(['issue', 'reserve', 'return']),
  qty: quantity,
  partId: id.optional(),
  storeId: id.optional(),
  nonStockDescription: shortText.optional(),
  unitCost: price.optional(),
});

export const partChanges = {
  'partLine.create': newPartLine.extend({ parentId: id }),
  /** Removes one's own non-stock line, or releases a reservation. Issued stock is returned instead. */
  'partLine.delete': z.object({ id }),
  'transaction.create': z.object({
    id: newId,
    partId: id,
    storeId: id,
    type: z.enum(['issue', 'receipt', 'return']),
    qty: quantity,
    jobId: id.optional(),
    ...signed,
  }),
};

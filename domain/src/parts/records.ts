import { z } from 'zod';

import { signedBy } from '../jobs/records';
import { decimal, id, instant } from '../values/fields';

export const store = z.object({ id, code: z.string(), name: z.string() });
export type Store = z.infer<typeof store>;

export const part = z.object({
  id,
  code: z.string(),
  name: z.string(),
  tagValues: z.array(z.string()),
  unitCost: decimal,
  uom: z.string(),
});
export type Part = z.infer<typeof part>;

export const stockLevel = z.object({ id, partId: id, storeId: id, onHand: decimal, reserved: decimal });
export type StockLevel = z.infer<typeof stockLevel>;

export const partLine = z.object({
  id,
  parentId: id,
  /** The job or direct history that was charged, when the line sits on a supplement to it. */
  supplements: id.optional(),
  /** Its place among all the lines of that work, which decides what a return credits. */
  position: z.int(),
  partId: id.optional(),
  storeId: id.optional(),
  nonStockDescription: z.string().optional(),
  qty: decimal,
  unitCost: decimal,
  action: z.enum(['issue', 'reserve', 'return']),
  /** What a reservation still holds. */
  held: decimal.optional(),
  userId: id,
  at: instant,
});
export type PartLine = z.infer<typeof partLine>;

/** The stock ledger: every movement of `onHand` is one of these. Only an adjustment can be negative. */
export const transaction = z.object({
  id,
  partId: id,
  storeId: id,
  type: z.enum(['issue', 'receipt', 'return', 'adjustment']),
  qty: decimal,
  jobId: id.optional(),
  userId: id.optional(),
  at: instant,
  signature: signedBy.optional(),
});
export type Transaction = z.infer<typeof transaction>;

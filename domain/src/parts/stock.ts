import type { Context } from '../changes/context';
import { refuse } from '../changes/refusal';
import { stockLevelId } from '../records/lookups';
import { add, compare, type Decimal, subtract } from '../values/decimal';
import { availableOf } from './quantities';
import type { StockLevel, Transaction } from './records';

export interface Bin {
  partId: string;
  storeId: string;
}

function levelOf({ records }: Context, { partId, storeId }: Bin): StockLevel {
  records.need('part', partId);
  records.need('store', storeId);
  const id = stockLevelId(partId, storeId);
  return records.get('stockLevel', id) ?? { id, partId, storeId, onHand: '0', reserved: '0' };
}

export function requireAvailable(context: Context, bin: Bin, qty: Decimal): void {
  const available = availableOf(levelOf(context, bin));
  if (compare(qty, available) <= 0) return;
  const { records } = context;
  refuse('insufficient_stock', {
    part: records.need('part', bin.partId).name,
    store: records.need('store', bin.storeId).name,
    available,
  });
}

export function changeReserved(context: Context, bin: Bin, by: Decimal): void {
  const level = levelOf(context, bin);
  context.records.put('stockLevel', { ...level, reserved: add(level.reserved, by) });
}

export type Movement = Pick<Transaction, 'id' | 'partId' | 'storeId' | 'qty' | 'jobId' | 'signature'> & {
  type: 'issue' | 'receipt' | 'return';
};

/** The one way in which `onHand` changes, so that it always equals its ledger. */
export function moveStock(context: Context, movement: Movement): void {
  const { records, user, at } = context;
  if (movement.type === 'issue') requireAvailable(context, movement, movement.qty);
  const level = levelOf(context, movement);
  records.put('stockLevel', {
    ...level,
    onHand: (movement.type === 'issue' ? subtract : add)(level.onHand, movement.qty),
  });
  records.create('transaction', { ...movement, userId: user.id, at });
}

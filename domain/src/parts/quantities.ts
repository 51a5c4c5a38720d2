import { inPosition } from '../histories/detail';
import type { RecordReader } from '../records/reader';
import { add, compare, type Decimal, isPositive, smaller, subtract, sum } from '../values/decimal';
import { compareText } from '../values/instant';
import type { PartLine, StockLevel } from './records';

export function availableOf(level: Pick<StockLevel, 'onHand' | 'reserved'> | undefined): Decimal {
  const free = level ? subtract(level.onHand, level.reserved) : '0';
  return isPositive(free) ? free : '0';
}

export const fullestStore = (levels: readonly StockLevel[]): StockLevel | undefined =>
  [...levels].sort((a, b) => compare(availableOf(b), availableOf(a)) || compareText(a.id, b.id))[0];

export const totalAvailable = (levels: readonly StockLevel[]): Decimal =>
  sum(levels.map(availableOf)).toFixed();

/** The part lines of a job or direct history and of its supplements, oldest first. */
export const allPartLinesOf = (records: RecordReader, workId: string): PartLine[] =>
  inPosition([...records.list('partLine', 'parent', workId), ...records.list('partLine', 'group', workId)]);

export interface Lot {
  qty: Decimal;
  unitCost: Decimal;
}

/** Takes a quantity off the newest lots, and returns what it took. */
export function takeNewest(lots: Lot[], qty: Decimal): Lot[] {
  const taken: Lot[] = [];
  for (let left = qty; isPositive(left);) {
    const lot = lots.pop();
    if (!lot) break;
    const share = smaller(left, lot.qty);
    const kept = subtract(lot.qty, share);
    if (isPositive(kept)) lots.push({ ...lot, qty: kept });
    const last = taken.at(-1);
    if (last?.unitCost === lot.unitCost) last.qty = add(last.qty, share);
    else taken.push({ ...lot, qty: share });
    left = subtract(left, share);
  }
  return taken;
}

/** What is still issued of a part, oldest first, at the prices that were charged. */
export function issuedLots(lines: readonly PartLine[], partId: string): Lot[] {
  const lots: Lot[] = [];
  for (const { partId: linePartId, action, qty, unitCost } of lines) {
    if (linePartId !== partId) continue;
    if (action === 'issue') lots.push({ qty, unitCost });
    if (action === 'return') takeNewest(lots, qty);
  }
  return lots;
}

export const totalQty = (lots: readonly Pick<Lot, 'qty'>[]): Decimal =>
  sum(lots.map(({ qty }) => qty)).toFixed();

/** One stock part on a piece of work, or one non-stock line. */
export interface PartUse {
  partId?: string;
  nonStockDescription?: string;
  /** Issued less returned. */
  qty: Decimal;
  /** Still reserved. */
  held: Decimal;
  lines: PartLine[];
}

export function partUses(lines: readonly PartLine[]): PartUse[] {
  const uses = new Map<string, PartUse>();
  for (const line of lines) {
    const { partId, nonStockDescription, action } = line;
    const use = uses.get(partId ?? line.id) ?? {
      partId,
      nonStockDescription,
      qty: '0',
      held: '0',
      lines: [],
    };
    if (action === 'reserve') use.held = add(use.held, line.held ?? '0');
    else use.qty = (action === 'issue' ? add : subtract)(use.qty, line.qty);
    use.lines.push(line);
    uses.set(partId ?? line.id, use);
  }
  return [...uses.values()];
}

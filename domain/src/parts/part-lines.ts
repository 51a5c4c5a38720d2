import type { Payload } from '../changes/change';
import { type Context, type Handler, requireOwner } from '../changes/context';
import { refuse } from '../changes/refusal';
import { amendOn, recordOn, type Work } from '../histories/work';
import type { SignedBy } from '../jobs/records';
import { derivedId } from '../records/lookups';
import { compare, type Decimal, isPositive, smaller, subtract } from '../values/decimal';
import { allPartLinesOf, issuedLots, takeNewest, totalQty } from './quantities';
import type { PartLine } from './records';
import { type Bin, changeReserved, moveStock, requireAvailable } from './stock';

type NewLine = Omit<Payload<'partLine.create'>, 'parentId'>;

function appendLine(
  { records, user, at }: Context,
  work: Work,
  line: NewLine & Pick<PartLine, 'unitCost' | 'held'>,
): void {
  records.create('partLine', {
    ...line,
    parentId: work.id,
    supplements: work.history?.supplements,
    position: (allPartLinesOf(records, work.rootId).at(-1)?.position ?? -1) + 1,
    userId: user.id,
    at,
  });
}

/** Frees up to `most` of what a reservation holds, and returns how much that was. */
function release(context: Context, line: PartLine, most: Decimal | undefined = line.held): Decimal {
  const { partId, storeId, held } = line;
  if (!partId || !storeId || !held || !most || !isPositive(smaller(held, most))) return '0';
  const freed = smaller(held, most);
  context.records.put('partLine', { ...line, held: subtract(held, freed) });
  changeReserved(context, { partId, storeId }, subtract('0', freed));
  return freed;
}

export function releaseReservations(context: Context, workId: string): void {
  for (const line of context.records.list('partLine', 'parent', workId)) release(context, line);
}

function releaseOwnReservation(context: Context, work: Work, bin: Bin, qty: Decimal): void {
  let wanted = qty;
  for (const line of allPartLinesOf(context.records, work.rootId)) {
    if (line.partId === bin.partId && line.storeId === bin.storeId)
      wanted = subtract(wanted, release(context, line, wanted));
  }
}

/** A return is one line for each price at which it was issued, newest first. */
function appendReturn(context: Context, work: Work, line: NewLine & Bin): void {
  const lots = issuedLots(allPartLinesOf(context.records, work.rootId), line.partId);
  const issued = totalQty(lots);
  if (compare(line.qty, issued) > 0) {
    refuse('return_exceeds_issued', { issued, part: context.records.need('part', line.partId).name });
  }
  takeNewest(lots, line.qty).forEach((lot, index) =>
    appendLine(context, work, { ...line, ...lot, id: index === 0 ? line.id : derivedId(line.id, index) }),
  );
}

export function writePartLine(context: Context, work: Work, added: NewLine, signature?: SignedBy): void {
  const { id, action, qty, partId, storeId, nonStockDescription } = added;
  if (context.records.get('partLine', id)) refuse('already_exists', { entity: 'partLine' });

  if (!partId) {
    if (!nonStockDescription || added.unitCost === undefined) refuse('part_incomplete');
    if (action !== 'issue') refuse('non_stock_issue_only');
    return appendLine(context, work, { id, action, qty, nonStockDescription, unitCost: added.unitCost });
  }
  if (!storeId) refuse('part_incomplete');
  const line = { id, action, qty, partId, storeId, unitCost: context.records.need('part', partId).unitCost };

  if (action === 'reserve') {
    if (work.history?.type !== 'direct') refuse('reserve_direct_only');
    requireAvailable(context, line, qty);
    changeReserved(context, line, qty);
    return appendLine(context, work, { ...line, held: qty });
  }
  if (action === 'issue') {
    releaseOwnReservation(context, work, line, qty);
    appendLine(context, work, line);
  } else {
    appendReturn(context, work, line);
  }
  moveStock(context, { id, partId, storeId, type: action, qty, jobId: work.rootId, signature });
}

export const addPartLine: Handler<'partLine.create'> = (context, line) =>
  recordOn(context, line.parentId, (work) => writePartLine(context, work, line));

export const removePartLine: Handler<'partLine.delete'> = (context, { id }) => {
  const line = context.records.get('partLine', id);
  if (!line) return;
  requireOwner(context, line);
  if (line.partId && line.action !== 'reserve') refuse('return_instead');
  amendOn(context, line.parentId, () => {
    release(context, line);
    context.records.remove('partLine', id);
  });
};

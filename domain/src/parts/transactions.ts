import { type Handler, requireSignature } from '../changes/context';
import { recordOn } from '../histories/work';
import { derivedId } from '../records/lookups';
import { writePartLine } from './part-lines';
import { moveStock } from './stock';

export const recordTransaction: Handler<'transaction.create'> = (
  context,
  { id, partId, storeId, type, qty, jobId, ...rest },
) => {
  const signature = requireSignature(context, rest.signature);
  if (!jobId || type === 'receipt') moveStock(context, { id, partId, storeId, type, qty, jobId, signature });
  if (!jobId) return;

  // Against a job the movement is that job's part line. A receipt to a job is issued to it at once.
  const line =
    type === 'receipt'
      ? { id: derivedId(id, 'issue'), action: 'issue' as const, partId, storeId, qty }
      : { id, action: type, partId, storeId, qty };
  recordOn(context, jobId, (work) => writePartLine(context, work, line, signature));
};

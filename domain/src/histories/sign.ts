import type { Context } from '../changes/context';
import type { HistorySignature, WorkHistory } from './records';
import { reviseHistory } from './revise';

/** Adds a signature. It submits a new or rejected history, and joins one that already awaits approval. */
export function signHistory(
  context: Context,
  history: WorkHistory,
  signature: HistorySignature,
  resubmits = true,
): void {
  const signed = { ...history, signatures: [...history.signatures, signature] };
  const { method } = signature;
  if (history.status === 'rejected' && resubmits) {
    reviseHistory(
      context,
      { ...signed, status: 'pending_approval', rejectReason: undefined },
      { event: 'resubmitted', method },
    );
  } else {
    reviseHistory(context, signed, {
      event: history.signatures.length === 0 ? 'submitted' : 'cosigned',
      method,
    });
  }
}

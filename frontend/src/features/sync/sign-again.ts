import type { Payload } from '@millwright/domain';
import type { Account } from '@/src/data/account';
import { type CompletionDraft, completionDraftKey } from '@/src/features/completion/completion-draft';
import { type PendingChange, signAgain } from '@/src/sync/pending-change';

type Completion = Extract<Payload<'workHistory.create'>, { type: 'workOrder' }>;

export const completionIn = (change: PendingChange): Completion | undefined =>
  change.entity === 'workHistory' && change.op === 'create' && change.payload.type === 'workOrder'
    ? change.payload
    : undefined;

/** Puts a refused completion back on its review. Its scan stands, unless the scan is what was refused. */
export function reopenCompletion({ drafts }: Account, change: PendingChange): void {
  const completion = completionIn(change);
  if (!completion) return;
  const { workOrderId, scan, overrideReason, rejectionsSeen, cause, actionTaken } = completion;
  const { downtimeMinutes, markRunning } = completion;
  const key = completionDraftKey(workOrderId);
  const scanStands = scan && change.lastError?.code !== 'wrong_asset';
  const draft: CompletionDraft = {
    ...{ overrideReason, rejectionsSeen, cause, actionTaken, downtimeMinutes, markRunning },
    scan: scanStands ? { ...scan, at: scan.at ?? change.at } : undefined,
    resign: true,
  };
  drafts.set(key, { ...draft, ...drafts.get<CompletionDraft>(key) });
}

/** So that pressing Complete on the job also leads to the review, with no new scan. */
export function reopenUnsignedCompletions(account: Account): void {
  for (const change of account.engine.pending) {
    if (change.lastError?.code === signAgain.code) reopenCompletion(account, change);
  }
}

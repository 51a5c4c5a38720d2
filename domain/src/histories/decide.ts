import { SummaryBuilder } from '../assets/summary';
import { type Context, type Handler, requireReason, requireSignature } from '../changes/context';
import { refuse } from '../changes/refusal';
import { recountSupplements } from '../jobs/downtime';
import { closeJob } from '../jobs/plan';
import { releaseReservations } from '../parts/part-lines';
import { findHistory } from './detail';
import { isOwnHistory, linesParentOf } from './kinds';
import type { WorkHistory } from './records';
import { withStep } from './revise';
import { findWork } from './work';

function addToSummary({ records, site }: Context, history: WorkHistory): void {
  const builder = new SummaryBuilder(site.timeZone).addSummary(records.get('assetSummary', history.assetId));
  records.put('assetSummary', builder.addHistory(history).build(history.assetId));
}

export const decideHistory: Handler<'workHistory.update'> = (
  context,
  { id, revision, status, rejectReason, signature },
) => {
  const { records, user, at } = context;
  const { method } = requireSignature(context, signature);
  const history = findHistory(records, id) ?? records.missing('workHistory');
  if (isOwnHistory(history, user.id)) refuse('own_history');
  if (history.status !== 'pending_approval') refuse('already_decided', { status: history.status });
  if (history.revision !== revision) refuse('stale_revision');

  const { job } = findWork(context, linesParentOf(history));
  const reason = status === 'rejected' ? requireReason(rejectReason) : undefined;
  const decided = withStep(
    context,
    { ...history, status, revision: revision + 1 },
    { event: status, reason, method },
  );

  if (status === 'rejected') {
    records.put('workHistory', { ...decided, rejectReason: reason });
    if (history.supplements) recountSupplements(context, history.supplements);
    if (job)
      records.put('workOrder', {
        ...job,
        status: 'in_progress',
        rejectReason: reason,
        rejections: (job.rejections ?? 0) + 1,
      });
    return;
  }
  records.put('workHistory', { ...decided, approvedBy: user.id, approvedAt: at });
  releaseReservations(context, linesParentOf(history));
  addToSummary(context, decided);
  if (job) closeJob(context, job, 'approved');
};

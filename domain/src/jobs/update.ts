import type { Payload } from '../changes/change';
import {
  type Context,
  type Handler,
  requireAbility,
  requireReason,
  requireSignature,
} from '../changes/context';
import { refuse } from '../changes/refusal';
import { findWork, isClosed, openSupplementOf, recordOn } from '../histories/work';
import { cancelJob } from './cancel';
import { downtimeCountedBeside, enterDowntime } from './downtime';
import { withPlan } from './plan';
import { isOutstanding } from './state';

type Update = Payload<'workOrder.update'>;

function replan(context: Context, update: Update): void {
  requireAbility(context, 'supervise');
  const plannedBy = requireSignature(context, update.signature);
  const job = context.records.need('workOrder', update.id);
  if (job.status === 'cancelled' && update.status === 'cancelled') return;
  if (!isOutstanding(job)) refuse('job_closed', { status: job.status });

  if (update.status === 'cancelled')
    cancelJob(context, job.id, { cancelReason: requireReason(update.cancelReason), plannedBy });
  else context.records.put('workOrder', { ...withPlan(context, job, update), plannedBy });
}

function updateDowntime(context: Context, jobId: string, minutes: number): void {
  const work = findWork(context, jobId);
  const addsNothing = isClosed(work) && minutes <= downtimeCountedBeside(context, work);
  if (addsNothing && !openSupplementOf(context, work.rootId, context.user.id)) return;
  recordOn(context, jobId, (open) => enterDowntime(context, open, minutes));
}

export const updateJob: Handler<'workOrder.update'> = (context, update) => {
  const { records, user } = context;
  const { id, status, join, downtimeMinutes } = update;
  if (status === 'cancelled' || update.assigneeIds || update.priority || update.dueAt)
    replan(context, update);

  const job = records.need('workOrder', id);
  if (status === 'in_progress' && job.status === 'open') records.put('workOrder', { ...job, status });
  if (join && isOutstanding(job) && !job.assigneeIds.includes(user.id)) {
    records.put('workOrder', {
      ...records.need('workOrder', id),
      assigneeIds: [...job.assigneeIds, user.id],
    });
  }
  if (downtimeMinutes !== undefined) updateDowntime(context, id, downtimeMinutes);
};

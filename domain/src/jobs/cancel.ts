import type { Context } from '../changes/context';
import { findWork, noteProgress, recordOn } from '../histories/work';
import { stopTimersOn } from '../time/timers';
import { enterDowntime } from './downtime';
import { closeJob } from './plan';
import type { WorkOrder } from './records';

/** Cancels a job. What was recorded on it moves to each person's supplement, to be approved and counted. */
export function cancelJob(
  context: Context,
  jobId: string,
  cancellation: Pick<WorkOrder, 'cancelReason' | 'plannedBy'>,
): void {
  const { records } = context;
  stopTimersOn(context, jobId);
  const job = records.need('workOrder', jobId);
  closeJob(context, { ...job, ...cancellation }, 'cancelled');

  for (const entry of records.list('timeEntry', 'parent', jobId)) {
    recordOn(context, jobId, ({ id }) => records.put('timeEntry', { ...entry, parentId: id }), entry.userId);
  }
  for (const line of records.list('partLine', 'parent', jobId)) {
    recordOn(
      context,
      jobId,
      ({ id }) => records.put('partLine', { ...line, parentId: id, supplements: jobId }),
      line.userId,
    );
  }
  const downtime = job.downtimeEntries?.at(-1);
  if (downtime && downtime.minutes > 0) {
    const asItsAuthor = { ...context, user: { ...context.user, id: downtime.userId } };
    recordOn(asItsAuthor, jobId, (work) => enterDowntime(asItsAuthor, work, downtime.minutes));
  }
  // A history that was sent back has just lost its lines, and its totals must say so.
  if (findWork(context, jobId).history) noteProgress(context, jobId);
}

import { compareText, type Instant } from '../values/instant';
import type { WorkOrder } from './records';
import { isOutstanding, isOverdue } from './state';

/** Sent back by a supervisor, and not yet completed again. */
export const isReturned = (job: WorkOrder): boolean => isOutstanding(job) && job.rejectReason !== undefined;

/** Work under way comes first, then what is overdue, then the rest; each by priority and due date. */
export function byUrgency(now: Instant): (a: WorkOrder, b: WorkOrder) => number {
  const band = (job: WorkOrder): number => (job.status === 'in_progress' ? 0 : isOverdue(job, now) ? 1 : 2);
  return (a, b) =>
    band(a) - band(b) ||
    a.priority - b.priority ||
    compareText(a.dueAt, b.dueAt) ||
    compareText(a.number ?? a.id, b.number ?? b.id);
}

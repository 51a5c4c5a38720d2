import {
  byUrgency,
  compareText,
  type Instant,
  isOverdue,
  type WorkOrder,
  type WorkRequest,
} from '@millwright/domain';

/** The user's own jobs, then the overdue, then the rest. */
export function mineThenOverdue(userId: string, now: Instant): (a: WorkOrder, b: WorkOrder) => number {
  const band = (job: WorkOrder): number =>
    job.assigneeIds.includes(userId) ? 0 : isOverdue(job, now) ? 1 : 2;
  const urgency = byUrgency(now);
  return (a, b) => band(a) - band(b) || urgency(a, b);
}

export const byPriorityThenAge = (a: WorkRequest, b: WorkRequest): number =>
  a.priority - b.priority || compareText(a.createdAt, b.createdAt);

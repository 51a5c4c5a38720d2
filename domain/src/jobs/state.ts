import type { Instant } from '../values/instant';
import type { Task, WorkOrder } from './records';

/** Still to be done, which includes a job that was sent back. */
export const isOutstanding = ({ status }: Pick<WorkOrder, 'status'>): boolean =>
  status === 'open' || status === 'in_progress';

/** On this person's list of work. */
export const isOutstandingFor = (job: WorkOrder, userId: string): boolean =>
  isOutstanding(job) && job.assigneeIds.includes(userId);

/** Not yet approved or cancelled. A completed job still takes the rest of its crew's signatures. */
export const takesSignatures = (job: Pick<WorkOrder, 'status'>): boolean =>
  isOutstanding(job) || job.status === 'completed';

export const isOverdue = (job: Pick<WorkOrder, 'status' | 'dueAt'>, now: Instant): boolean =>
  isOutstanding(job) && job.dueAt < now;

export const missingTasks = <T extends Pick<Task, 'mandatory' | 'done'>>(tasks: readonly T[]): T[] =>
  tasks.filter(({ mandatory, done }) => mandatory && !done);

import { derivedId } from '../records/lookups';
import { dayMs, type Instant, shift } from '../values/instant';
import type { Sop, Task, WorkOrder } from './records';

export const usualPriority = 3;
const usualDaysToDue = 7;

/** How a job starts out, before any plan is laid over it. */
export const newJobDefaults = (
  createdAt: Instant,
): Pick<WorkOrder, 'status' | 'assigneeIds' | 'priority' | 'dueAt' | 'createdAt'> => ({
  status: 'open',
  assigneeIds: [],
  priority: usualPriority,
  dueAt: shift(createdAt, usualDaysToDue * dayMs),
  createdAt,
});

/** A job's own copy of an SOP's steps, which later edits to the SOP leave alone. */
export const tasksFromSop = (jobId: string, sop: Pick<Sop, 'steps'>): Task[] =>
  sop.steps.map(({ text, mandatory }, position) => ({
    id: derivedId(jobId, position),
    parentId: jobId,
    parentType: 'workOrder',
    position,
    text,
    mandatory,
    done: false,
  }));

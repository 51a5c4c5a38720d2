import { derivedId } from '../records/lookups';
import type { Sop, Task } from './records';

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

import type { WorkOrder } from '../jobs/records';
import { limits } from '../limits';
import type { RecordReader } from '../records/reader';
import { type Instant, minuteMs, msBetween } from '../values/instant';
import { oldestFirst } from './detail';
import { isOwnHistory } from './kinds';
import type { WorkHistory } from './records';

/** Putting the clock back must not make a scan last for ever, so its age counts both ways. */
export const isScanFresh = (scannedAt: Instant, now: Instant): boolean =>
  Math.abs(msBetween(scannedAt, now)) <= limits.scanValidMinutes * minuteMs;

/** The history that holds a person's work on a job: their latest supplement, or else the job's own. */
export function historyOfPerson(
  records: RecordReader,
  job: WorkOrder,
  userId: string,
): WorkHistory | undefined {
  const supplements = records
    .list('workHistory', 'group', job.id)
    .filter((history) => isOwnHistory(history, userId));
  return (
    oldestFirst(supplements, ({ completedAt }) => completedAt).at(-1) ??
    (job.historyId ? records.get('workHistory', job.historyId) : undefined)
  );
}

/** Whether the person has signed since the history was last sent back, and has added nothing since. */
export function signatureStands({ status, trail }: WorkHistory, userId: string): boolean {
  const last = trail.filter((step) => step.userId === userId || step.event === 'rejected').at(-1)?.event;
  return status !== 'rejected' && (last === 'submitted' || last === 'cosigned' || last === 'resubmitted');
}

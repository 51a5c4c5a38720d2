import type { Context } from '../changes/context';
import { refuse } from '../changes/refusal';
import type { WorkOrder } from '../jobs/records';
import { derivedId } from '../records/lookups';
import { blankHistory } from './blank';
import { isOwnHistory, isSigned } from './kinds';
import type { WorkHistory } from './records';
import { reviseHistory } from './revise';

/** What lines are recorded on: a job, or a direct or supplementary history. */
export interface Work {
  /** The `parentId` of its lines. */
  id: string;
  /** The job or direct history that the work began as. */
  rootId: string;
  job?: WorkOrder;
  history?: WorkHistory;
}

export function findWork(context: Context, id: string): Work {
  const { records } = context;
  const job = records.get('workOrder', id);
  if (job)
    return {
      id,
      rootId: id,
      job,
      history: job.historyId ? records.need('workHistory', job.historyId) : undefined,
    };

  const history = records.get('workHistory', id) ?? records.missing('workOrder');
  if (history.workOrderId && !history.supplements) return findWork(context, history.workOrderId);
  return { id, rootId: history.supplements ?? id, history };
}

export const isClosed = ({ job, history }: Work): boolean =>
  job?.status === 'cancelled' || history?.status === 'approved';

/** What a job's history takes over from the job. */
export const fromJob = (
  job: WorkOrder,
): Pick<WorkHistory, 'type' | 'workOrderId' | 'number' | 'requestId' | 'assetId' | 'description'> => ({
  type: 'workOrder',
  workOrderId: job.id,
  number: job.number,
  requestId: job.requestId,
  assetId: job.assetId,
  description: job.description,
});

export const openSupplementOf = ({ records }: Context, rootId: string, userId: string): WorkHistory | undefined =>
  records.list('workHistory', 'group', rootId).find((one) => one.status !== 'approved' && isOwnHistory(one, userId));

/** The person's supplement to closed work: the one that still awaits approval, or else a new one. */
export function supplementTo(context: Context, closed: Work, userId: string): Work {
  const { records, at } = context;
  const { rootId } = closed;
  const unapproved = openSupplementOf(context, rootId, userId);
  if (unapproved) return { id: unapproved.id, rootId, history: unapproved };

  const { type, workOrderId, number, requestId, assetId, description } = closed.job
    ? fromJob(closed.job)
    : records.need('workHistory', closed.id);
  const history = blankHistory({
    id: derivedId(context.changeId, `late-${userId}`),
    ...{ type, workOrderId, number, requestId, assetId, description },
    supplements: rootId,
    completedBy: userId,
    completedAt: at,
    trail: [{ event: 'opened', userId, at, cost: '0.00' }],
  });
  records.put('workHistory', history);
  return { id: history.id, rootId, history };
}

/** Brings the job's status, and the history's totals and revision, up to date with its lines. */
export function noteProgress(context: Context, workId: string): void {
  const { job, history } = findWork(context, workId);
  // Stores getting parts ready is not the start of the job.
  if (job?.status === 'open' && context.user.role !== 'storeperson') {
    context.records.put('workOrder', { ...job, status: 'in_progress' });
  }
  if (!history) return;
  reviseHistory(context, history, isSigned(history) ? { event: 'amended' } : undefined);
}

/** Adds to a piece of work or, once that is closed, to a supplement, so that late work is never dropped. */
export function recordOn(
  context: Context,
  parentId: string,
  record: (work: Work) => void,
  userId = context.user.id,
): void {
  const found = findWork(context, parentId);
  const work = isClosed(found) ? supplementTo(context, found, userId) : found;
  record(work);
  noteProgress(context, work.id);
}

/** Corrects or removes what is recorded already, which closed work does not allow. */
export function amendOn(context: Context, parentId: string, amend: (work: Work) => void): void {
  if (isClosed(findWork(context, parentId))) refuse('history_closed');
  recordOn(context, parentId, amend);
}

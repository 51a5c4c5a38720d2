import type { Context } from '../changes/context';
import { findWork, noteProgress, type Work } from '../histories/work';
import { compareText } from '../values/instant';
import type { DowntimeEntries } from './records';

/** Downtime that other histories of the same work count. A supplement adds only what goes beyond it. */
export function downtimeCountedBeside(context: Context, work: Work): number {
  const root = findWork(context, work.rootId).history;
  const supplements = context.records
    .list('workHistory', 'group', work.rootId)
    .filter(({ id, status }) => id !== work.id && status !== 'rejected');
  return supplements.reduce(
    (total, { downtimeMinutes }) => total + downtimeMinutes,
    root?.status === 'approved' ? root.downtimeMinutes : 0,
  );
}

/** Downtime belongs to the job: each person's figure is kept for the approver, and the latest stands. */
export function enterDowntime(context: Context, work: Work, minutes: number): void {
  const { records, user, at } = context;
  const { job, history } = work;
  const others = ((job ?? history)?.downtimeEntries ?? []).filter(({ userId }) => userId !== user.id);
  const downtimeEntries: DowntimeEntries = [...others, { userId: user.id, minutes, at }].sort((a, b) =>
    compareText(a.at, b.at),
  );
  const standing = downtimeEntries.at(-1)?.minutes ?? minutes;

  if (job) records.put('workOrder', { ...job, downtimeMinutes: standing, downtimeEntries });
  if (!history) return;
  const counted = history.supplements ? downtimeCountedBeside(context, work) : 0;
  records.put('workHistory', {
    ...history,
    downtimeMinutes: Math.max(0, standing - counted),
    downtimeEntries,
  });
}

/** What a rejected supplement counted falls to those that were worked out against it. */
export function recountSupplements(context: Context, rootId: string): void {
  for (const history of context.records.list('workHistory', 'group', rootId)) {
    const standing = history.downtimeEntries?.at(-1)?.minutes ?? 0;
    const beyond = standing - downtimeCountedBeside(context, findWork(context, history.id));
    if (history.status !== 'pending_approval' || beyond <= history.downtimeMinutes) continue;
    context.records.put('workHistory', { ...history, downtimeMinutes: beyond });
    noteProgress(context, history.id);
  }
}

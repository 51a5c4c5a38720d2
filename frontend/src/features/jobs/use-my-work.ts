import {
  awaitsAuthor,
  byUrgency,
  isOutstandingFor,
  type WorkHistory,
  type WorkOrder,
} from '@millwright/domain';
import { useCallback, useMemo } from 'react';
import { useEngine } from '@/src/data/use-engine';
import { useMe } from '@/src/data/use-me';
import { useAll } from '@/src/data/use-records';
import { useNow } from '@/src/hooks/use-now';
import { useSearch } from '@/src/hooks/use-search';
import { dueLimit, type WorkFilter } from './work-filters';

export type MyWork = WorkOrder | WorkHistory;

export const isJob = (work: MyWork): work is WorkOrder => 'assigneeIds' in work;

/** The user's open jobs, after any histories of their own that were sent back. */
export function useMyWork(query: string, filter: WorkFilter): { total: number; shown: readonly MyWork[] } {
  const { user, site } = useMe();
  const { records } = useEngine();
  const now = useNow();
  const jobs = useAll('workOrder');
  const histories = useAll('workHistory');

  const all = useMemo<MyWork[]>(
    () => [
      ...histories.filter((history) => history.status === 'rejected' && awaitsAuthor(history, user.id)),
      ...jobs.filter((job) => isOutstandingFor(job, user.id)).sort(byUrgency(now)),
    ],
    [jobs, histories, user.id, now],
  );

  const filtered = useMemo(() => {
    const limit = dueLimit(filter, now, site.timeZone);
    return all.filter((work) => {
      const status = isJob(work) ? work.status : 'in_progress';
      return (
        (filter.status === 'all' || status === filter.status) &&
        (!limit || (isJob(work) && work.dueAt <= limit))
      );
    });
  }, [all, filter, site.timeZone, now]);

  const wordsOf = useCallback(
    ({ number, description, assetId }: MyWork) => {
      const asset = records.get('asset', assetId);
      return [number, description, asset?.code, asset?.name, asset?.location].join(' ');
    },
    [records],
  );
  return { total: all.length, shown: useSearch(filtered, query, wordsOf) };
}

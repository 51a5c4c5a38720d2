import { byUrgency, isOutstanding, type WorkOrder, type WorkRequest } from '@millwright/domain';
import { useMemo } from 'react';
import { useAll } from '@/src/data/use-records';
import { byPriorityThenAge } from '@/src/features/assets/detail/open-work-order';
import { useNow } from '@/src/hooks/use-now';

export const planningViews = ['open', 'unassigned', 'overrides', 'requests'] as const;

export type PlanningView = (typeof planningViews)[number];
export type PlanningItem = WorkOrder | WorkRequest;

export function usePlanningLists(): Record<PlanningView, PlanningItem[]> {
  const jobs = useAll('workOrder');
  const requests = useAll('workRequest');
  const now = useNow();
  return useMemo(() => {
    const open = jobs.filter(isOutstanding).sort(byUrgency(now));
    return {
      open,
      unassigned: open.filter(({ assigneeIds }) => assigneeIds.length === 0),
      // A job that is completed can still be waiting for one, so that a colleague can sign too.
      overrides: jobs.filter(({ override }) => override?.status === 'requested').sort(byUrgency(now)),
      requests: requests.filter(({ status }) => status === 'submitted').sort(byPriorityThenAge),
    };
  }, [jobs, requests, now]);
}

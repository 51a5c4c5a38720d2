import type { TimelineFilter } from '@millwright/domain';
import { useCallback, useState } from 'react';

export interface HistoryFilter {
  filter: TimelineFilter;
  /** Changes these conditions, and keeps the others. */
  amend: (conditions: TimelineFilter) => void;
  /** Drops the search text along with the old conditions. */
  replace: (conditions: TimelineFilter) => void;
  /** Rises at each replacement, for the search field to start afresh. */
  replacements: number;
}

export function useHistoryFilter(): HistoryFilter {
  const [filter, setFilter] = useState<TimelineFilter>({});
  const [replacements, setReplacements] = useState(0);
  const amend = useCallback(
    (conditions: TimelineFilter) => setFilter((old) => ({ ...old, ...conditions })),
    [],
  );
  const replace = useCallback((conditions: TimelineFilter) => {
    setFilter(conditions);
    setReplacements((count) => count + 1);
  }, []);
  return { filter, amend, replace, replacements };
}

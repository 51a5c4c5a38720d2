import { findHistory, type HistoryDetail, historyDetailOf, linesParentOf } from '@millwright/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { describeError } from './describe-problem';
import { useAccount } from './use-account';
import { useQueryClient } from './use-query-client';
import { useSelect } from './use-records';

export interface HistoryRead {
  history?: HistoryDetail;
  loading: boolean;
  error?: string;
  retry(): void;
}

const shownLines = ['task', 'timeEntry', 'partLine', 'attachment', 'handoverNote'] as const;

/** Recent histories are on the device, with the user's unsent changes. Older ones come from the server. */
export function useHistoryDetail(id: string): HistoryRead {
  const { api, engine } = useAccount();
  const sources = useSelect(
    (records) => {
      const found = findHistory(records, id);
      return (
        found && [found, ...shownLines.map((line) => records.list(line, 'parent', linesParentOf(found)))]
      );
    },
    [id],
  );
  const local = useMemo(() => sources && historyDetailOf(engine.records, id), [sources, engine, id]);
  const { data, error, refetch } = useQuery(
    { queryKey: ['history', id], queryFn: ({ signal }) => api.history(id, signal), enabled: !local },
    useQueryClient(),
  );
  const history = local ?? data;
  return {
    history,
    loading: !history && !error,
    error: !history && error ? describeError(error) : undefined,
    retry: () => void refetch(),
  };
}

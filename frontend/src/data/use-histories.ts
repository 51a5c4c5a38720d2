import type { HistoriesQuery, HistoriesResponse } from '@millwright/domain';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useAccount } from './use-account';
import { useQueryClient } from './use-query-client';

export function useHistories(
  query: Omit<HistoriesQuery, 'cursor'>,
): UseInfiniteQueryResult<InfiniteData<HistoriesResponse>> {
  const { api } = useAccount();
  return useInfiniteQuery(
    {
      queryKey: ['histories', query],
      queryFn: ({ pageParam, signal }) => api.histories({ ...query, cursor: pageParam }, signal),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ cursor }) => cursor,
    },
    useQueryClient(),
  );
}

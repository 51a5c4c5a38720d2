import type { AssetWorkQuery, AssetWorkResponse } from '@millwright/domain';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useAccount } from './use-account';
import { useQueryClient } from './use-query-client';

export const assetWorkKey = (assetId: string, query: object): unknown[] => ['assetWork', assetId, query];

export function useAssetWork(
  assetId: string,
  query: Omit<AssetWorkQuery, 'cursor'>,
  { enabled = true } = {},
): UseInfiniteQueryResult<InfiniteData<AssetWorkResponse>> {
  const { api } = useAccount();
  return useInfiniteQuery(
    {
      queryKey: assetWorkKey(assetId, query),
      queryFn: ({ pageParam, signal }) => api.assetWork(assetId, { ...query, cursor: pageParam }, signal),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ cursor }) => cursor,
      enabled,
    },
    useQueryClient(),
  );
}

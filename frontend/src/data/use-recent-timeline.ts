import { useQuery } from '@tanstack/react-query';
import type { RecentTimeline } from './recent-timelines';
import { useServerReads } from './server-reads';

/** An asset's latest work: what the device kept, until the server has answered afresh. */
export function useRecentTimeline(
  assetId: string,
  { enabled = true } = {},
): Partial<RecentTimeline> & { loading: boolean; reading: boolean } {
  const { client, timelines } = useServerReads();
  const kept = useQuery(
    { queryKey: ['keptTimeline', assetId], queryFn: () => timelines.stored(assetId), gcTime: 0 },
    client,
  );
  const fresh = useQuery(
    {
      queryKey: ['recentTimeline', assetId],
      queryFn: ({ signal }) => timelines.fetch(assetId, signal),
      enabled,
    },
    client,
  );
  const timeline = fresh.data ?? kept.data;
  return { ...timeline, loading: !timeline && (kept.isPending || fresh.isPending), reading: kept.isPending };
}

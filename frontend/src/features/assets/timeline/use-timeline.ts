import {
  type Asset,
  type AssetScope,
  type AssetWorkResponse,
  type Instant,
  timelineEntities,
  timelineEntry,
  type TimelineFilter,
  timelineMatcher,
  toInstant,
} from '@millwright/domain';
import { useEffect, useMemo, useState } from 'react';
import { describeError } from '@/src/data/describe-problem';
import { assetWorkKey, useAssetWork } from '@/src/data/use-asset-work';
import { useMe } from '@/src/data/use-me';
import { useRecentTimeline } from '@/src/data/use-recent-timeline';
import { useSelect } from '@/src/data/use-records';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { mergeTimeline, type MergedTimeline, type ServerRun } from './merge-timeline';
import { type PageWindow, usePageWindow } from './use-page-window';

const rowsPerPage = 100;

export interface TimelineView {
  asset: Asset;
  scope: AssetScope;
  /** The assets in that scope. */
  assetIds: readonly string[];
  filter: TimelineFilter;
}

export interface Timeline extends MergedTimeline, PageWindow {
  /** How far back the rows reach without a hole: to the start, part of the way, or with no such promise. */
  reach: 'all' | 'latest' | 'device';
  offline: boolean;
  asOf?: Instant;
  loading: boolean;
  error?: string;
  loadMore: () => void;
  retry: () => Promise<unknown>;
}

const runOf = (pages: readonly AssetWorkResponse[], skipsNewer = false): ServerRun => ({
  skipsNewer,
  entries: pages.flatMap(({ timeline }) => timeline),
  complete: pages.at(-1)?.cursor === null,
});

/** The server's pages, or failing those the stored latest rows, with the device's own records laid over them. */
export function useTimeline({ asset, scope, assetIds, filter }: TimelineView, mayFetch: boolean): Timeline {
  const { timeZone } = useMe().site;
  const { online, lastSyncedAt } = useSyncStatus();
  const asked = { ...filter, scope, limit: rowsPerPage };
  const query = useAssetWork(asset.id, asked, { enabled: mayFetch });
  const recent = useRecentTimeline(assetIds[0] ?? asset.id, { enabled: mayFetch });
  const lists = useSelect(
    (records) =>
      timelineEntities.flatMap((entity) => assetIds.map((id) => records.list(entity, 'parent', id))),
    [assetIds],
  );

  const pages = query.data?.pages;
  const pageWindow = usePageWindow(assetWorkKey(asset.id, asked), query.data);
  const { skipsNewer } = pageWindow;
  const stored = pages ? undefined : recent.page;
  const { run, merged } = useMemo(() => {
    const held = lists.flatMap((list, index) => {
      const entity = timelineEntities[Math.floor(index / assetIds.length)];
      return entity ? list.map((record) => timelineEntry(entity, record)) : [];
    });
    // The stored rows are one asset's, so they are no unbroken run of several assets' work.
    const storedRun = stored && assetIds.length === 1 ? runOf([stored]) : undefined;
    const serverRun = pages ? runOf(pages, skipsNewer) : storedRun;
    const known = serverRun ? held : [...(stored?.timeline ?? []), ...held];
    return { run: serverRun, merged: mergeTimeline(serverRun, known, timelineMatcher(filter, timeZone)) };
  }, [lists, assetIds.length, pages, skipsNewer, stored, filter, timeZone]);

  const offline = !online;
  const stalled = offline || query.isError;

  // The end may be reached during a refresh, so the wish for the next page waits its turn.
  const [wantedCursor, setWantedCursor] = useState<string | null>();
  const cursor = pages?.at(-1)?.cursor;
  const { isFetching, fetchNextPage } = query;
  useEffect(() => {
    if (cursor && cursor === wantedCursor && !isFetching && !stalled) void fetchNextPage();
  }, [cursor, wantedCursor, isFetching, stalled, fetchNextPage]);

  const shown = useMemo(() => (stalled ? merged : { ...merged, beyond: [] }), [merged, stalled]);
  return {
    ...shown,
    ...pageWindow,
    reach: run ? (run.complete ? 'all' : 'latest') : 'device',
    offline,
    asOf: pages ? toInstant(query.dataUpdatedAt) : run ? recent.fetchedAt : lastSyncedAt,
    loading: stalled ? recent.loading && !run : !run?.complete,
    error: query.error && !offline ? describeError(query.error) : undefined,
    loadMore: () => setWantedCursor(cursor),
    retry: () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}

import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useQueryClient } from '@/src/data/use-query-client';

const mostPages = 10;
const pagesKept = 5;

export interface PageWindow {
  /** Rows above the screen have gone, or are about to. */
  sliding: boolean;
  /** The pages begin part of the way down, until `restart`. */
  skipsNewer: boolean;
  restart: () => void;
}

/**
 * Lets go of pages far above the screen, so that ten years of history take no more memory than one.
 * Not `maxPages`, which swaps a page for a page: FlashList keeps its place only if the number of rows changes.
 */
export function usePageWindow(queryKey: QueryKey, data: InfiniteData<unknown> | undefined): PageWindow {
  const client = useQueryClient();
  const count = data?.pages.length ?? 0;
  const trim = useEffectEvent(() =>
    client.setQueryData<InfiniteData<unknown>>(
      queryKey,
      (all) => all && { pages: all.pages.slice(-pagesKept), pageParams: all.pageParams.slice(-pagesKept) },
    ),
  );
  useEffect(() => {
    if (count > mostPages) trim();
  }, [count]);

  const skipsNewer = Boolean(data?.pageParams[0]);
  return {
    sliding: skipsNewer || count >= mostPages,
    skipsNewer,
    restart: () => void client.resetQueries({ queryKey }),
  };
}

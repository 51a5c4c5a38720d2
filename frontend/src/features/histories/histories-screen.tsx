import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import type { EmptyStateProps } from '@/src/components/empty-state';
import { Notice } from '@/src/components/notice';
import { describeError } from '@/src/data/describe-problem';
import { useHistories } from '@/src/data/use-histories';
import { useMe } from '@/src/data/use-me';
import { useAll } from '@/src/data/use-records';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { HistoryBrowser } from './history-browser';
import { HistoryFilters } from './history-filters';
import { mergeHistories, type HistoryFilter } from './merge-histories';

export function HistoriesScreen({ initialFilter }: { initialFilter: HistoryFilter }): ReactElement {
  const { t } = useTranslation('histories');
  const { timeZone } = useMe().site;
  const { online } = useSyncStatus();
  const [filter, setFilter] = useState(initialFilter);
  const query = useHistories(filter);
  const onDevice = useAll('workHistory');
  const { data, error } = query;
  const more = online && query.hasNextPage;

  const items = useMemo(() => {
    const fetched = data?.pages.flatMap((page) => page.items) ?? [];
    return mergeHistories({ fetched, more, onDevice }, filter, timeZone);
  }, [data, more, onDevice, filter, timeZone]);

  const empty = (): EmptyStateProps => {
    if (!online) return { icon: 'cloud-offline', title: t('list.noneHere') };
    if (!Object.values(filter).some(Boolean))
      return { icon: 'time', title: t('list.empty'), message: t('list.emptyHint') };
    return {
      icon: 'funnel',
      title: t('list.noMatches'),
      message: t('list.noMatchesHint'),
      action: <Button variant="outline" label={t('filter.clear')} onPress={() => setFilter({})} />,
    };
  };

  return (
    <HistoryBrowser
      title={t('title')}
      back={false}
      subtitle={t(more ? 'list.shownSoFar' : 'list.shown', { count: items.length })}
      filteredBy={filter}
      filters={<HistoryFilters filter={filter} onChange={setFilter} />}
      listHeader={!online && <Notice tone="info" icon="cloud-offline" message={t('list.offline')} />}
      items={items}
      empty={empty()}
      loading={online && query.isPending}
      loadingMore={online && (query.isPending || query.isFetchingNextPage)}
      error={online && error ? describeError(error) : undefined}
      onRetry={() => void query.refetch()}
      onRefresh={online ? query.refetch : undefined}
      onEndReached={() => {
        if (more && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
    />
  );
}

import type { WorkOrder } from '@millwright/domain';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import type { EmptyStateProps } from '@/src/components/empty-state';
import { IconButton } from '@/src/components/icon-button';
import { ListScreen } from '@/src/components/list-screen';
import { onDemand } from '@/src/components/on-demand';
import { SplitView } from '@/src/components/split-view';
import { useEngine } from '@/src/data/use-engine';
import { useReady } from '@/src/data/use-records';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useSelection } from '@/src/hooks/use-selection';
import { JobRow } from './job-row';
import { ReturnedHistoryRow } from './returned-history-row';
import { isJob, useMyWork, type MyWork } from './use-my-work';
import { noFilter, WorkFilters } from './work-filters';

const JobPane = onDemand(() => import('./job-pane').then(({ JobScreen }) => JobScreen));

const idOf = ({ id }: MyWork): string => id;
const kindOf = (work: MyWork): string => (isJob(work) ? 'job' : 'history');

export function WorkScreen(): ReactElement {
  const { t } = useTranslation('jobs');
  const engine = useEngine();
  const wide = useIsWide();
  const ready = useReady('workOrder');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(noFilter);
  const { total, shown } = useMyWork(query, filter);

  // Kept once made, so that the pane does not change under the engineer when the list is re-ordered.
  const [selectedId, setSelectedId] = useSelection();
  const first = wide && !selectedId ? shown.find(isJob) : undefined;
  if (first) setSelectedId(first.id);

  const open = useCallback(
    ({ id }: WorkOrder) => (wide ? setSelectedId(id) : router.navigate(`/job/${id}`)),
    [wide, setSelectedId],
  );

  function clearFilters(): void {
    setQuery('');
    setFilter(noFilter);
  }

  const empty: EmptyStateProps =
    total === 0
      ? {
          icon: 'checkmark-done',
          title: t('list.empty'),
          message: t('list.emptyHint'),
          action: (
            <Button
              variant="outline"
              icon="scan"
              label={t('list.scan')}
              onPress={() => router.navigate('/scan')}
            />
          ),
        }
      : {
          icon: 'search',
          title: t('list.noMatches'),
          action: <Button variant="outline" label={t('list.clearFilters')} onPress={clearFilters} />,
        };

  return (
    <SplitView
      placeholder={total > 0 && t('list.choose')}
      detail={selectedId && <JobPane key={selectedId} id={selectedId} />}
      list={
        <ListScreen
          back={false}
          title={t('list.title')}
          action={
            <IconButton
              plain
              icon="refresh"
              label={t('list.refresh')}
              onPress={() => void engine.syncNow()}
            />
          }
          total={total}
          search={{ value: query, onChange: setQuery, placeholder: t('list.search') }}
          filters={<WorkFilters filter={filter} onChange={setFilter} />}
          filteredBy={filter}
          items={shown}
          keyOf={idOf}
          itemType={kindOf}
          renderItem={(work) =>
            isJob(work) ? (
              <JobRow job={work} selected={wide && work.id === selectedId} onPress={open} />
            ) : (
              <ReturnedHistoryRow history={work} />
            )
          }
          extraData={selectedId}
          loading={!ready}
          empty={empty}
          onRefresh={() => engine.syncNow()}
        />
      }
    />
  );
}

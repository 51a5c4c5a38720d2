import { assetLabel, byUrgency, isOutstanding, type WorkOrder, type WorkRequest } from '@millwright/domain';
import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ChipGroup } from '@/src/components/chip-group';
import { ListScreen } from '@/src/components/list-screen';
import { useEngine } from '@/src/data/use-engine';
import { useFormat } from '@/src/data/use-format';
import { useAll, useReady, useRecord } from '@/src/data/use-records';
import { byPriorityThenAge } from '@/src/features/assets/detail/open-work-order';
import { dotted } from '@/src/components/dotted';
import { jobNumber } from '@/src/features/jobs/job-look';
import { JobRow } from '@/src/features/jobs/job-row';
import { RequestRow } from '@/src/features/requests/request-row';
import { useIsDestination } from '@/src/features/shell/use-is-destination';
import { useNow } from '@/src/hooks/use-now';
import { useSearch } from '@/src/hooks/use-search';

const views = ['open', 'unassigned', 'overrides', 'requests'] as const;

type View = (typeof views)[number];
type Item = WorkOrder | WorkRequest;

const isJob = (item: Item): item is WorkOrder => 'assigneeIds' in item;

function usePlanningLists(): Record<View, Item[]> {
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

export function PlanningScreen(): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const isDestination = useIsDestination('planning');
  const engine = useEngine();
  const ready = useReady('workOrder', 'workRequest', 'asset');
  const lists = usePlanningLists();
  const [view, setView] = useState<View>('open');
  const [query, setQuery] = useState('');
  const textOf = useCallback(
    (item: Item) => {
      const asset = engine.records.get('asset', item.assetId);
      const people = isJob(item) ? item.assigneeIds : [item.createdBy];
      const names = people.map((id) => engine.records.get('user', id)?.name);
      return [isJob(item) ? item.number : '', item.description, asset && assetLabel(asset), ...names].join(
        ' ',
      );
    },
    [engine],
  );
  const found = useSearch(lists[view], query, textOf);
  const options = views.map((value) => ({
    value,
    label: t('view', { name: t(`views.${value}`), total: lists[value].length }),
  }));

  return (
    <ListScreen
      title={t('title')}
      back={!isDestination}
      total={lists[view].length}
      search={{ value: query, onChange: setQuery, placeholder: t('search') }}
      listHeader={
        <ChipGroup even={130} label={t('show')} options={options} value={view} onChange={setView} />
      }
      items={found}
      keyOf={({ id }) => id}
      extraData={view}
      renderItem={(item) =>
        isJob(item) ? <PlannedJobRow job={item} view={view} /> : <RequestRow request={item} />
      }
      loading={!ready}
      empty={
        lists[view].length > 0
          ? { icon: 'search', title: t('common:noMatches'), message: t('common:noMatchesHint') }
          : { icon: 'calendar', title: t(`empty.${view}.title`), message: t(`empty.${view}.message`) }
      }
      onRefresh={() => engine.syncNow()}
      footer={<Button icon="add" label={t('create.title')} onPress={() => router.push('/job/new')} />}
    />
  );
}

function PlannedJobRow({ job, view }: { job: WorkOrder; view: View }): ReactElement {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const asset = useRecord('asset', job.assetId);
  const isOverride = view === 'overrides';
  const people = isOverride
    ? t('askedBy', { name: format.fullName(job.override?.requestedBy) })
    : job.assigneeIds.map((id) => format.fullName(id)).join(', ') || t('unassigned');
  return (
    <JobRow
      job={job}
      subtitle={dotted([jobNumber(job), asset?.code, people])}
      onPress={({ id }) => router.push(isOverride ? `/job/${id}` : `/job/${id}/plan`)}
    />
  );
}

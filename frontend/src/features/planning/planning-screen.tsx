import { assetLabel, type WorkOrder } from '@millwright/domain';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ChipGroup } from '@/src/components/chip-group';
import { ListScreen } from '@/src/components/list-screen';
import { useEngine } from '@/src/data/use-engine';
import { useFormat } from '@/src/data/use-format';
import { useReady, useRecord } from '@/src/data/use-records';
import { dotted } from '@/src/components/dotted';
import { jobNumber } from '@/src/features/jobs/job-look';
import { JobRow } from '@/src/features/jobs/job-row';
import { RequestRow } from '@/src/features/requests/request-row';
import { useIsDestination } from '@/src/features/shell/use-is-destination';
import { useSearch } from '@/src/hooks/use-search';
import { type PlanningItem, type PlanningView, planningViews, usePlanningLists } from './planning-lists';

const isJob = (item: PlanningItem): item is WorkOrder => 'assigneeIds' in item;

export function PlanningScreen({ show }: { show?: string }): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const isDestination = useIsDestination('planning');
  const engine = useEngine();
  const ready = useReady('workOrder', 'workRequest', 'asset');
  const lists = usePlanningLists();
  const view = planningViews.find((name) => name === show) ?? 'open';
  const [query, setQuery] = useState('');
  const textOf = useCallback(
    (item: PlanningItem) => {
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
  const options = planningViews.map((value) => ({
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
        <ChipGroup
          even={130}
          label={t('show')}
          options={options}
          value={view}
          onChange={(chosen) => router.setParams({ show: chosen })}
        />
      }
      filteredBy={view}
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

function PlannedJobRow({ job, view }: { job: WorkOrder; view: PlanningView }): ReactElement {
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

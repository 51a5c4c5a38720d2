import { assetLabel, can, isOutstanding, toInstant, type WorkOrder } from '@millwright/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Loading } from '@/src/components/loading';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useReady, useRecord, useSelect } from '@/src/data/use-records';
import { jobNumber } from '@/src/features/jobs/job-look';
import { JobRow } from '@/src/features/jobs/job-row';
import { isOpenRequest } from '@/src/features/requests/request-look';
import { RequestRow } from '@/src/features/requests/request-row';
import { dotted } from '@/src/components/dotted';
import { byPriorityThenAge, mineThenOverdue } from './open-work-order';

const jobsAtFirst = 3;
const requestsAtFirst = 2;
const rowsPerPress = 20;

interface OpenWorkProps {
  assetId: string;
  assetIds: readonly string[];
  /** The asset with its components, whatever the scope. */
  familyIds: readonly string[];
}

const useOpenJobs = (assetIds: readonly string[], userId: string): WorkOrder[] =>
  useSelect(
    (records) =>
      assetIds
        .flatMap((id) => records.list('workOrder', 'parent', id))
        .filter(isOutstanding)
        .sort(mineThenOverdue(userId, toInstant(Date.now()))),
    [assetIds, userId],
  );

export function OpenWork({ assetId, assetIds, familyIds }: OpenWorkProps): ReactElement | null {
  const { t } = useTranslation('assets');
  const { user } = useMe();
  const maintains = can(user.role, 'maintain');
  const ready = useReady('workOrder', 'workRequest');
  const [extra, setExtra] = useState(0);
  const jobs = useOpenJobs(assetIds, user.id);
  const onComponents = useOpenJobs(familyIds, user.id).length;
  // For those who see jobs, an accepted request is already here as its job.
  const requests = useSelect(
    (records) =>
      assetIds
        .flatMap((id) => records.list('workRequest', 'parent', id))
        .filter((request) => (maintains ? request.status === 'submitted' : isOpenRequest(request)))
        .sort(byPriorityThenAge),
    [assetIds, maintains],
  );
  const parent = useRecord('asset', assetIds[0] === assetId ? undefined : assetIds[0]);
  const total = jobs.length + requests.length;
  if (total === 0 && !maintains) return null;

  const shownJobs = jobs.slice(0, jobsAtFirst + extra);
  const shownRequests = requests.slice(0, requestsAtFirst + extra);
  const hidden = total - shownJobs.length - shownRequests.length;
  const nothingHere = onComponents > 0 ? t('open.onComponents', { count: onComponents }) : t('open.none');
  const nothing = parent ? t('open.noneOnParent', { parent: assetLabel(parent) }) : nothingHere;

  return (
    <Section
      title={t(maintains ? 'open.title' : 'open.requests')}
      aside={total || undefined}
      testID="asset-open-work"
    >
      {shownJobs.map((job) => (
        <OpenJob key={job.id} job={job} assetId={assetId} />
      ))}
      {shownRequests.map((request) => (
        <RequestRow key={request.id} request={request} assetId={assetId} />
      ))}
      {total === 0 && (ready ? <Text tone="neutral">{nothing}</Text> : <Loading />)}
      {hidden > 0 && (
        <Button
          variant="text"
          label={t('open.showMore', { count: hidden })}
          onPress={() => setExtra(extra + rowsPerPress)}
        />
      )}
    </Section>
  );
}

const openJob = ({ id }: WorkOrder): void => router.push(`/job/${id}`);

function OpenJob({ job, assetId }: { job: WorkOrder; assetId: string }): ReactElement {
  const { t } = useTranslation('assets');
  const { user } = useMe();
  const format = useFormat();
  const other = useRecord('asset', job.assetId === assetId ? undefined : job.assetId);
  const whose = job.assigneeIds.includes(user.id)
    ? t('open.yours')
    : job.assigneeIds.map((id) => format.personName(id)).join(', ') || t('open.unassigned');
  return (
    <JobRow
      job={job}
      subtitle={dotted([jobNumber(job), other && assetLabel(other), whose])}
      onPress={openJob}
    />
  );
}

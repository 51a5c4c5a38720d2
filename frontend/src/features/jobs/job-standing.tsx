import { isOwnHistory, isReturned, type WorkOrder } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useList, useRecord } from '@/src/data/use-records';
import { useWhen } from '@/src/features/work/use-when';

/** Says that a job was sent back or is over, and why. Nothing for one that is simply open. */
export function JobStanding({ job }: { job: WorkOrder }): ReactElement | null {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const when = useWhen();
  const { user } = useMe();
  const history = useRecord('workHistory', job.historyId);
  const supplement = useList('workHistory', 'group', job.id).find((late) => isOwnHistory(late, user.id));

  if (isReturned(job))
    return <Notice tone="error" icon="arrow-undo" title={t('sentBack')} message={job.rejectReason} />;
  if (job.status === 'open' || job.status === 'in_progress') return null;

  const signed =
    history &&
    t('closed.signedBy', {
      name: format.personName(history.completedBy),
      when: when.moment(history.completedAt),
    });
  const unsigned =
    job.status === 'completed' &&
    job.assigneeIds.includes(user.id) &&
    history &&
    !isOwnHistory(history, user.id);
  const actions = [
    ...(unsigned ? [{ label: t('closed.sign'), onPress: () => router.push(`/job/${job.id}/confirm`) }] : []),
    ...(supplement
      ? [{ label: t('closed.viewLateWork'), onPress: () => router.push(`/history/${supplement.id}`) }]
      : []),
  ];
  const cancelled = job.status === 'cancelled';
  return (
    <Notice
      tone={cancelled ? 'warning' : 'success'}
      title={t(`closed.${job.status}`)}
      message={cancelled ? job.cancelReason : signed}
      actions={actions}
    />
  );
}

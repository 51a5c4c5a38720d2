import { inPosition, missingTasks, type WorkOrder } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/data/use-format';
import { useList, useRecord } from '@/src/data/use-records';

/** What others have done to the job that bears on signing it. It can change while the review is open. */
export function JobNews({ job }: { job: WorkOrder }): ReactElement {
  const { t } = useTranslation('completion');
  const { personName } = useFormat();
  const history = useRecord('workHistory', job.historyId);
  const missing = missingTasks(inPosition(useList('task', 'parent', job.id)));
  const { status } = job;
  return (
    <>
      {status === 'completed' && (
        <Notice
          tone="info"
          icon="people"
          title={t('review.colleague', { name: personName(history?.signatures.at(-1)?.userId) })}
          message={t('review.colleagueHint')}
        />
      )}
      {(status === 'approved' || status === 'cancelled') && (
        <Notice tone="info" title={t(`review.${status}`)} message={t('review.closedHint')} />
      )}
      {job.rejectReason ? (
        <Notice tone="warning" icon="arrow-undo" title={t('review.returned')} message={job.rejectReason} />
      ) : null}
      {missing.length > 0 && (
        <Notice
          tone="error"
          title={t('review.tasksLeft', { count: missing.length })}
          actions={[{ label: t('review.backToTasks'), onPress: () => router.dismissTo(`/job/${job.id}`) }]}
        >
          {missing.map(({ id, text }) => (
            <Text key={id}>{text}</Text>
          ))}
        </Notice>
      )}
    </>
  );
}

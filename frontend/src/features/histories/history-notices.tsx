import type { WorkHistory } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useRecord } from '@/src/data/use-records';
import { OverridePanel } from '@/src/features/completion/override-panel';
import { flagSentences } from './describe-history';
import { useWording } from './use-wording';

/** What a reader should know before trusting the figures. */
export function HistoryNotices({ history }: { history: WorkHistory }): ReactElement {
  const wording = useWording();
  const { t, nameOf } = wording;
  const { supplements } = history;
  const job = useRecord('workOrder', history.workOrderId);
  const originalId = history.type === 'direct' ? supplements : job?.historyId;
  const flags = flagSentences(wording, history);
  const rejection = history.trail.filter(({ event }) => event === 'rejected').at(-1);
  return (
    <>
      {history.status === 'rejected' && (
        <Notice
          tone="error"
          icon="arrow-undo"
          title={t('record.returned', { name: nameOf(rejection?.userId) })}
          message={history.rejectReason}
        />
      )}
      {history.imported && <Notice tone="info" message={t('record.imported')} />}
      {supplements ? (
        <Notice
          tone="info"
          message={t('record.supplement', { name: nameOf(history.completedBy) })}
          actions={
            originalId
              ? [{ label: t('record.openOriginal'), onPress: () => router.push(`/history/${originalId}`) }]
              : []
          }
        />
      ) : null}
      {job?.status === 'completed' && <OverridePanel job={job} />}
      {flags.length > 0 && (
        <Notice tone="warning" icon="flag" title={t('flags.title')} testID="history-flags">
          {flags.map((sentence) => (
            <Text key={sentence}>{sentence}</Text>
          ))}
        </Notice>
      )}
    </>
  );
}

import { awaitsAuthor } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { EmptyState } from '@/src/components/empty-state';
import { Loading } from '@/src/components/loading';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { useMe } from '@/src/data/use-me';
import { useReady, useRecord } from '@/src/data/use-records';
import { AttentionNotice } from '@/src/features/sync/attention-notice';
import { useRecordedWork } from '@/src/features/work/work-editor';
import { HistoryForm } from './history-form';

export function EditHistoryScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('directHistory');
  const { user } = useMe();
  const history = useRecord('workHistory', id);
  const ready = useReady('workHistory');
  const editor = useRecordedWork(id, history?.type === 'direct');

  if (!history || !awaitsAuthor(history, user.id)) {
    const view = (
      <Button variant="outline" label={t('view')} onPress={() => router.replace(`/history/${id}`)} />
    );
    return (
      <Screen title={t('editTitle')}>
        {ready ? (
          <EmptyState icon="lock-closed" title={t('locked')} message={t('lockedHint')} action={view} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }

  const { assetId, description, cause = '', actionTaken = '', rejectReason } = history;
  const sentBack = history.status === 'rejected';
  // A supplement's own figure is only what goes beyond the work that it adds to.
  const downtimeMinutes = String(history.downtimeEntries?.at(-1)?.minutes ?? history.downtimeMinutes);
  return (
    <HistoryForm
      title={t(sentBack ? 'editTitle' : 'reviewTitle')}
      subtitle={history.number}
      saveLabel={t(sentBack ? 'resubmit' : 'save')}
      editor={editor}
      prefill={{ assetId, description, cause, actionTaken, downtimeMinutes }}
      assetFixed={Boolean(history.supplements)}
    >
      <AttentionNotice recordId={id} />
      {rejectReason ? (
        <Notice tone="error" icon="arrow-undo" title={t('sentBack')} message={rejectReason} />
      ) : null}
    </HistoryForm>
  );
}

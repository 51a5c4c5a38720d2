import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { EmptyState } from '@/src/components/empty-state';
import { Loading } from '@/src/components/loading';
import { Screen } from '@/src/components/screen';
import { useReady, useRecord } from '@/src/data/use-records';
import { TimeSheet } from '@/src/features/work/time-sheet';
import { useRecordedWork } from '@/src/features/work/work-editor';
import { JobView } from './job-view';
import { useJobTimer } from './use-job-timer';

export function JobScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const job = useRecord('workOrder', id);
  const ready = useReady('workOrder');
  const editor = useRecordedWork(id);
  const timer = useJobTimer(editor, job);

  const wayOut = timer.running ? (
    <Button label={t('timer.stop')} onPress={timer.toggle} />
  ) : (
    <Button variant="outline" label={t('gone.toList')} onPress={() => router.dismissTo('/work')} />
  );
  return (
    <>
      {job ? (
        <JobView {...{ editor, job, timer }} />
      ) : (
        <Screen title={t('title')}>
          {ready ? (
            <EmptyState
              icon="file-tray-outline"
              title={t('gone.title')}
              message={t('gone.message')}
              action={wayOut}
            />
          ) : (
            <Loading />
          )}
        </Screen>
      )}
      {timer.checking && (
        <TimeSheet
          editor={editor}
          timer={timer.checking}
          onClose={timer.closeCheck}
          onSaved={timer.afterCheck}
        />
      )}
    </>
  );
}

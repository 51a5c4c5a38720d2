import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { useReady, useRecord } from '@/src/data/use-records';
import { TimeSheet } from '@/src/features/work/time-sheet';
import { useRecordedWork } from '@/src/features/work/work-editor';
import { AbsentJob } from './absent-job';
import { JobView } from './job-view';
import { useJobTimer } from './use-job-timer';

export function JobScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const job = useRecord('workOrder', id);
  const ready = useReady('workOrder');
  const editor = useRecordedWork(id);
  const timer = useJobTimer(editor, job);

  return (
    <>
      {job ? (
        <JobView {...{ editor, job, timer }} />
      ) : (
        <AbsentJob
          ready={ready}
          action={timer.running && <Button label={t('timer.stop')} onPress={timer.toggle} />}
        />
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

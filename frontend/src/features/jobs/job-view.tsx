import { can, isOutstanding, missingTasks, type WorkOrder } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/button';
import { Columns } from '@/src/components/columns';
import { IconButton } from '@/src/components/icon-button';
import { Later } from '@/src/components/later';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { hideToast } from '@/src/components/toast';
import { WarningBanner } from '@/src/components/warning-banner';
import { useEngine } from '@/src/data/use-engine';
import { useMe } from '@/src/data/use-me';
import { useRecord } from '@/src/data/use-records';
import { haptics } from '@/src/device/haptics';
import { OverridePanel } from '@/src/features/completion/override-panel';
import { AttentionNotice } from '@/src/features/sync/attention-notice';
import { PartsSection } from '@/src/features/work/parts-section';
import { submitTap } from '@/src/features/work/submit-tap';
import { TasksSection } from '@/src/features/work/tasks-section';
import { TimeSection } from '@/src/features/work/time-section';
import { useWhen } from '@/src/features/work/use-when';
import type { WorkEditor } from '@/src/features/work/work-editor';
import { FilesSection } from '@/src/features/work/work-files';
import { spacing } from '@/src/theme/tokens';
import { CompleteFooter } from './complete-footer';
import { DowntimeTile } from './downtime-tile';
import { HandoverSection, LatestHandover } from './handover';
import { JobDetails, OriginalRequest } from './job-background';
import { JobHero } from './job-hero';
import { jobNumber } from './job-look';
import { JobStanding } from './job-standing';
import { TimerTile } from './timer-tile';
import { hasRunLong, type JobTimer } from './use-job-timer';
import { useMissingTasks } from './use-missing-tasks';

interface JobViewProps {
  editor: WorkEditor;
  job: WorkOrder;
  timer: JobTimer;
}

export function JobView({ editor, job, timer }: JobViewProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { user } = useMe();
  const { records } = useEngine();
  const when = useWhen();
  const asset = useRecord('asset', job.assetId);
  const sop = useRecord('sop', job.sopId);
  const { showMissing, pointOut, scrollRef, contentRef, firstMissingRef } = useMissingTasks();
  const readOnly = !isOutstanding(job);
  const warnings = asset?.warnings ?? [];
  const hasWarnings = warnings.length > 0;
  const longTimer = timer.running && hasRunLong(timer.running) ? timer.running : undefined;

  async function complete(): Promise<void> {
    if (missingTasks(records.list('task', 'parent', job.id)).length > 0) {
      haptics.wrong();
      return pointOut();
    }
    if (timer.running && hasRunLong(timer.running)) return timer.check();
    const payload = { id: job.id, status: 'in_progress' } as const;
    if (job.status === 'open' && !(await submitTap(editor, [{ entity: 'workOrder', op: 'update', payload }])))
      return;
    // An Undo must not follow the engineer to the screen where they sign.
    hideToast();
    router.navigate(`/job/${job.id}/confirm`);
  }

  const toHistory = job.historyId && (
    <Button
      icon="time"
      label={t('closed.viewHistory')}
      onPress={() => router.push(`/history/${job.historyId}`)}
    />
  );
  return (
    <Screen
      title={jobNumber(job)}
      subtitle={sop && t('sop', { title: sop.title })}
      action={
        can(user.role, 'supervise') &&
        !readOnly && (
          <IconButton icon="people" label={t('plan')} onPress={() => router.push(`/job/${job.id}/plan`)} />
        )
      }
      pinned={<WarningBanner warnings={warnings} />}
      footer={
        readOnly ? (
          toHistory
        ) : (
          <CompleteFooter jobId={job.id} showMissing={showMissing} onComplete={() => void complete()} />
        )
      }
      scrollRef={scrollRef}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <AttentionNotice recordId={job.id} />
        <JobStanding job={job} />
        <JobHero {...{ editor, job, asset }} />
        <OverridePanel job={job} />
        <LatestHandover jobId={job.id} />
        {longTimer && (
          <Notice
            tone="warning"
            title={t('timer.longTitle')}
            message={t('timer.long', { since: when.moment(longTimer.startAt) })}
            actions={[{ label: t('timer.check'), onPress: timer.check }]}
          />
        )}
        <Columns>
          <TimerTile {...{ job, timer, hasWarnings }} />
          <DowntimeTile {...{ editor, job, asset }} />
        </Columns>
        <OriginalRequest job={job} />
        <TasksSection {...{ editor, readOnly, showMissing, firstMissingRef }} />
        <Later>
          <PartsSection {...{ editor, readOnly }} assetId={job.assetId} />
          {/* Until approval the crew can still add and correct their own time. */}
          <TimeSection editor={editor} readOnly={readOnly && job.status !== 'completed'} />
          <FilesSection {...{ editor, readOnly }} />
          <HandoverSection {...{ editor, readOnly }} />
          <JobDetails {...{ job, hasWarnings }} />
        </Later>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });

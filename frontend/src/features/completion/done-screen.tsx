import {
  assetLabel,
  byUrgency,
  isOutstanding,
  toInstant,
  type Asset,
  type WorkHistory,
} from '@millwright/domain';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Columns } from '@/src/components/columns';
import { IconDisc } from '@/src/components/icon-disc';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { useDelivery } from '@/src/data/use-delivery';
import { useList } from '@/src/data/use-records';
import { StatusCard } from '@/src/features/assets/detail/status-card';
import { HistoryTiles } from '@/src/features/histories/history-tiles';
import { useJobSheet } from '@/src/features/histories/use-job-sheet';
import { jobNumber } from '@/src/features/jobs/job-look';
import { JobRow } from '@/src/features/jobs/job-row';
import { AttentionNotice } from '@/src/features/sync/attention-notice';
import { spacing } from '@/src/theme/tokens';
import { DeliverySteps } from './delivery-steps';
import { JobGate, type StepProps } from './job-gate';

const looks = {
  complete: { icon: 'checkmark-done', tone: 'green' },
  stuck: { icon: 'alert', tone: 'amber' },
  returned: { icon: 'arrow-undo', tone: 'red' },
} as const;

export function DoneScreen(): ReactElement {
  return <JobGate step={Done} />;
}

function Done({ job, asset, history, signed }: StepProps): ReactElement {
  const { t } = useTranslation('completion');
  const delivery = useDelivery(job.id);
  // The card stays once the asset is marked running, to show that it was.
  const [leftDown] = useState(asset.status === 'down');
  const stuck = delivery === 'refused' || delivery === 'held';
  const returned = history?.status === 'rejected';
  if (!signed && !stuck && !returned) return <Redirect href={`/job/${job.id}`} />;

  const outcome = stuck ? 'stuck' : returned ? 'returned' : 'complete';
  const title = t(`done.title.${outcome}`);
  const openJob = { label: t('done.openJob'), onPress: () => router.dismissTo(`/job/${job.id}`) };
  return (
    <Screen
      title={title}
      header={null}
      footer={<Button label={t('backToWork')} onPress={() => router.dismissTo('/work')} />}
    >
      <Box style={styles.banner}>
        <IconDisc {...looks[outcome]} size={64} />
        <Text variant="title" role="heading" aria-level={1} style={styles.centred}>
          {title}
        </Text>
        <Text tone="neutral" style={styles.centred}>
          {`${jobNumber(job)} · ${assetLabel(asset)}`}
        </Text>
      </Box>
      {outcome === 'returned' ? (
        <Notice tone="error" icon="arrow-undo" message={history?.rejectReason} actions={[openJob]} />
      ) : (
        <DeliverySteps delivery={delivery} history={history} />
      )}
      <AttentionNotice recordId={job.id} />
      {leftDown && (
        <Section title={t('done.running')}>
          <StatusCard asset={asset} />
        </Section>
      )}
      {history && outcome === 'complete' && <RecordLinks history={history} />}
      <NextOnAsset asset={asset} jobId={job.id} />
    </Screen>
  );
}

function RecordLinks({ history }: { history: WorkHistory }): ReactElement {
  const { t } = useTranslation('completion');
  const sheet = useJobSheet(history);
  return (
    <>
      <HistoryTiles history={history} />
      <Columns>
        <Button
          variant="outline"
          icon="time-outline"
          label={t('done.viewHistory')}
          onPress={() => router.push(`/history/${history.id}`)}
        />
        <Button variant="outline" icon="share-outline" {...sheet} />
      </Columns>
    </>
  );
}

function NextOnAsset({ asset, jobId }: { asset: Asset; jobId: string }): ReactElement {
  const { t } = useTranslation('completion');
  const [now] = useState(() => toInstant(Date.now()));
  const open = useList('workOrder', 'parent', asset.id)
    .filter((job) => job.id !== jobId && isOutstanding(job))
    .sort(byUrgency(now));
  const [next] = open;
  return (
    <Section title={t('done.next')} aside={open.length > 1 && t('done.more', { count: open.length })}>
      {next ? (
        <JobRow job={next} onPress={({ id }) => router.replace(`/job/${id}`)} />
      ) : (
        <Text tone="neutral">{t('done.nothingNext', { asset: assetLabel(asset) })}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  centred: { textAlign: 'center' },
});

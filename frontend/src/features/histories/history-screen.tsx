import {
  assetLabel,
  awaitsAuthor,
  can,
  isOwnHistory,
  isPositive,
  linesParentOf,
  type HistoryDetail,
} from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ErrorState } from '@/src/components/error-state';
import { FactCard } from '@/src/components/fact-card';
import { HeroCard } from '@/src/components/hero-card';
import { IconButton } from '@/src/components/icon-button';
import { Loading } from '@/src/components/loading';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useHistoryDetail } from '@/src/data/use-history-detail';
import { useKeptFix } from '@/src/data/use-kept-fix';
import { useMe } from '@/src/data/use-me';
import { useRecord } from '@/src/data/use-records';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { dotted } from '@/src/components/dotted';
import { ReservedParts } from '@/src/features/direct-history/reserved-parts';
import { AttentionNotice } from '@/src/features/sync/attention-notice';
import { DeliveryPill } from '@/src/features/sync/delivery-pill';
import { historyFacts, historyName, signatureEvents, trailEvents } from './describe-history';
import { HistoryAccount } from './history-account';
import { HistoryDecision } from './history-decision';
import { HistoryEvents } from './history-events';
import { HistoryLines } from './history-lines';
import { HistoryNotices } from './history-notices';
import { HistoryTiles } from './history-tiles';
import { useHistoryLook } from './use-history-look';
import { useJobSheet } from './use-job-sheet';
import { useWording } from './use-wording';

interface HistoryScreenProps {
  id: string;
  /** Whose kept rows may hold the gist of it, for when there is no signal. */
  assetId?: string;
}

export function HistoryScreen({ id, assetId }: HistoryScreenProps): ReactElement {
  const { t } = useTranslation(['histories', 'common']);
  const { history, error, retry } = useHistoryDetail(id);
  const kept = useKeptFix(id, assetId);
  if (history) return <HistoryRecord history={history} />;
  if (kept && error)
    return (
      <Screen title={t('history')}>
        <Text variant="heading">{kept.description}</Text>
        <HistoryAccount history={kept} />
        <Notice
          tone="info"
          message={t('restNeedsSignal')}
          actions={[{ label: t('common:retry'), onPress: retry }]}
        />
      </Screen>
    );
  return (
    <Screen title={t('history')}>
      {error ? <ErrorState message={error} onRetry={retry} /> : <Loading />}
    </Screen>
  );
}

function HistoryRecord({ history }: { history: HistoryDetail }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const asset = useRecord('asset', history.assetId);
  const { online } = useSyncStatus();
  const { pill } = useHistoryLook()(history);
  const sheet = useJobSheet(history);
  const holdsParts = history.partLines.some(({ held }) => held !== undefined && isPositive(held));
  const footer = useNextStep(history);
  return (
    <Screen
      title={historyName(wording, history)}
      subtitle={dotted([t('history'), format.day(history.completedAt)])}
      action={
        <IconButton icon="share-outline" label={sheet.label} disabled={sheet.busy} onPress={sheet.onPress} />
      }
      footer={footer}
    >
      <AttentionNotice recordId={history.id} />
      <HeroCard
        title={history.description}
        pill={pill}
        aside={<DeliveryPill recordId={history.id} />}
        subtitle={dotted([asset && assetLabel(asset), asset?.location])}
        link={{ label: t('record.relatedWork'), onPress: () => router.push(`/asset/${history.assetId}`) }}
      />
      {!online && history.status !== 'approved' && (
        <Notice tone="info" icon="cloud-offline" message={t('record.offline')} />
      )}
      <HistoryNotices history={history} />
      <HistoryTiles history={history} />
      <FactCard facts={historyFacts(wording, history)} />
      <HistoryAccount history={history} />
      <HistoryLines history={history} />
      {holdsParts && <ReservedParts history={history} />}
      <HistoryEvents title={t('record.signatures')} events={signatureEvents(wording, history)} />
      <HistoryEvents title={t('record.trail')} events={trailEvents(wording, history)} />
    </Screen>
  );
}

/** What this reader can do to move the history on, if anything. */
function useNextStep(history: HistoryDetail): ReactNode {
  const { t } = useTranslation('histories');
  const { user } = useMe();
  const { id, status } = history;
  const parentId = linesParentOf(history);
  if (status === 'approved') return null;

  if (awaitsAuthor(history, user.id)) {
    const label = t(status === 'rejected' ? 'decide.resubmit' : 'decide.signLate');
    return <Button icon="create" label={label} onPress={() => router.push(`/history/${id}/edit`)} />;
  }
  if (status === 'rejected') {
    if (parentId === id) return null;
    return <Button label={t('decide.openJob')} onPress={() => router.push(`/job/${parentId}`)} />;
  }
  if (!can(user.role, 'supervise')) return null;
  if (isOwnHistory(history, user.id)) return <Notice tone="info" message={t('decide.own')} />;
  return <HistoryDecision history={history} />;
}

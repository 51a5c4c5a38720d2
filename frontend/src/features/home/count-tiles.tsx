import { can, isOutstandingFor, isOverdue, isOwnHistory, type Instant } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/src/components/columns';
import { FigureTile } from '@/src/components/figure-tile';
import { useMe } from '@/src/data/use-me';
import { useAll, useReady } from '@/src/data/use-records';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { syncTones } from './sync-pill';

/** Shown until the records are in, because a zero would be a claim. */
const unknown = '–';

export function CountTiles({ now }: { now: Instant }): ReactElement {
  const { role } = useMe().user;
  const maintains = can(role, 'maintain');
  return (
    <Columns minWidth={108}>
      {maintains && <OpenJobsTile now={now} />}
      {maintains && <ApprovalsTile />}
      {!maintains && can(role, 'report') && <RequestsTile />}
      <UnsyncedTile />
    </Columns>
  );
}

function OpenJobsTile({ now }: { now: Instant }): ReactElement {
  const { t } = useTranslation('home');
  const { user } = useMe();
  const ready = useReady('workOrder');
  const jobs = useAll('workOrder').filter((job) => isOutstandingFor(job, user.id));
  const overdue = jobs.filter((job) => isOverdue(job, now)).length;
  return (
    <FigureTile
      narrow
      label={t('openJobs.label')}
      value={ready ? jobs.length : unknown}
      caption={overdue > 0 ? t('openJobs.overdue', { count: overdue }) : t('openJobs.yours')}
      onPress={() => router.navigate('/work')}
      testID="home-open-jobs"
    />
  );
}

/** A supervisor counts what they may decide, and an engineer their own work that is waiting. */
function ApprovalsTile(): ReactElement {
  const { t } = useTranslation('home');
  const { user } = useMe();
  const ready = useReady('workHistory');
  const decides = can(user.role, 'supervise');
  const pending = useAll('workHistory').filter(
    (history) => history.status === 'pending_approval' && isOwnHistory(history, user.id) !== decides,
  );
  return (
    <FigureTile
      narrow
      tone="blue"
      label={t('approvals.label')}
      value={ready ? pending.length : unknown}
      caption={t(decides ? 'approvals.toReview' : 'approvals.yours')}
      onPress={() => router.navigate(decides ? '/approvals' : '/histories')}
      testID="home-approvals"
    />
  );
}

function RequestsTile(): ReactElement {
  const { t } = useTranslation('home');
  const { user } = useMe();
  const ready = useReady('workRequest');
  const waiting = useAll('workRequest').filter(
    ({ createdBy, status }) => createdBy === user.id && status === 'submitted',
  );
  return (
    <FigureTile
      narrow
      label={t('requests.label')}
      value={ready ? waiting.length : unknown}
      caption={t('requests.waiting')}
      onPress={() => router.navigate('/requests')}
      testID="home-requests"
    />
  );
}

function UnsyncedTile(): ReactElement {
  const { t } = useTranslation('home');
  const { state, unsent, refused } = useSyncStatus();
  const standing = unsent === 0 ? 'synced' : state;
  return (
    <FigureTile
      narrow
      tone={standing === 'synced' ? 'neutral' : syncTones[standing]}
      label={t('unsynced.label')}
      value={unsent}
      caption={t(`unsynced.${standing}`, { count: refused })}
      onPress={() => router.navigate('/sync')}
      testID="home-unsynced"
    />
  );
}

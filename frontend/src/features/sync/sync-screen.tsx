import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ConfirmSheet } from '@/src/components/confirm-sheet';
import { ListScreen } from '@/src/components/list-screen';
import { Notice } from '@/src/components/notice';
import { showToast } from '@/src/components/toast';
import { describeProblem } from '@/src/data/describe-problem';
import { useAccount } from '@/src/data/use-account';
import { useEngineState } from '@/src/data/use-engine-state';
import { useFormat } from '@/src/data/use-format';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { useIsDestination } from '@/src/features/shell/use-is-destination';
import { coversWork, dependentsOf } from '@/src/sync/dependencies';
import type { PendingChange } from '@/src/sync/pending-change';
import { ChangeCard } from './change-card';
import { describeChange } from './describe-change';
import { fixPlanOf } from './fix-plan';
import { FixSheet } from './fix-sheet';
import { reopenUnsignedCompletions } from './sign-again';
import { StorageNotice } from './storage-notice';

const stateTones = { synced: 'success', sending: 'info', offline: 'warning', attention: 'error' } as const;
const urgency = { refused: 0, held: 1, unsent: 2 };

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const isDestination = useIsDestination('sync');
  const account = useAccount();
  const { engine } = account;
  const format = useFormat();
  const { state, online, refused, lastSyncedAt } = useSyncStatus();
  const pending = useEngineState((current) => current.pending);
  const items = useMemo(
    () => [...pending].sort((a, b) => urgency[a.delivery] - urgency[b.delivery]),
    [pending],
  );
  const [fixing, setFixing] = useState<PendingChange>();
  const [discarding, setDiscarding] = useState<PendingChange>();
  const [syncing, setSyncing] = useState(false);
  const plan = fixing && fixPlanOf(fixing, engine.records);
  const titleOf = (change: PendingChange): string => describeChange(change, engine.records, format);

  async function syncNow(): Promise<void> {
    setSyncing(true);
    await engine.syncNow();
    setSyncing(false);
  }

  async function discard({ id }: PendingChange): Promise<void> {
    setDiscarding(undefined);
    const verdict = await engine.discard(id);
    if (!verdict.ok) showToast({ message: describeProblem(verdict.refusal), tone: 'red' });
    reopenUnsignedCompletions(account);
  }

  function closeFix(): void {
    setFixing(undefined);
    reopenUnsignedCompletions(account);
  }

  function discardWarning(change: PendingChange): string {
    const warning = t('confirmDiscard.message', { change: titleOf(change) });
    const voidsSignature = dependentsOf(change.id, pending).some(coversWork);
    return voidsSignature ? `${warning} ${t('confirmDiscard.signAgain')}` : warning;
  }

  return (
    <>
      <ListScreen
        title={t('title')}
        back={!isDestination}
        subtitle={lastSyncedAt && t('lastSynced', { when: format.dateTime(lastSyncedAt) })}
        pinned={<StorageNotice />}
        listHeader={
          <Notice
            tone={stateTones[state]}
            title={t(`state.${state}`)}
            message={!online ? t('keptSafe') : refused > 0 ? t('othersGoOn') : undefined}
          />
        }
        items={items}
        keyOf={({ id }) => id}
        renderItem={(change) => <ChangeCard change={change} onFix={setFixing} onDiscard={setDiscarding} />}
        empty={{ icon: 'cloud-done-outline', title: t('empty.title'), message: t('empty.message') }}
        onRefresh={() => engine.syncNow()}
        footer={<Button label={t('syncNow')} icon="sync" busy={syncing} onPress={() => void syncNow()} />}
      />
      {fixing && plan && <FixSheet change={fixing} title={titleOf(fixing)} plan={plan} onClose={closeFix} />}
      {discarding && (
        <ConfirmSheet
          open
          danger
          title={t('confirmDiscard.title')}
          message={discardWarning(discarding)}
          confirmLabel={t('discard')}
          onConfirm={() => void discard(discarding)}
          onClose={() => setDiscarding(undefined)}
        />
      )}
    </>
  );
}

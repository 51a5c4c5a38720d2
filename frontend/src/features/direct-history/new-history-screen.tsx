import { storageKeysOf } from '@millwright/domain';
import { router } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ErrorState } from '@/src/components/error-state';
import { Loading } from '@/src/components/loading';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { useAccount } from '@/src/data/use-account';
import { useDraft } from '@/src/data/use-draft';
import { useHistoryDetail } from '@/src/data/use-history-detail';
import { type Fix, useKeptFix } from '@/src/data/use-kept-fix';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { useFileStore } from '@/src/features/attachments/use-file-store';
import { goBack } from '@/src/hooks/go-back';
import { DraftForm } from './draft-form';
import { draftKey, holdsWork, newDraft, wordsKey, type HistoryDraft, type Words } from './history-draft';

interface NewHistoryScreenProps {
  assetId?: string;
  /** The history whose fix is being used again. */
  from?: string;
}

export function NewHistoryScreen({ assetId, from }: NewHistoryScreenProps): ReactElement {
  return from ? <FromFix assetId={assetId} from={from} /> : <DraftGate assetId={assetId} />;
}

function FromFix({ assetId, from }: { assetId?: string; from: string }): ReactElement {
  const { t } = useTranslation('directHistory');
  const { history, error, retry } = useHistoryDetail(from);
  const kept = useKeptFix(from, assetId);
  const { online } = useSyncStatus();
  const fix = history ?? (error || !online ? kept : undefined);
  if (fix) return <DraftGate assetId={assetId} fix={fix} />;
  const startBlank = (): void => router.replace({ pathname: '/history/new', params: { assetId } });
  return (
    <Screen title={t('title')}>
      {error ? <ErrorState message={error} onRetry={retry} /> : <Loading />}
      <Button variant="outline" label={t('startBlank')} onPress={startBlank} />
    </Screen>
  );
}

/** Resumes the unsaved draft, starts a new one, or asks when a prefilled link would replace work. */
function DraftGate({ assetId, fix }: { assetId?: string; fix?: Fix }): ReactElement {
  const { t } = useTranslation('directHistory');
  const { drafts, engine } = useAccount();
  const files = useFileStore();
  const [draft, setDraft, clearDraft] = useDraft<HistoryDraft | null>(draftKey, null);
  const [fresh] = useState(() => newDraft([assetId, fix?.id].filter(Boolean).join(' '), assetId, fix));
  const typed = draft ? drafts.get<Words>(wordsKey(draft.id)) : undefined;
  const [choice, setChoice] = useState<'fresh' | 'resume' | 'ask'>(() => {
    if (!draft || !holdsWork(draft, typed) || engine.records.get('workHistory', draft.id)) return 'fresh';
    return fresh.origin === '' || fresh.origin === draft.origin ? 'resume' : 'ask';
  });

  const dropStored = useCallback(() => {
    const old = drafts.get<HistoryDraft>(draftKey);
    if (!old) return;
    drafts.clear(wordsKey(old.id));
    // If the app was killed just after a save, the queue still needs these files.
    if (engine.records.get('workHistory', old.id)) return;
    void Promise.allSettled(old.steps.flatMap(storageKeysOf).map((key) => files.remove(key)));
  }, [drafts, engine, files]);

  useEffect(() => {
    if (choice !== 'fresh' || drafts.get<HistoryDraft>(draftKey)?.id === fresh.id) return;
    dropStored();
    setDraft(fresh);
  }, [choice, fresh, drafts, dropStored, setDraft]);

  function discard(): void {
    dropStored();
    clearDraft();
    goBack();
  }

  if (draft && (choice === 'resume' || draft.id === fresh.id)) {
    return <DraftForm key={draft.id} draft={draft} onSaved={clearDraft} onDiscard={discard} />;
  }
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      {choice === 'ask' && (
        <>
          <Notice tone="warning" title={t('unfinished')} message={(typed ?? draft?.prefill)?.description} />
          <Button label={t('resume')} onPress={() => setChoice('resume')} />
          <Button variant="danger" label={t('startAfresh')} onPress={() => setChoice('fresh')} />
        </>
      )}
    </Screen>
  );
}

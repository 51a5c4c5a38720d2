import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/src/components/notice';
import { useAccount } from '@/src/data/use-account';
import { useEngineState } from '@/src/data/use-engine-state';

export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation('sync');
  const draftsUnsaved = useStore(useAccount().drafts.store, ({ unsaved }) => unsaved);
  const engineTrouble = useEngineState(({ status }) => status.storageTrouble);
  const trouble = draftsUnsaved ? 'drafts' : engineTrouble;
  return trouble ? <Notice tone="error" message={t(`storage.${trouble}`)} /> : null;
}

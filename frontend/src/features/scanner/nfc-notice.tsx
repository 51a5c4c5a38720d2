import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import { nfc } from '@/src/device/nfc';
import type { NfcState } from './use-nfc';

export function NfcNotice({ state }: { state: NfcState }): ReactElement | null {
  const { t } = useTranslation(['scanner', 'device']);
  if (state === 'absent' || state === 'ready') return null;
  if (state === 'reading') return <Notice tone="info" icon="radio-outline" message={t('nfc.reading')} />;

  const settings = { label: t('device:openSettings'), onPress: () => void nfc.openSettings() };
  return <Notice tone="warning" message={t(`nfc.${state}`)} actions={state === 'off' ? [settings] : []} />;
}

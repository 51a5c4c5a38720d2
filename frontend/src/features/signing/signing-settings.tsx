import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/src/components/row';
import { Sheet } from '@/src/components/sheet';
import { showToast } from '@/src/components/toast';
import { PasswordGate } from './password-gate';
import { SigningSetUp } from './signing-set-up';
import { useSigningState } from './use-signing-state';

export function SigningSettings(): ReactElement | null {
  const { t } = useTranslation('signing');
  const state = useSigningState();
  const [open, setOpen] = useState(false);
  if (!state) return null;

  function finish(): void {
    setOpen(false);
    showToast({ message: t('setUp.done') });
  }

  // On a phone the system owns the lock, so there is nothing here to replace.
  const replacing = state.status === 'pin' || state.status === 'passkey';
  const setUp = <SigningSetUp state={state} onSetUp={finish} />;
  return (
    <>
      <Row
        icon="finger-print"
        tone={replacing || state.status === 'device' ? 'green' : 'amber'}
        title={t('title')}
        subtitle={t(`status.${state.status}`)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t(replacing ? 'setUp.change' : 'setUp.title')}>
        {replacing ? <PasswordGate>{setUp}</PasswordGate> : setUp}
      </Sheet>
    </>
  );
}

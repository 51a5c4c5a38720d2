import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useEngine } from '@/src/data/use-engine';
import { useMe } from '@/src/data/use-me';
import { authenticator } from '@/src/device/authenticator';
import type { PromptFailure, SigningMethod } from '@/src/device/authenticator-types';
import { useSingleRun } from '@/src/hooks/use-single-run';
import { FailureNotice } from './failure-notice';
import { NewPinForm } from './new-pin-form';
import { useSignatory } from './use-signatory';
import type { SigningState } from './use-signing-state';

interface SigningSetUpProps {
  state: SigningState;
  /** Whether finishing the set-up also signs something. */
  signs?: boolean;
  onSetUp?(method: SigningMethod): void;
}

/** Enrols the device's own check, or a signing PIN in a browser where that is missing or will not work. */
export function SigningSetUp({
  state: { status, hasAuthenticator },
  signs = false,
  onSetUp,
}: SigningSetUpProps): ReactElement {
  const { t } = useTranslation('signing');
  const signatory = useSignatory();
  const engine = useEngine();
  const { user } = useMe();
  const { run, busy, error } = useSingleRun();
  const [failure, setFailure] = useState<PromptFailure>();
  const [prefersPin, setPrefersPin] = useState(false);

  async function enrol(): Promise<void> {
    const outcome = await authenticator.enrol({ ...signatory, title: t('setUp.title') });
    if (outcome !== 'verified') return setFailure(outcome);
    if (!user.biometricEnrolled)
      await engine.submit({ entity: 'user', op: 'update', payload: { biometricEnrolled: true } });
    onSetUp?.(status === 'device' ? 'device' : 'passkey');
  }

  if (status === 'noLock' || status === 'insecure' || status === 'unavailable')
    return <FailureNotice failure={status} />;
  if (!hasAuthenticator || prefersPin)
    return <NewPinForm account={signatory.account} signs={signs} onSaved={() => onSetUp?.('pin')} />;

  return (
    <>
      <Text tone="neutral">{t('setUp.fingerprint')}</Text>
      {failure === 'cancelled' && <Notice tone="warning" message={t('setUp.cancelled')} />}
      {failure && failure !== 'cancelled' ? <FailureNotice failure={failure} /> : null}
      {error ? <Notice tone="error" message={error} /> : null}
      <Button label={t('setUp.useFingerprint')} icon="finger-print" busy={busy} onPress={() => run(enrol)} />
      {failure && authenticator.allowsPin ? (
        <Button variant="outline" label={t('setUp.usePin')} onPress={() => setPrefersPin(true)} />
      ) : null}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Sheet } from '@/src/components/sheet';
import { Text } from '@/src/components/text';
import { TextField } from '@/src/components/text-field';
import { showToast } from '@/src/components/toast';
import { signOut } from '@/src/data/session-actions';
import type { Prompt } from '@/src/device/authenticator-types';
import { haptics } from '@/src/device/haptics';
import { forgetCredential } from '@/src/device/signing-credential';
import { checkPin } from '@/src/device/signing-pin';
import { useSingleRun } from '@/src/hooks/use-single-run';
import { PIN_LENGTH, PIN_PATTERN } from './pin-rule';

interface PinSheetProps {
  prompt: Prompt;
  onFinish(method?: 'pin'): void;
}

export function PinSheet({ prompt, onFinish }: PinSheetProps): ReactElement {
  const { t } = useTranslation('signing');
  const [pin, setPin] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const { run, busy, error } = useSingleRun();

  async function lockOut(): Promise<void> {
    // In this order, so that choosing a new PIN always takes the password first.
    await signOut();
    await forgetCredential(prompt.account);
    showToast({ message: t('pin.signedOut'), tone: 'red' });
  }

  async function check(): Promise<void> {
    // A stray Enter is not a guess, and costs no try.
    if (!PIN_PATTERN.test(pin)) return setRefusal(t('pin.rule', PIN_LENGTH));
    const result = await checkPin(prompt.account, pin);
    if (result.correct) return onFinish('pin');

    haptics.wrong();
    if (result.triesLeft === 0) return lockOut();
    setPin('');
    setRefusal(t('pin.wrong', { count: result.triesLeft }));
  }

  return (
    <Sheet open title={prompt.title} onClose={() => onFinish()}>
      <Text tone="neutral">{prompt.subtitle}</Text>
      <TextField
        kind="pin"
        label={t('pin.label')}
        hint={t('pin.forgotten')}
        error={error ?? refusal}
        value={pin}
        onChangeText={setPin}
        autoFocus
        blurOnSubmit={false}
        onSubmitEditing={() => run(check)}
      />
      <Button label={t('pin.sign')} icon="keypad" busy={busy} onPress={() => run(check)} />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/src/components/sheet';
import { Text } from '@/src/components/text';
import type { Prompt, SigningMethod } from '@/src/device/authenticator-types';
import { SigningSetUp } from './signing-set-up';
import { useSigningState } from './use-signing-state';

interface SetUpSheetProps {
  prompt: Prompt;
  onFinish(method?: SigningMethod): void;
}

/** For someone who skipped set-up at sign-in and now has something to sign. */
export function SetUpSheet({ prompt, onFinish }: SetUpSheetProps): ReactElement {
  const { t } = useTranslation('signing');
  const state = useSigningState();
  return (
    <Sheet open={state !== undefined} title={t('setUp.title')} onClose={() => onFinish()}>
      <Text>{t('setUp.thenSigns', { reason: prompt.title, name: prompt.userName })}</Text>
      {state && <SigningSetUp signs state={state} onSetUp={onFinish} />}
    </Sheet>
  );
}

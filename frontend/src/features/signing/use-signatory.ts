import { useTranslation } from 'react-i18next';
import { useAccount } from '@/src/data/use-account';
import { useMe } from '@/src/data/use-me';
import type { Prompt } from '@/src/device/authenticator-types';

/** Who is signing. A prompt is this and a title. */
export function useSignatory(): Omit<Prompt, 'title'> {
  const { t } = useTranslation('signing');
  const { name } = useMe().user;
  return { account: useAccount().key, userName: name, subtitle: t('signingAs', { name }) };
}

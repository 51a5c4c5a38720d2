import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import type { SigningFailure } from '@/src/device/authenticator-types';

export function FailureNotice({ failure }: { failure: SigningFailure }): ReactElement {
  const { t } = useTranslation('signing');
  return <Notice tone={failure === 'cancelled' ? 'warning' : 'error'} message={t(`failure.${failure}`)} />;
}

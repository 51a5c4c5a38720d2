import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { useSession } from '@/src/data/session';
import { signOut, startSession, takeOver } from '@/src/data/session-actions';
import { DeadEnd } from './dead-end';

/** Stands in for every screen while the user's records cannot be opened yet. */
export function SessionWait({ status }: { status: 'preparing' | 'elsewhere' | 'failed' }): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const cause = useSession((session) => session.error ?? '');
  const words = {
    title: t(`${status}.title`),
    message: status === 'failed' ? t('failed.message', { cause }) : t(`${status}.message`),
  };

  switch (status) {
    case 'preparing':
      return (
        <DeadEnd icon="cloud-download-outline" tone="blue" {...words}>
          <Button variant="text" label={t('signOut.action')} onPress={() => void signOut()} />
        </DeadEnd>
      );
    case 'elsewhere':
      return (
        <DeadEnd icon="browsers-outline" tone="amber" {...words}>
          <Button label={t('elsewhere.action')} onPress={() => void takeOver()} />
        </DeadEnd>
      );
    case 'failed':
      return (
        <DeadEnd icon="alert" tone="red" {...words}>
          <Button label={t('common:retry')} onPress={() => void startSession()} />
        </DeadEnd>
      );
  }
}

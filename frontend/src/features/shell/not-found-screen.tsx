import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEnd } from './dead-end';
import { HomeButton } from './home-button';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <DeadEnd icon="compass-outline" title={t('notFound.title')} message={t('notFound.message')}>
      <HomeButton />
    </DeadEnd>
  );
}

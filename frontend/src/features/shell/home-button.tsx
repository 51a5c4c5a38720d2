import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { usePlace } from './use-place';

export function HomeButton(): ReactElement {
  const { t } = useTranslation('shell');
  const { open } = usePlace();
  return <Button label={t('goHome')} onPress={() => open('/')} />;
}

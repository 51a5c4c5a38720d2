import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert"
      tone="red"
      title={t('loadFailed')}
      message={message}
      action={onRetry && <Button variant="outline" icon="refresh" label={t('retry')} onPress={onRetry} />}
    />
  );
}

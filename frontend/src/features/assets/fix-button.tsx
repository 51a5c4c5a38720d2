import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';

/** Starts a direct history on this asset from the words, tasks and parts of an earlier one. */
export function FixButton({ assetId, historyId }: { assetId: string; historyId: string }): ReactElement {
  const { t } = useTranslation('assets');
  return (
    <Button
      variant="text"
      icon="copy-outline"
      label={t('lastFix.use')}
      onPress={() => router.push({ pathname: '/history/new', params: { assetId, from: historyId } })}
    />
  );
}

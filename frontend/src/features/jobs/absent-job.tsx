import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { EmptyState } from '@/src/components/empty-state';
import { Loading } from '@/src/components/loading';
import { Screen } from '@/src/components/screen';

interface AbsentJobProps {
  /** The records are in, so the job is gone and not still loading. */
  ready: boolean;
  /** Takes the place of the way back to the list. */
  action?: ReactNode;
}

export function AbsentJob({ ready, action }: AbsentJobProps): ReactElement {
  const { t } = useTranslation('jobs');
  const toList = (
    <Button variant="outline" label={t('gone.toList')} onPress={() => router.dismissTo('/work')} />
  );
  return (
    <Screen title={t('title')}>
      {ready ? (
        <EmptyState
          icon="file-tray-outline"
          title={t('gone.title')}
          message={t('gone.message')}
          action={action ?? toList}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

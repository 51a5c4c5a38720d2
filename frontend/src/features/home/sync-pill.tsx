import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusPill } from '@/src/components/status-pill';
import { Touchable } from '@/src/components/touchable';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { sizes } from '@/src/theme/tokens';

export const syncTones = { synced: 'green', sending: 'blue', offline: 'amber', attention: 'red' } as const;

export function SyncPill(): ReactElement {
  const { t } = useTranslation('home');
  const { state } = useSyncStatus();
  return (
    <Touchable onPress={() => router.navigate('/sync')} style={styles.target} testID="sync-pill">
      <StatusPill label={t(`pill.${state}`)} tone={syncTones[state]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, maxWidth: '100%', justifyContent: 'center' },
});

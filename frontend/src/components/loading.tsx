import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme/tokens';
import { Text } from './text';

export function Loading({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label ?? t('loading')} size="large" color={colors.green} />
      {label ? <Text variant="caption">{label}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
});

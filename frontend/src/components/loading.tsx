import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '@/src/theme/tokens';
import { Box } from './box';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <Box style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.green} />
    </Box>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: spacing.xxl },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Text } from '@/src/components/text';
import { colors, radii, spacing, tones } from '@/src/theme/tokens';

export function Brand({ dotOnly = false }: { dotOnly?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Box style={styles.brand}>
      <Box style={styles.dot} />
      {!dotOnly && (
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {t('appName')}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.green,
    boxShadow: `0 0 10px ${tones.green.edge}`,
  },
});

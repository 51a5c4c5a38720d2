import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/src/theme/tokens';
import { Icon } from './icon';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

/** Below this height, counted in unscaled text, the banner gives up a line. */
const roomyHeight = 700;

/** Stays in view while the work is done, so it shows a few lines at most and opens the rest in a sheet. */
export function WarningBanner({ warnings }: { warnings: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  if (warnings.length === 0) return null;

  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        accessibilityHint={t('readWarnings', { count: warnings.length })}
        style={styles.banner}
        testID="warning-banner"
      >
        <Icon name="warning" color={colors.onAccent} />
        <Text variant="label" numberOfLines={height / fontScale < roomyHeight ? 2 : 3} style={styles.words}>
          {warnings.join('  •  ')}
        </Text>
        {warnings.length > 1 && (
          <View style={styles.count}>
            <Text variant="overline" tone="amber">
              {warnings.length}
            </Text>
          </View>
        )}
        <Icon name="chevron-forward" size={16} color={colors.onAccent} />
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('warnings')}>
        {warnings.map((warning, index) => (
          <Notice key={index} tone="warning" icon="warning" message={warning} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.amber,
  },
  words: { flex: 1, color: colors.onAccent },
  count: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
});

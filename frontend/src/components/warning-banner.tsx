import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWindowFact } from '@/src/hooks/use-window-fact';
import { colors, radii, sizes, spacing } from '@/src/theme/tokens';
import { Box } from './box';
import { Icon } from './icon';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

/** A phone on its side, or a browser with its keyboard up. */
const shortHeight = 480;

/** Stays in view while the work is done. The warnings share a few lines, and a tap opens them whole. */
export function WarningBanner({ warnings }: { warnings: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const lines = useWindowFact(({ height }) => height < shortHeight) ? 2 : 4;
  if (warnings.length === 0) return null;

  const shown =
    warnings.length > lines
      ? [...warnings.slice(0, lines - 1), t('moreWarnings', { count: warnings.length - lines + 1 })]
      : warnings;
  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        aria-label={t('warningLabel', { count: warnings.length, warnings: warnings.join(' ') })}
        accessibilityHint={t('readWarnings', { count: warnings.length })}
        style={styles.banner}
        testID="warning-banner"
      >
        <Icon name="warning" color={colors.onAccent} />
        <Box style={styles.words}>
          {shown.map((warning, index) => (
            <Text
              key={index}
              variant="label"
              numberOfLines={Math.ceil((lines - index) / shown.length)}
              style={styles.ink}
            >
              {warning}
            </Text>
          ))}
        </Box>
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
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.md,
    backgroundColor: colors.amber,
  },
  words: { flex: 1 },
  ink: { color: colors.onAccent, lineHeight: 17 },
});

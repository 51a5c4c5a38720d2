import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '@/src/theme/font-scale';
import { colors, radii, sizes, spacing, type Tone } from '@/src/theme/tokens';
import { Box } from './box';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Text } from './text';
import { Touchable } from './touchable';

interface TimelineRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  when?: string;
  onPress?: () => void;
  first?: boolean;
  last?: boolean;
  /** Shown under the words, outside the press target. */
  children?: ReactNode;
  testID?: string;
}

/** Each row draws its own slice of the card, so a long timeline can be a recycled list. */
export function TimelineRow({
  icon,
  tone,
  title,
  subtitle,
  when,
  onPress,
  first,
  last,
  children,
  testID,
}: TimelineRowProps): ReactElement {
  const flexBasis = narrowestTitle * useFontScale();
  const content = (
    <>
      <IconDisc icon={icon} tone={tone} />
      <Box style={styles.words}>
        <Box style={styles.head}>
          <Text variant="strong" numberOfLines={3} style={[styles.title, { flexBasis }]}>
            {title}
          </Text>
          {when ? <Text variant="caption">{when}</Text> : null}
        </Box>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Box>
    </>
  );
  return (
    <Box style={[styles.slice, first && styles.first, last && styles.last]} testID={testID}>
      {!first && <Box style={[styles.thread, styles.threadAbove]} />}
      {!last && <Box style={[styles.thread, first ? styles.threadBelowFirst : styles.threadBelow]} />}
      {onPress ? (
        <Touchable onPress={onPress} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <Box style={styles.body}>{content}</Box>
      )}
      {children ? <Box style={styles.extra}>{children}</Box> : null}
    </Box>
  );
}

const inset = 10;
const narrowestTitle = 120;

const styles = StyleSheet.create({
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    paddingTop: spacing.xs,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    paddingBottom: spacing.xs,
  },
  thread: {
    position: 'absolute',
    left: spacing.md + sizes.disc / 2 - 1,
    width: 2,
    backgroundColor: colors.divider,
  },
  threadAbove: { top: 0, height: inset },
  threadBelow: { top: inset + sizes.disc, bottom: 0 },
  threadBelowFirst: { top: spacing.xs + inset + sizes.disc, bottom: 0 },
  body: {
    minHeight: sizes.primary,
    flexDirection: 'row',
    gap: inset,
    paddingHorizontal: spacing.md,
    paddingVertical: inset,
  },
  words: { flex: 1, justifyContent: 'center', gap: 1 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  extra: {
    gap: spacing.sm,
    paddingLeft: spacing.md + sizes.disc + inset,
    paddingRight: spacing.md,
    paddingBottom: inset,
  },
});

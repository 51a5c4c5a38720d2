import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '@/src/hooks/use-is-large-text';
import { colors, radii, sizes, spacing, tones, type Tone } from '@/src/theme/tokens';
import { Box } from './box';
import { Icon, type IconName } from './icon';
import { IconDisc } from './icon-disc';
import { StatusPill, type Pill } from './status-pill';
import { Text } from './text';
import { Touchable } from './touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  pill?: Pill;
  note?: string;
  noteTone?: Tone;
  figure?: ReactNode;
  figureCaption?: string;
  /** Controls of the row's own, which stay outside its press target. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  selected?: boolean;
  /** Without a card of its own, for use inside a flush one. */
  bare?: boolean;
  testID?: string;
}

export function Row(props: RowProps): ReactElement {
  const { trailing, onPress, selected = false, bare = false, testID } = props;
  return (
    <Box
      style={[styles.row, !bare && styles.card, selected && styles.selected]}
      testID={onPress ? undefined : testID}
    >
      {onPress ? (
        <Touchable
          onPress={onPress}
          aria-current={selected || undefined}
          accessibilityState={{ selected }}
          style={styles.body}
          testID={testID}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <Box style={styles.body}>
          <RowContent {...props} />
        </Box>
      )}
      {trailing ? <Box style={styles.trailing}>{trailing}</Box> : null}
    </Box>
  );
}

function RowContent(props: RowProps): ReactElement {
  const { title, subtitle, icon, tone, pill, note, noteTone, figure, figureCaption } = props;
  const { chevron = Boolean(props.onPress) && !props.trailing } = props;
  const stacked = useIsLargeText();
  const alignment = !stacked && styles.right;
  const figures =
    figure || figureCaption ? (
      <Box style={stacked ? styles.status : styles.figure}>
        {typeof figure === 'string' || typeof figure === 'number' ? (
          <Text variant="strong" style={alignment}>
            {figure}
          </Text>
        ) : (
          figure
        )}
        {figureCaption ? (
          <Text variant="caption" style={alignment}>
            {figureCaption}
          </Text>
        ) : null}
      </Box>
    ) : null;
  return (
    <>
      {icon && !stacked && <IconDisc icon={icon} tone={tone} />}
      <Box style={styles.words}>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {pill || note ? (
          <Box style={styles.status}>
            {pill && <StatusPill {...pill} />}
            {note ? (
              <Text variant="caption" tone={noteTone} numberOfLines={3} style={styles.note}>
                {note}
              </Text>
            ) : null}
          </Box>
        ) : null}
        {stacked && figures}
      </Box>
      {!stacked && figures}
      {chevron && <Icon name="chevron-forward" size={16} color={colors.muted} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border, borderRadius: radii.md },
  selected: { backgroundColor: tones.green.tint, borderColor: colors.green },
  body: {
    flex: 1,
    minHeight: sizes.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
  },
  words: { flex: 1, gap: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    marginTop: 3,
  },
  note: { flexShrink: 1 },
  figure: { alignItems: 'flex-end', maxWidth: '36%' },
  right: { textAlign: 'right' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
});

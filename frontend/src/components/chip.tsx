import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones, type Tone } from '@/src/theme/tokens';
import { toneSurface } from '@/src/theme/tone-styles';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  /** One of a group in which only one can be selected. */
  radio?: boolean;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  radio,
  icon,
  tone = 'green',
  disabled,
  accessibilityLabel,
  testID,
}: ChipProps): ReactElement {
  const shownTone = selected ? tone : 'neutral';
  const semantics = radio
    ? ({ role: 'radio', 'aria-checked': selected } as const)
    : { 'aria-pressed': selected, accessibilityState: { selected } };
  return (
    <Touchable
      {...semantics}
      aria-label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled}
      style={[styles.chip, selected && [toneSurface[tone], styles.selected]]}
      testID={testID}
    >
      {icon && <Icon name={icon} size={16} color={tones[shownTone].color} />}
      <Text variant="label" tone={shownTone} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // A heavier edge, so that colour is not the only sign of the choice.
  selected: { borderWidth: 2, paddingHorizontal: 13 },
  label: { flexShrink: 1, minWidth: 0 },
});

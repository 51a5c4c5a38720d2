import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, tones, type Tone } from '@/src/theme/tokens';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  plain = false,
  disabled,
}: IconButtonProps): ReactElement {
  const restingColor = plain ? colors.muted : colors.text;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, !plain && styles.disc]}
    >
      <Icon name={icon} size={22} color={tone ? tones[tone].color : restingColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
});

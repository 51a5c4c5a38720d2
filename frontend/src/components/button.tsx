import { memo, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { colors, radii, sizes, spacing, tones } from '@/src/theme/tokens';
import { Box } from './box';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export type ButtonVariant = 'primary' | 'outline' | 'text' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const inks: Record<ButtonVariant, { color: string; ripple: string }> = {
  primary: { color: colors.onAccent, ripple: 'rgba(0,0,0,0.2)' },
  outline: { color: colors.green, ripple: tones.green.tint },
  text: { color: colors.green, ripple: tones.green.tint },
  danger: { color: colors.red, ripple: tones.red.tint },
};

export const Button = memo(function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { color, ripple } = inks[variant];
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      borderless
      rippleColor={ripple}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      testID={testID}
    >
      <Box style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden size={20} color={color} />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <Text variant={variant === 'text' ? 'label' : 'strong'} style={[styles.label, { color }]}>
          {label}
        </Text>
      </Box>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.primary / 2,
  },
  primary: { minHeight: sizes.primary, paddingHorizontal: spacing.xl, backgroundColor: colors.green },
  outline: { borderWidth: 1, borderColor: tones.green.edge, backgroundColor: 'rgba(0,255,136,0.06)' },
  danger: { borderWidth: 1, borderColor: tones.red.edge, backgroundColor: tones.red.tint },
  text: { paddingHorizontal: spacing.md, borderRadius: radii.md },
  disabled: { opacity: 0.45 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { colors, radii, spacing, tones } from '@/src/theme/tokens';

interface SourceButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress(): void;
}

export function SourceButton({ icon, label, disabled, onPress }: SourceButtonProps): ReactElement {
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} color={colors.green} />
      <Text variant="caption" tone="green" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: tones.green.edge,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  label: { fontWeight: '700', textAlign: 'center' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/src/theme/tokens';
import { Box } from './box';
import { Field } from './field';
import { Icon, type IconName } from './icon';
import { inputStyles } from './input-box';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps {
  label: string;
  value?: string;
  placeholder: string;
  onPress: () => void;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  testID?: string;
}

/** Looks like an input, and opens a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  onPress,
  error,
  hint,
  icon = 'chevron-down',
  trailing,
  testID,
}: SelectFieldProps): ReactElement {
  const shown = value || placeholder;
  return (
    <Field label={label} error={error} hint={hint}>
      <Box style={[inputStyles.box, Boolean(error) && inputStyles.invalid]}>
        <Touchable aria-label={`${label}: ${shown}`} onPress={onPress} style={styles.target} testID={testID}>
          <Text tone={value ? undefined : 'neutral'} numberOfLines={2} style={styles.value}>
            {shown}
          </Text>
          <Icon name={icon} color={colors.muted} />
        </Touchable>
        {trailing}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  value: { flex: 1, minWidth: 0 },
});

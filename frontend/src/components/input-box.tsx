import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { scaleText } from '@/src/theme/font-scale';
import { colors, fontCeilings, radii, sizes, spacing, typeScale } from '@/src/theme/tokens';
import { Box } from './box';

export interface InputBoxProps extends TextInputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The outlined box that every text input sits in. */
export function InputBox({
  invalid = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Box style={[inputStyles.box, focused && styles.focused, invalid && !focused && inputStyles.invalid]}>
      {leading ? <Box style={styles.leading}>{leading}</Box> : null}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        selectionColor={colors.green}
        keyboardAppearance="dark"
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...scaleText([styles.input, rest.multiline && styles.multiline, style], fontCeilings.content)}
      />
      {trailing}
    </Box>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.red },
});

const styles = StyleSheet.create({
  focused: { borderColor: colors.green, boxShadow: `0 0 0 1px ${colors.green}` },
  leading: { paddingLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: spacing.md,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    // The box shows the focus, so the browser's own ring would double it.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});

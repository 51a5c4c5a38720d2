import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { TouchableProps } from './element-props';

/** The lightest press target, for rows and tiles that are drawn by the hundred. */
export function Touchable({ style, role = 'button', onPress, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

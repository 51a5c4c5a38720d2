import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** In a browser, react-native-web leaves Space to buttons alone. Phones send no such event. */
const pressedBySpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** The lightest press target, for rows and tiles that are drawn by the hundred. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={rest.accessibilityRole ? undefined : 'button'}
      {...((rest.role === 'checkbox' || rest.role === 'radio') && pressedBySpace)}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

import type { KeyboardEvent, ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const pressedBy = (key: string): object => ({
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== key) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
});

/** The keys that react-native-web leaves out for these roles. Phones send no such event. */
const keyboard: Partial<Record<Role, object>> = {
  checkbox: pressedBy(' '),
  radio: pressedBy(' '),
  link: pressedBy('Enter'),
};

/** The lightest press target, for rows and tiles that are drawn by the hundred. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={rest.accessibilityRole ? undefined : 'button'}
      {...(rest.role && keyboard[rest.role])}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

import type { CSSProperties, HTMLAttributes } from 'react';
import { StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import type { ElementProps } from './element-props';

/** In react-native-web, calling `StyleSheet` resolves styles to class names and what is left inline. */
const resolve = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | null];

/**
 * React Native's props, for a plain element with one of the base classes in public/index.html.
 * react-native-web's own components set up gestures and measuring for each of a screen's hundreds.
 */
export function domProps(
  baseClass: string,
  {
    style,
    testID,
    accessible: _,
    ...rest
  }: Omit<ElementProps, 'style'> & { style?: StyleProp<ViewStyle | TextStyle> },
): HTMLAttributes<HTMLElement> {
  const [classes, inline] = resolve([style]);
  return Object.assign(rest as HTMLAttributes<HTMLElement>, {
    className: `${baseClass} ${classes}`,
    style: inline ?? undefined,
    'data-testid': testID,
  });
}

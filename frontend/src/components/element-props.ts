import type { AccessibilityProps, TextProps, ViewProps } from 'react-native';

type Semantics = Pick<
  AccessibilityProps,
  'accessible' | 'role' | Extract<keyof AccessibilityProps, `aria-${string}`>
>;

/** The props that mean the same to React Native and to a plain element in a browser. */
export type ElementProps = Semantics & Pick<ViewProps, 'children' | 'style' | 'testID'>;

export type GlyphsProps = Omit<ElementProps, 'style'> &
  Pick<TextProps, 'style' | 'numberOfLines' | 'maxFontSizeMultiplier' | 'allowFontScaling'> & {
    'aria-level'?: number;
  };

export type TouchableProps = ElementProps &
  Pick<AccessibilityProps, 'accessibilityHint' | 'accessibilityState'> & {
    onPress: () => void;
    disabled?: boolean;
  };

import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

export interface ScaledText {
  style: StyleProp<TextStyle>;
  maxFontSizeMultiplier?: number;
}

/** The reader's text size, where 2 is 200%. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** The props that make text follow the reader's size, up to `ceiling` times its own. */
export function scaleText(style: StyleProp<TextStyle>, ceiling: number): ScaledText {
  return { style, maxFontSizeMultiplier: ceiling };
}

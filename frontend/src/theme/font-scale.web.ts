import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import type { ScaledText } from './font-scale';

const defaultRootSize = 16;

// react-native-web sets text in pixels, which a browser's font size setting leaves alone.
const fontScale = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / defaultRootSize,
);

export function useFontScale(): number {
  return fontScale;
}

export function scaleText(style: StyleProp<TextStyle>, ceiling: number): ScaledText {
  const factor = Math.min(fontScale, ceiling);
  if (factor === 1) return { style };
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    style: [
      style,
      { fontSize: fontSize && fontSize * factor, lineHeight: lineHeight && lineHeight * factor },
    ],
  };
}

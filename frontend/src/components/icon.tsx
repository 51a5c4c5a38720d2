import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { colors } from '@/src/theme/tokens';
import { Glyphs } from './glyphs';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/**
 * Decoration only: the control or text beside it carries the name.
 * It draws the glyph itself, because the library's component looks for its font again on every mount.
 */
export const Icon = memo(function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return (
    <Glyphs aria-hidden allowFontScaling={false} style={styleOf(size, color)}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Glyphs>
  );
});

const styles = new Map<string, TextStyle>();

/** A browser applies a registered style as a class, several times faster than one written in place. */
function styleOf(size: number, color: string): TextStyle {
  const key = `${size} ${color}`;
  const box = { width: size, height: size, fontSize: size, lineHeight: size };
  const style = styles.get(key) ?? StyleSheet.create({ glyph: { ...glyph, ...box, color } }).glyph;
  styles.set(key, style);
  return style;
}

const glyph: TextStyle = { fontFamily: Ionicons.getFontFamily(), flexShrink: 0, userSelect: 'none' };

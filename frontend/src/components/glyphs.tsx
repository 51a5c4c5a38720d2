import type { ComponentType } from 'react';
import { Text } from 'react-native';
import type { GlyphsProps } from './element-props';

/** Characters with no look of their own. Screens use `Text` and `Icon`, which are drawn with it. */
export const Glyphs: ComponentType<GlyphsProps> = Text;

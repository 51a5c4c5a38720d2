import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { scaleText } from '@/src/theme/font-scale';
import { colors, fontCeilings, typeScale, type Tone } from '@/src/theme/tokens';
import { toneText } from '@/src/theme/tone-styles';
import type { GlyphsProps } from './element-props';
import { Glyphs } from './glyphs';
import { TextCeiling } from './text-ceiling';

export type TextVariant = keyof typeof typeScale;

export interface TextProps extends GlyphsProps {
  variant?: TextVariant;
  tone?: Tone;
  children: ReactNode;
}

const displayVariants: readonly TextVariant[] = ['title', 'heading', 'figure'];

/** Not Paper's, whose styles are worked out afresh for each of a screen's hundred texts. */
export function Text({
  variant = 'body',
  tone,
  style,
  maxFontSizeMultiplier,
  ...rest
}: TextProps): ReactElement {
  const shownTone = tone ?? (variant === 'caption' ? 'neutral' : undefined);
  const ownCeiling = fontCeilings[displayVariants.includes(variant) ? 'display' : 'content'];
  const ceiling = Math.min(maxFontSizeMultiplier ?? ownCeiling, use(TextCeiling));
  return (
    <Glyphs
      {...rest}
      {...scaleText([styles[variant], shownTone ? toneText[shownTone] : ink.plain, style], ceiling)}
    />
  );
}

const styles = StyleSheet.create(typeScale);
const ink = StyleSheet.create({ plain: { color: colors.text } });

import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { scaleText } from '@/src/theme/font-scale';
import { fontCeilings, typeScale, type Tone } from '@/src/theme/tokens';
import { toneText } from '@/src/theme/tone-styles';
import { TextCeiling } from './text-ceiling';

export type TextVariant = keyof typeof typeScale;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  children: ReactNode;
}

const displayVariants: readonly TextVariant[] = ['title', 'heading', 'figure'];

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
    <PaperText
      {...rest}
      {...scaleText([styles[variant], shownTone && toneText[shownTone], style], ceiling)}
    />
  );
}

const styles = StyleSheet.create(typeScale);

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { typeScale, type Tone } from '@/src/theme/tokens';
import { toneText } from '@/src/theme/tone-styles';

export type TextVariant = keyof typeof typeScale;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  children: ReactNode;
}

export function Text({ variant = 'body', tone, style, ...rest }: TextProps): ReactElement {
  const shownTone = tone ?? (variant === 'caption' ? 'neutral' : undefined);
  return <PaperText {...rest} style={[styles[variant], shownTone && toneText[shownTone], style]} />;
}

const styles = StyleSheet.create(typeScale);

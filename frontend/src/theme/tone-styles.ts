import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { tones, type Tone } from './tokens';

function perTone<Style extends TextStyle | ViewStyle>(
  styleOf: (tone: (typeof tones)[Tone]) => Style,
): Record<Tone, Style> {
  const { green, amber, blue, red, neutral } = tones;
  return StyleSheet.create({
    green: styleOf(green),
    amber: styleOf(amber),
    blue: styleOf(blue),
    red: styleOf(red),
    neutral: styleOf(neutral),
  });
}

export const toneText = perTone(({ color }) => ({ color }));

export const toneSurface = perTone(({ tint, edge }) => ({ backgroundColor: tint, borderColor: edge }));

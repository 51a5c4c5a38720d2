import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, type Tone } from '@/src/theme/tokens';
import { toneSurface } from '@/src/theme/tone-styles';
import { Box } from './box';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  /** No padding or gap, for rows that run from edge to edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, tone, onPress, flush, style, testID }: CardProps): ReactElement {
  const look = [styles.card, flush ? styles.flush : styles.padded, tone && toneSurface[tone], style];
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.target, look]} testID={testID}>
      {children}
    </Touchable>
  ) : (
    <Box style={look} testID={testID}>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border, borderRadius: radii.lg },
  padded: { padding: spacing.md, gap: spacing.sm },
  flush: { overflow: 'hidden' },
  target: { minHeight: sizes.target },
});

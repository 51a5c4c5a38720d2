import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones, type Tone } from '@/src/theme/tokens';
import { Box } from './box';
import { Card } from './card';
import { Text, type TextVariant } from './text';

interface FigureTileProps {
  label: string;
  value: ReactNode;
  caption?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Drops the dot, for tiles that sit three across. */
  narrow?: boolean;
  testID?: string;
}

/** A long figure is set smaller, so that it is never broken across lines. */
function fittingVariant({ length }: string): TextVariant {
  if (length <= 8) return 'figure';
  return length <= 10 ? 'heading' : 'strong';
}

export function FigureTile({
  label,
  value,
  caption,
  tone = 'green',
  onPress,
  narrow = false,
  testID,
}: FigureTileProps): ReactElement {
  return (
    <Card tone={tone} onPress={onPress} style={styles.tile} testID={testID}>
      <Box style={styles.head}>
        {!narrow && <Box style={[styles.dot, { backgroundColor: tones[tone].color }]} />}
        <Text variant="overline" tone={tone} style={styles.label}>
          {label}
        </Text>
      </Box>
      {typeof value === 'string' || typeof value === 'number' ? (
        <Text variant={fittingVariant(String(value))} tone={tone === 'neutral' ? undefined : tone}>
          {value}
        </Text>
      ) : (
        value
      )}
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, type Tone } from '@/src/theme/tokens';
import { toneSurface } from '@/src/theme/tone-styles';
import { Box } from './box';
import { Text } from './text';

export interface Pill {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: Pill): ReactElement {
  return (
    <Box style={[styles.pill, toneSurface[tone]]}>
      <Text variant="overline" tone={tone}>
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.md,
    borderWidth: 1,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, tones, type Tone } from '@/src/theme/tokens';
import { Box } from './box';

interface BarSparklineProps {
  bars: readonly { value: number; tone?: Tone }[];
  /** The trend in words, for a screen reader. */
  label: string;
}

const height = 32;
const stub = 3;

export function BarSparkline({ bars, label }: BarSparklineProps): ReactElement {
  const peak = Math.max(...bars.map((bar) => bar.value));
  return (
    <Box accessible role="img" aria-label={label} style={styles.chart}>
      {bars.map(({ value, tone = 'green' }, index) => (
        <Box
          key={index}
          style={[
            styles.bar,
            value > 0 && {
              height: stub + ((height - stub) * value) / peak,
              backgroundColor: tones[tone].color,
            },
          ]}
        />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  chart: { height, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, height: stub, borderRadius: 2, backgroundColor: colors.outline },
});

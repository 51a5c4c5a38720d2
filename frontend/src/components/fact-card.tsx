import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '@/src/theme/tokens';
import { Box } from './box';
import { Card } from './card';
import { Text } from './text';

export interface Fact {
  label: string;
  value: ReactNode;
  tone?: Tone;
  testID?: string;
}

interface FactCardProps {
  /** Empty entries are skipped, so a fact can be written `condition && {…}`. */
  facts: readonly (Fact | false | '' | null | undefined)[];
  testID?: string;
}

export function FactCard({ facts, testID }: FactCardProps): ReactElement {
  return (
    <Card style={styles.card} testID={testID}>
      {facts.map((fact, index) => (fact ? <FactLine key={index} {...fact} /> : null))}
    </Card>
  );
}

function FactLine({ label, value, tone, testID }: Fact): ReactElement {
  return (
    <Box style={styles.line} testID={testID}>
      <Text tone="neutral" style={styles.text}>
        {label}
      </Text>
      {typeof value === 'string' || typeof value === 'number' ? (
        <Text variant="strong" tone={tone} style={styles.text}>
          {value}
        </Text>
      ) : (
        value
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  // A long value drops under its label instead of squeezing it.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: 2,
  },
  text: { fontSize: 15, flexShrink: 1, minWidth: 0 },
});

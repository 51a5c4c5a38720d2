import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/src/theme/tokens';
import { Card } from './card';
import { Section, type SectionProps } from './section';

export function FormSection({
  step,
  title,
  children,
  ...rest
}: SectionProps & { step?: number }): ReactElement {
  return (
    <Section title={step ? `${step} · ${title}` : title} {...rest}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });

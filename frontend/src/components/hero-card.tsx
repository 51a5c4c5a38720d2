import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '@/src/theme/font-scale';
import { colors, sizes, spacing, tones } from '@/src/theme/tokens';
import { Box } from './box';
import { Card } from './card';
import { Icon } from './icon';
import { Inline } from './inline';
import { StatusPill, type Pill } from './status-pill';
import { Text } from './text';
import { Touchable } from './touchable';

interface HeroCardProps {
  title: string;
  pill?: Pill;
  aside?: ReactNode;
  subtitle?: string;
  link?: { label: string; onPress: () => void };
  children?: ReactNode;
}

const narrowestSubtitle = 120;

export function HeroCard({ title, pill, aside, subtitle, link, children }: HeroCardProps): ReactElement {
  const flexBasis = narrowestSubtitle * useFontScale();
  return (
    <Card style={styles.card}>
      {pill || aside ? (
        <Inline spread>
          {pill && <StatusPill {...pill} />}
          {typeof aside === 'string' ? <Text variant="caption">{aside}</Text> : aside}
        </Inline>
      ) : null}
      <Text variant="heading">{title}</Text>
      {subtitle || link ? (
        <Box style={styles.foot}>
          <Text variant="caption" style={[styles.subtitle, { flexBasis }]}>
            {subtitle}
          </Text>
          {link && (
            <Touchable onPress={link.onPress} style={styles.link}>
              <Text variant="label" tone="green">
                {link.label}
              </Text>
              <Icon name="chevron-forward" size={16} color={colors.green} />
            </Touchable>
          )}
        </Box>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tones.green.edge },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  subtitle: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  // The target keeps its full height and lends the spare to the card's padding.
  link: {
    minHeight: sizes.target,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});

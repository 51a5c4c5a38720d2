import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '@/src/theme/tokens';
import { Box } from './box';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ReactNode;
  /** The screen has no header, so this title is its heading. */
  headsScreen?: boolean;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  headsScreen = false,
}: EmptyStateProps): ReactElement {
  return (
    <Box style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <Box role={tone === 'red' ? 'alert' : undefined} style={styles.words}>
        <Text variant="heading" role={headsScreen ? 'heading' : undefined} style={styles.centred}>
          {title}
        </Text>
        {message ? (
          <Text tone="neutral" style={styles.centred}>
            {message}
          </Text>
        ) : null}
      </Box>
      {action}
    </Box>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.sm,
  },
  words: { width: '100%', gap: spacing.xs, maxWidth: 380 },
  centred: { textAlign: 'center' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/src/hooks/use-announcement';
import { colors, spacing } from '@/src/theme/tokens';
import { Box } from './box';
import { Icon } from './icon';
import { Text } from './text';

interface FieldProps {
  label?: string;
  error?: string;
  hint?: string;
  children?: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <Box style={styles.field}>
      {label ? (
        <Text variant="label" tone="neutral">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Box accessible role="alert" aria-live="assertive" style={styles.error}>
          <Icon name="alert-circle" size={18} color={colors.red} />
          <Text variant="caption" tone="red" style={styles.message}>
            {error}
          </Text>
        </Box>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1, minWidth: 0, fontSize: 14 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/src/theme/tokens';
import { Box } from './box';

interface InlineProps {
  children: ReactNode;
  spread?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A row that wraps when its children no longer fit. */
export function Inline({ children, spread, style }: InlineProps): ReactElement {
  return <Box style={[styles.inline, spread && styles.spread, style]}>{children}</Box>;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  spread: { justifyContent: 'space-between' },
});

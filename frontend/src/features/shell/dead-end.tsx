import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { EmptyState, type EmptyStateProps } from '@/src/components/empty-state';
import { Screen } from '@/src/components/screen';
import { spacing } from '@/src/theme/tokens';

/** A whole screen that says why the app cannot go on here. Its children are the ways out. */
export function DeadEnd({
  children,
  ...state
}: Omit<EmptyStateProps, 'action'> & { children: ReactNode }): ReactElement {
  return (
    <Screen title={state.title} header={null}>
      <Box style={styles.middle}>
        <EmptyState {...state} headsScreen action={<Box style={styles.actions}>{children}</Box>} />
      </Box>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  actions: { gap: spacing.sm, maxWidth: '100%' },
});

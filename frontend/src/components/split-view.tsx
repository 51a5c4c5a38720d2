import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { colors, sizes } from '@/src/theme/tokens';
import { Box } from './box';
import { EmptyState } from './empty-state';

const InDetailPane = createContext(false);

export function useInDetailPane(): boolean {
  return use(InDetailPane);
}

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  /** Shown in the right-hand pane while nothing is selected, if anything could be. */
  placeholder: string | false;
}

export function SplitView({ list, detail, placeholder }: SplitViewProps): ReactElement {
  const wide = useIsWide();
  return (
    <Box style={styles.split}>
      <Box style={wide ? styles.listPane : styles.fill}>{list}</Box>
      {wide && (
        <Box style={[styles.fill, !detail && styles.vacant]}>
          <InDetailPane value>
            {detail || (placeholder && <EmptyState icon="reader-outline" title={placeholder} />)}
          </InDetailPane>
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: sizes.listPane, borderRightWidth: 1, borderRightColor: colors.divider },
  vacant: { justifyContent: 'center' },
});

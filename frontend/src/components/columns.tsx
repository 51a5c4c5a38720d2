import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '@/src/theme/font-scale';
import { spacing } from '@/src/theme/tokens';
import { Box } from './box';

interface ColumnsProps {
  children: ReactNode;
  /** The narrowest a column gets at the normal font size, before the row wraps. */
  minWidth?: number;
}

export function Columns({ children, minWidth = 136 }: ColumnsProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <Box style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <Box key={child.key} style={[styles.column, { flexBasis: minWidth * fontScale }]}>
            {child}
          </Box>
        ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});

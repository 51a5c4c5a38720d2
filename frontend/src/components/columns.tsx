import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/src/theme/font-scale';
import { spacing } from '@/src/theme/tokens';

interface ColumnsProps {
  children: ReactNode;
  /** The narrowest a column gets at the normal font size, before the row wraps. */
  minWidth?: number;
}

export function Columns({ children, minWidth = 136 }: ColumnsProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis: minWidth * fontScale }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});

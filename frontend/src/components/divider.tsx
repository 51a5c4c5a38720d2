import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { spacing } from '@/src/theme/tokens';

/** The rule between the rows of a flush card. */
export function Divider(): ReactElement {
  return <PaperDivider bold style={styles.inset} />;
}

const styles = StyleSheet.create({ inset: { marginHorizontal: spacing.md } });

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/src/theme/tokens';
import { Inline } from './inline';
import { Text } from './text';

export interface SectionProps {
  title: string;
  aside?: ReactNode;
  onLayout?: ViewProps['onLayout'];
  children?: ReactNode;
  testID?: string;
}

export function Section({ title, aside, onLayout, children, testID }: SectionProps): ReactElement {
  return (
    <View onLayout={onLayout} style={styles.section} testID={testID}>
      <Inline spread>
        <Text variant="overline" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {typeof aside === 'string' || typeof aside === 'number' ? (
          <Text variant="caption">{aside}</Text>
        ) : (
          aside
        )}
      </Inline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  title: { fontSize: 13, flexShrink: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/src/theme/tokens';
import { Box } from './box';
import { Chip, type ChipProps } from './chip';
import { Columns } from './columns';
import { Field } from './field';

export interface ChipOption<Value> extends Pick<ChipProps, 'label' | 'tone' | 'icon' | 'disabled'> {
  value: Value;
}

export interface ChipGroupProps<Value> {
  label: string;
  showLabel?: boolean;
  options: readonly ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** One line that scrolls across the whole screen, instead of wrapping. */
  scroll?: boolean;
  /** Makes the chips equally wide and fills the row with them. It is the narrowest that one may get. */
  even?: number;
  error?: string;
  children?: ReactNode;
}

export function ChipGroup<Value>({
  label,
  showLabel = false,
  options,
  value,
  onChange,
  scroll = false,
  even,
  error,
  children,
}: ChipGroupProps<Value>): ReactElement {
  const radios = options.map(({ value: option, ...chip }) => (
    <Chip key={String(option)} {...chip} radio selected={option === value} onPress={() => onChange(option)} />
  ));
  const chips = (
    <Box role="radiogroup" aria-label={label} style={!even && [styles.chips, !scroll && styles.wrapped]}>
      {even ? <Columns minWidth={even}>{radios}</Columns> : radios}
      {children}
    </Box>
  );
  return (
    <Field label={showLabel ? label : undefined} error={error}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
          contentContainerStyle={styles.gutter}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  bleed: { flexGrow: 0, marginHorizontal: -spacing.lg },
  gutter: { paddingHorizontal: spacing.lg },
});

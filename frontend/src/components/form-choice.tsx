import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, type ChipGroupProps } from './chip-group';
import { errorText, type FormBinding } from './form-binding';

export function FormChoice<Values extends FieldValues, Value, Output = Values>({
  control,
  name,
  formatError,
  ...rest
}: FormBinding<Values, Output> & Omit<ChipGroupProps<Value>, 'value' | 'onChange' | 'error'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipGroup<Value>
      showLabel
      {...rest}
      value={field.value}
      onChange={field.onChange}
      error={errorText(fieldState.error, formatError)}
    />
  );
}

import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, type ChipGroupProps } from './chip-group';
import type { FormBinding } from './form-binding';

export function FormChoice<Values extends FieldValues, Value, Output = Values>({
  control,
  name,
  ...rest
}: FormBinding<Values, Output> & Omit<ChipGroupProps<Value>, 'value' | 'onChange' | 'error'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipGroup<Value>
      showLabel
      {...rest}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

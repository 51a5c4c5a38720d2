import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FormBinding } from './form-binding';
import { TextField, type TextFieldProps } from './text-field';

export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  onChangeText,
  ...rest
}: FormBinding<Values, Output> & Omit<TextFieldProps, 'value' | 'ref' | 'onBlur'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}

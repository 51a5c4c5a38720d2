import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';

/** What ties a control to one value of a react-hook-form form. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Turns the schema's message, such as a key or a code, into words. */
  formatError?: (message: string) => string;
}

export function errorText(
  error: FieldError | undefined,
  format?: (message: string) => string,
): string | undefined {
  return error?.message && format ? format(error.message) : error?.message;
}

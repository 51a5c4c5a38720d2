import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** What ties a control to one value of a react-hook-form form. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

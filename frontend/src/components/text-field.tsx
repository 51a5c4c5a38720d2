import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { Field } from './field';
import { InputBox, type InputBoxProps } from './input-box';

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const keypads = {
  text: {},
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, secureTextEntry: true, autoComplete: 'current-password' },
  pin: { secureTextEntry: true, inputMode: 'numeric', autoComplete: 'off' },
  url: { ...verbatim, inputMode: 'url' },
  code: { ...verbatim, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid'> {
  label: string;
  error?: string;
  hint?: string;
  kind?: keyof typeof keypads;
}

export function TextField({ label, error, hint, kind = 'text', ...input }: TextFieldProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint}>
      <InputBox aria-label={label} invalid={Boolean(error)} {...keypads[kind]} {...input} />
    </Field>
  );
}

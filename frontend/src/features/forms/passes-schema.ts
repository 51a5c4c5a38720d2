import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Checks a form as a submit does, after which each error clears as soon as its field is mended. */
export async function passesSchema<Input extends FieldValues, Output>(
  form: Pick<UseFormReturn<Input, unknown, Output>, 'handleSubmit'>,
): Promise<boolean> {
  let passed = false;
  await form.handleSubmit(() => {
    passed = true;
  })();
  return passed;
}

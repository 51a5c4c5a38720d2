import { useRef, type RefObject } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { passesSchema } from './passes-schema';

interface FormCheck {
  scrollRef: RefObject<ScrollView | null>;
  passes(): Promise<boolean>;
}

/** For a form that starts with a picker, which cannot take the focus: its error is scrolled into view instead. */
export function useFormCheck<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  topField: FieldPath<Input>,
): FormCheck {
  const scrollRef = useRef<ScrollView>(null);

  async function passes(): Promise<boolean> {
    const passed = await passesSchema(form);
    if (form.getFieldState(topField).invalid) scrollRef.current?.scrollTo({ y: 0, animated: false });
    return passed;
  }

  return { scrollRef, passes };
}

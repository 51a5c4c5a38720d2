import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useRef } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useAccount } from './use-account';

export type DraftForm<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output> & {
  /** Forgets the draft and empties the form. */
  clearDraft(): void;
};

/** A form whose every edit is kept as a draft. Mount it anew, with a React `key`, for another draft. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues = Input>(
  key: string,
  {
    schema,
    defaultValues,
  }: { schema: z.ZodType<Output, Input>; defaultValues: NoInfer<DefaultValues<Input>> },
): DraftForm<Input, Output> {
  const { drafts } = useAccount();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...drafts.get<object>(key) },
  });
  const { subscribe, reset } = form;

  const blank = useRef(defaultValues);
  const saved = useRef<string>(undefined);
  useEffect(() => {
    blank.current = defaultValues;
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          // The form edits its values in place, and also reports events that change none.
          const text = JSON.stringify(values);
          if (text !== saved.current) drafts.set(key, JSON.parse(text));
          saved.current = text;
        },
      }),
    [subscribe, drafts, key],
  );

  const clearDraft = useCallback(() => {
    reset(blank.current);
    drafts.clear(key);
  }, [reset, drafts, key]);
  return { ...form, clearDraft };
}

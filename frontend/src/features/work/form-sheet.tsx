import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { Sheet } from '@/src/components/sheet';

export interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output> & { clearDraft(): void };
  saveLabel: string;
  /** Resolves with the reason in words if it is refused. */
  onSave: (values: Output) => Promise<string | undefined>;
  onClose: () => void;
  /** Runs once the sheet has closed on a save. */
  onSaved?: (values: Output) => void;
  /** For words that must not be left behind in a draft. */
  saveOnClose?: boolean;
  /** A second, quieter action under the button. */
  secondary?: ReactNode;
  children: ReactNode;
}

/** A form in a bottom sheet. Closing it keeps the draft; a refusal shows above the button. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  onSave,
  onClose,
  onSaved,
  saveOnClose = false,
  secondary,
  children,
}: FormSheetProps<Values, Output>): ReactElement {
  const { errors } = useFormState({ control: form.control });
  // A gloved double tap must not record a line twice.
  const saving = useRef(false);

  async function submit(values: Output): Promise<void> {
    const refusal = await onSave(values);
    if (refusal) return form.setError('root', { message: refusal });
    onClose();
    form.clearDraft();
    onSaved?.(values);
  }

  function save(): void {
    if (saving.current) return;
    saving.current = true;
    void form
      .handleSubmit(submit)()
      .finally(() => (saving.current = false));
  }

  return (
    <Sheet
      open
      title={title}
      onClose={saveOnClose && !errors.root ? save : onClose}
      footer={
        <>
          {errors.root && <Notice tone="error" message={errors.root.message} />}
          <Button label={saveLabel} onPress={save} />
          {secondary}
        </>
      }
    >
      {children}
    </Sheet>
  );
}

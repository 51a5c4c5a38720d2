import type { Signature } from '@millwright/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/src/components/button';
import { Chip } from '@/src/components/chip';
import { FormTextField } from '@/src/components/form-text-field';
import { Inline } from '@/src/components/inline';
import { Notice } from '@/src/components/notice';
import { Sheet } from '@/src/components/sheet';
import { Text } from '@/src/components/text';
import { useDraftForm } from '@/src/data/use-draft-form';
import { passesSchema } from '@/src/features/forms/passes-schema';
import { requiredText } from '@/src/features/forms/typed-fields';
import { SignButton } from '@/src/features/signing/sign-button';

interface ReasonSheetProps {
  title: string;
  hint: string;
  draftKey: string;
  maxLength: number;
  /** Reasons that need no typing. */
  suggestions?: readonly string[];
  action: string;
  signed?: boolean;
  danger?: boolean;
  error?: string;
  /** Resolves to whether the reason was taken. */
  onSubmit: (reason: string, signature?: Signature) => boolean | Promise<boolean>;
  onClose: () => void;
}

/** Asks why, and keeps what is typed until the reason has been taken. Mount it to open it. */
export function ReasonSheet(props: ReasonSheetProps): ReactElement {
  const { title, hint, draftKey, maxLength, suggestions = [], action, error, onSubmit, onClose } = props;
  const { t } = useTranslation('histories');
  const schema = useMemo(
    () => z.object({ reason: requiredText(() => t('reason.missing'), maxLength) }),
    [t, maxLength],
  );
  const form = useDraftForm(draftKey, { schema, defaultValues: { reason: '' } });

  const finish = async (signature?: Signature): Promise<void> => {
    if (!(await onSubmit(form.getValues('reason').trim(), signature))) return;
    form.clearDraft();
    onClose();
  };

  const button = props.signed ? (
    <SignButton
      label={action}
      variant={props.danger ? 'danger' : 'primary'}
      validate={() => passesSchema(form)}
      onSigned={finish}
    />
  ) : (
    <Button
      label={action}
      busy={form.formState.isSubmitting}
      onPress={() => void form.handleSubmit(() => finish())()}
    />
  );

  return (
    <Sheet open onClose={onClose} title={title} footer={button}>
      <Text tone="neutral">{hint}</Text>
      <FormTextField control={form.control} name="reason" label={t('reason.label')} multiline />
      {suggestions.length > 0 && (
        <Inline>
          {suggestions.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true, shouldDirty: true })}
            />
          ))}
        </Inline>
      )}
      {error ? <Notice tone="error" message={error} /> : null}
    </Sheet>
  );
}

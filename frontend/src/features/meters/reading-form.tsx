import {
  type Decimal,
  type Intent,
  isLargeJump,
  type Meter,
  type Signature,
  subtract,
  toInstant,
} from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '@/src/components/card';
import { Chip } from '@/src/components/chip';
import { ConfirmSheet } from '@/src/components/confirm-sheet';
import { Field } from '@/src/components/field';
import { FormTextField } from '@/src/components/form-text-field';
import { Inline } from '@/src/components/inline';
import { Section } from '@/src/components/section';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useSubmit } from '@/src/data/use-submit';
import { DateTimeInput } from '@/src/device/date-time-input';
import { uuid } from '@/src/device/uuid';
import { requiredText, typedReading } from '@/src/features/forms/typed-fields';
import { passesSchema } from '@/src/features/forms/passes-schema';
import { SignButton } from '@/src/features/signing/sign-button';
import { i18n } from '@/src/i18n';
import { hasBeenRead } from './has-been-read';

const schema = z.object({
  value: typedReading,
  /** Null until it is changed, and then the reading is dated when it is signed. */
  readAt: requiredText(() => i18n.t('meters:form.readAtRequired')).nullable(),
  reset: z.boolean(),
});

const refusalsOfDate = ['reading_in_future', 'reset_backdated'];

interface Question {
  value: Decimal;
  answer: (right: boolean) => void;
}

export function ReadingForm({
  meter,
  onSaved,
}: {
  meter: Meter;
  onSaved: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation('meters');
  const { timeZone } = useMe().site;
  const format = useFormat();
  const { submit, check, error, refusal, clearError } = useSubmit();
  const form = useDraftForm(`reading:${meter.id}`, {
    schema,
    defaultValues: { value: '', readAt: null, reset: false },
  });
  const { control } = form;
  const readAt = useController({ control, name: 'readAt' });
  const reset = useController({ control, name: 'reset' }).field;
  const [openedAt] = useState(() => toInstant(Date.now()));
  const [question, setQuestion] = useState<Question>();
  const dateRefused = refusalsOfDate.includes(refusal?.code ?? '');

  function reading(id: string, signature?: Signature): Intent {
    const values = schema.parse(form.getValues());
    const payload = {
      id,
      meterId: meter.id,
      ...values,
      readAt: values.readAt ?? toInstant(Date.now()),
      signature,
    };
    return { entity: 'meterReading', op: 'create', payload };
  }

  async function validate(): Promise<boolean> {
    if (!(await passesSchema(form)) || !(await check(reading(uuid())))) return false;
    const { value } = schema.parse(form.getValues());
    if (reset.value || !isLargeJump(meter, value)) return true;
    const right = await new Promise<boolean>((answer) => setQuestion({ value, answer }));
    setQuestion(undefined);
    return right;
  }

  async function save(signature: Signature): Promise<void> {
    const id = uuid();
    if (!(await submit(reading(id, signature)))) return;
    form.clearDraft();
    onSaved(id);
  }

  return (
    <>
      <Section title={t('form.title')}>
        <Card>
          <FormTextField
            control={control}
            name="value"
            kind="decimal"
            label={meter.unit ? t('form.valueIn', { unit: meter.unit }) : t('form.value')}
            error={dateRefused ? undefined : error}
            onChangeText={clearError}
          />
          {hasBeenRead(meter) && (
            <Field hint={reset.value ? t('form.resetHint') : undefined}>
              <Inline>
                <Chip
                  icon={reset.value ? 'checkbox' : 'square-outline'}
                  label={t('form.reset')}
                  selected={reset.value}
                  onPress={() => {
                    reset.onChange(!reset.value);
                    clearError();
                  }}
                />
              </Inline>
            </Field>
          )}
          <DateTimeInput
            mode="datetime"
            label={t('form.readAt')}
            timeZone={timeZone}
            value={(readAt.field.value ?? openedAt) || undefined}
            onChange={(instant) => {
              readAt.field.onChange(instant ?? '');
              clearError();
            }}
            error={readAt.fieldState.error?.message ?? (dateRefused ? error : undefined)}
          />
        </Card>
      </Section>
      <SignButton
        label={t('form.submit')}
        reason={t('form.reason', { meter: meter.name })}
        validate={validate}
        onSigned={save}
      />
      {question && (
        <ConfirmSheet
          open
          title={t('jump.title', { value: format.quantity(question.value, meter.unit) })}
          message={t('jump.message', {
            rise: format.quantity(subtract(question.value, meter.lastValue), meter.unit),
          })}
          confirmLabel={t('jump.confirm')}
          cancelLabel={t('jump.cancel')}
          onConfirm={() => question.answer(true)}
          onClose={() => question.answer(false)}
        />
      )}
    </>
  );
}

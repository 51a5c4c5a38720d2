import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/src/components/button';
import { FormTextField } from '@/src/components/form-text-field';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { savePin } from '@/src/device/signing-pin';
import { useSingleRun } from '@/src/hooks/use-single-run';
import { PIN_LENGTH, PIN_PATTERN } from './pin-rule';

interface NewPinFormProps {
  account: string;
  /** Whether saving the PIN also signs something. */
  signs: boolean;
  onSaved(): void;
}

export function NewPinForm({ account, signs, onSaved }: NewPinFormProps): ReactElement {
  const { t } = useTranslation('signing');
  const { run, busy, error } = useSingleRun();
  const schema = z
    .object({ pin: z.string().regex(PIN_PATTERN, t('pin.rule', PIN_LENGTH)), repeated: z.string() })
    .refine(({ pin, repeated }) => pin === repeated, { path: ['repeated'], message: t('pin.mismatch') });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { pin: '', repeated: '' },
  });

  const save = handleSubmit(async ({ pin }) => {
    await savePin(account, pin);
    onSaved();
  });

  return (
    <>
      <Text tone="neutral">{t('setUp.pin')}</Text>
      <FormTextField
        control={control}
        name="pin"
        kind="pin"
        label={t('pin.label')}
        hint={t('pin.rule', PIN_LENGTH)}
        onSubmitEditing={() => setFocus('repeated')}
      />
      <FormTextField
        control={control}
        name="repeated"
        kind="pin"
        label={t('pin.repeat')}
        onSubmitEditing={() => run(save)}
      />
      {error ? <Notice tone="error" message={error} /> : null}
      <Button
        label={t(signs ? 'pin.saveAndSign' : 'pin.save')}
        icon="keypad"
        busy={busy}
        onPress={() => run(save)}
      />
    </>
  );
}

import { type Intent, type Signature, type Sop, usualPriority } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSection } from '@/src/components/form-section';
import { FormTextField } from '@/src/components/form-text-field';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { showToast } from '@/src/components/toast';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useSubmit } from '@/src/data/use-submit';
import { uuid } from '@/src/device/uuid';
import { AssetField } from '@/src/features/assets/asset-field';
import { requiredText } from '@/src/features/forms/typed-fields';
import { useFormCheck } from '@/src/features/forms/use-form-check';
import { SignButton } from '@/src/features/signing/sign-button';
import { i18n } from '@/src/i18n';
import { PlanFields, planSchema } from './plan-fields';
import { SopField } from './sop-field';

const emptyAsAbsent = z.string().transform((text) => text || undefined);

const schema = planSchema.extend({
  assetId: requiredText(() => i18n.t('assets:picker.required')),
  sopId: emptyAsAbsent,
  description: requiredText(() => i18n.t('planning:create.descriptionRequired')),
  dueAt: emptyAsAbsent.pipe(planSchema.shape.dueAt.optional()),
});

export function NewJobScreen({ assetId = '' }: { assetId?: string }): ReactElement {
  const { t } = useTranslation('planning');
  const { submit, check, error } = useSubmit();
  const form = useDraftForm(`newJob:${assetId}`, {
    schema,
    defaultValues: {
      assetId,
      sopId: '',
      description: '',
      assigneeIds: [],
      priority: usualPriority,
      dueAt: '',
    },
  });
  const { control } = form;
  const { scrollRef, passes } = useFormCheck(form, 'assetId');
  const asset = useController({ control, name: 'assetId' });
  const sop = useController({ control, name: 'sopId' }).field;

  function chooseSop(chosen?: Sop): void {
    sop.onChange(chosen?.id ?? '');
    if (chosen && !form.getValues('description'))
      form.setValue('description', chosen.title, { shouldValidate: true });
  }

  function creation(id: string, signature?: Signature): Intent {
    return {
      entity: 'workOrder',
      op: 'create',
      payload: { id, ...schema.parse(form.getValues()), signature },
    };
  }

  async function save(signature: Signature): Promise<void> {
    const id = uuid();
    if (!(await submit(creation(id, signature)))) return;
    form.clearDraft();
    showToast({ message: t('create.saved') });
    router.replace(`/job/${id}`);
  }

  return (
    <Screen
      title={t('create.title')}
      scrollRef={scrollRef}
      footer={
        <>
          {error ? <Notice tone="error" message={error} /> : null}
          <SignButton
            label={t('create.submit')}
            validate={async () => (await passes()) && check(creation(uuid()))}
            onSigned={save}
          />
        </>
      }
    >
      <FormSection step={1} title={t('create.equipment')}>
        <AssetField
          value={asset.field.value}
          onChange={asset.field.onChange}
          error={asset.fieldState.error?.message}
        />
      </FormSection>
      <FormSection step={2} title={t('create.work')}>
        <SopField value={sop.value} onChange={chooseSop} />
        <FormTextField control={control} name="description" multiline label={t('create.description')} />
      </FormSection>
      <FormSection step={3} title={t('create.plan')}>
        <FormProvider {...form}>
          <PlanFields dueOptional />
        </FormProvider>
      </FormSection>
    </Screen>
  );
}

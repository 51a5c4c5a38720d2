import { type Intent, limits, type Signature } from '@millwright/domain';
import { fields } from '@millwright/domain/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSection } from '@/src/components/form-section';
import { FormTextField } from '@/src/components/form-text-field';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { WarningBanner } from '@/src/components/warning-banner';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useRecord } from '@/src/data/use-records';
import { useSubmit } from '@/src/data/use-submit';
import { uuid } from '@/src/device/uuid';
import { AssetField } from '@/src/features/assets/asset-field';
import { AddAttachments } from '@/src/features/attachments/add-attachments';
import { AttachmentList } from '@/src/features/attachments/attachment-list';
import { useIsPreparingFiles } from '@/src/features/attachments/preparing-files';
import { useFileStore } from '@/src/features/attachments/use-file-store';
import { PriorityChoice } from '@/src/features/forms/priority-choice';
import { requiredText } from '@/src/features/forms/typed-fields';
import { useFormCheck } from '@/src/features/forms/use-form-check';
import { SignButton } from '@/src/features/signing/sign-button';
import { i18n } from '@/src/i18n';

const schema = z.object({
  assetId: requiredText(() => i18n.t('assets:picker.required')),
  description: requiredText(() => i18n.t('requests:form.descriptionRequired')),
  priority: fields.priority,
  photoKeys: z.array(z.string()),
});

export interface RequestPrefill {
  assetId?: string;
  description?: string;
  inspectionId?: string;
}

export function RequestFormScreen({
  assetId = '',
  description = '',
  inspectionId,
}: RequestPrefill): ReactElement {
  const { t } = useTranslation('requests');
  const files = useFileStore();
  const { submit, check, error } = useSubmit();
  const preparingFiles = useIsPreparingFiles();
  const draftKey = `request:${inspectionId ?? assetId}`;
  const form = useDraftForm(draftKey, {
    schema,
    defaultValues: { assetId, description, priority: 3, photoKeys: [] },
  });
  const { control } = form;
  const { scrollRef, passes } = useFormCheck(form, 'assetId');
  const chosen = useController({ control, name: 'assetId' });
  const photos = useController({ control, name: 'photoKeys' }).field;
  const asset = useRecord('asset', chosen.field.value || undefined);

  function request(id: string, signature?: Signature): Intent {
    const values = schema.parse(form.getValues());
    return { entity: 'workRequest', op: 'create', payload: { id, ...values, inspectionId, signature } };
  }

  async function save(signature: Signature): Promise<void> {
    const id = uuid();
    if (!(await submit(request(id, signature)))) return;
    form.clearDraft();
    router.replace(`/request/${id}`);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('form.subtitle')}
      pinned={<WarningBanner warnings={asset?.warnings ?? []} />}
      scrollRef={scrollRef}
      footer={
        <>
          {error ? <Notice tone="error" message={error} /> : null}
          <SignButton
            label={t('form.submit')}
            reason={t('form.reason')}
            validate={async () => (await passes()) && check(request(uuid()))}
            disabled={preparingFiles}
            onSigned={save}
          />
        </>
      }
    >
      <FormSection step={1} title={t('form.equipment')}>
        <AssetField
          value={chosen.field.value}
          onChange={chosen.field.onChange}
          error={chosen.fieldState.error?.message}
        />
      </FormSection>
      <FormSection step={2} title={t('form.fault')}>
        <FormTextField
          control={control}
          name="description"
          multiline
          label={t('form.description')}
          hint={t('form.descriptionHint')}
        />
        <PriorityChoice control={control} name="priority" />
      </FormSection>
      <FormSection
        step={3}
        title={t('form.photos')}
        aside={t('form.photoCount', { count: photos.value.length, max: limits.requestPhotos })}
      >
        <AttachmentList
          files={photos.value.map((storageKey) => ({ storageKey }))}
          onRemove={({ storageKey }) => {
            photos.onChange(photos.value.filter((key) => key !== storageKey));
            void files.remove(storageKey);
          }}
        />
        <AddAttachments
          photosOnly
          target={draftKey}
          remaining={limits.requestPhotos - photos.value.length}
          onAdd={(added) => photos.onChange([...photos.value, ...added.map(({ storageKey }) => storageKey)])}
        />
      </FormSection>
    </Screen>
  );
}

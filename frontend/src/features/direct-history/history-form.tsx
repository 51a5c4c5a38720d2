import type { Signature } from '@millwright/domain';
import { router } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { z } from 'zod';
import { FormSection } from '@/src/components/form-section';
import { FormTextField } from '@/src/components/form-text-field';
import { Notice } from '@/src/components/notice';
import { Screen, type ScreenProps } from '@/src/components/screen';
import { hideToast } from '@/src/components/toast';
import { WarningBanner } from '@/src/components/warning-banner';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useRecord } from '@/src/data/use-records';
import { useSubmit } from '@/src/data/use-submit';
import { AssetField } from '@/src/features/assets/asset-field';
import { useIsPreparingFiles } from '@/src/features/attachments/preparing-files';
import { passesSchema } from '@/src/features/forms/passes-schema';
import { optionalText, requiredText, typedDowntime } from '@/src/features/forms/typed-fields';
import { SignButton } from '@/src/features/signing/sign-button';
import { DowntimeField } from '@/src/features/work/downtime-field';
import { PartsSection } from '@/src/features/work/parts-section';
import { TasksSection } from '@/src/features/work/tasks-section';
import { TimeSection } from '@/src/features/work/time-section';
import type { WorkEditor } from '@/src/features/work/work-editor';
import { FilesSection } from '@/src/features/work/work-files';
import { i18n } from '@/src/i18n';
import type { DirectLines } from './draft-lines';
import { wordsKey, type Words } from './history-draft';

const schema = z.object({
  assetId: requiredText(() => i18n.t('directHistory:assetRequired')),
  description: requiredText(() => i18n.t('directHistory:descriptionRequired')),
  cause: optionalText(),
  actionTaken: optionalText(),
  downtimeMinutes: z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(typedDowntime),
});

interface HistoryFormProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'action'> {
  editor: WorkEditor;
  prefill: Words;
  saveLabel: string;
  suggestedPartIds?: readonly string[];
  /** Late work belongs to the asset of the work that it adds to. */
  assetFixed?: boolean;
  /** The lines that are not on record yet. */
  lines?: () => DirectLines;
  /** One of the notices above the form must be dealt with first. */
  blocked?: boolean;
  onSaved?: () => void;
  children?: ReactNode;
}

export function HistoryForm(props: HistoryFormProps): ReactElement {
  const {
    editor,
    prefill,
    saveLabel,
    suggestedPartIds,
    assetFixed,
    lines,
    blocked,
    onSaved,
    children,
    ...bar
  } = props;
  const { t } = useTranslation(['directHistory', 'work']);
  const { submit, error } = useSubmit();
  const preparingFiles = useIsPreparingFiles();
  const scrollRef = useRef<ScrollView>(null);
  const form = useDraftForm(wordsKey(editor.id), { schema, defaultValues: prefill });
  const { control } = form;
  const assetId = useController({ control, name: 'assetId' });
  const downtime = useController({ control, name: 'downtimeMinutes' });
  const asset = useRecord('asset', assetId.field.value);
  const needsDowntime = asset?.status === 'down';

  async function validate(): Promise<boolean> {
    let valid = await passesSchema(form);
    if (needsDowntime && form.getValues('downtimeMinutes').trim() === '') {
      form.setError('downtimeMinutes', { message: t('work:downtime.required') });
      valid = false;
    }
    const faultAtTop =
      blocked ||
      (['assetId', 'description', 'cause', 'actionTaken'] as const).some(
        (name) => form.getFieldState(name).invalid,
      );
    if (faultAtTop) scrollRef.current?.scrollTo({ y: 0 });
    else if (!valid) scrollRef.current?.scrollToEnd();
    return valid && !blocked;
  }

  async function save(signature: Signature): Promise<void> {
    const payload = {
      id: editor.id,
      type: 'direct',
      ...schema.parse(form.getValues()),
      ...lines?.(),
      signature,
    } as const;
    if (!(await submit({ entity: 'workHistory', op: 'create', payload }))) return;
    hideToast();
    router.replace(`/history/${editor.id}`);
    form.clearDraft();
    onSaved?.();
  }

  return (
    <Screen
      {...bar}
      scrollRef={scrollRef}
      pinned={<WarningBanner warnings={asset?.warnings ?? []} />}
      footer={
        <>
          {error ? <Notice tone="error" message={error} /> : null}
          <SignButton label={saveLabel} validate={validate} disabled={preparingFiles} onSigned={save} />
        </>
      }
    >
      {children}
      <FormSection step={1} title={t('work')}>
        {!assetFixed && (
          <AssetField
            value={assetId.field.value}
            onChange={assetId.field.onChange}
            error={assetId.fieldState.error?.message}
          />
        )}
        <FormTextField control={control} name="description" label={t('description')} multiline />
        <FormTextField control={control} name="cause" label={t('cause')} />
        <FormTextField control={control} name="actionTaken" label={t('action')} />
      </FormSection>
      <TasksSection step={2} editor={editor} />
      <PartsSection step={3} editor={editor} assetId={asset?.id} suggestedIds={suggestedPartIds} />
      <TimeSection step={4} editor={editor} />
      <FilesSection step={5} editor={editor} />
      <FormSection step={6} title={t('work:downtime.title')}>
        <DowntimeField
          workId={editor.id}
          editor={editor}
          value={downtime.field.value}
          onChange={downtime.field.onChange}
          error={downtime.fieldState.error?.message}
        />
      </FormSection>
    </Screen>
  );
}

import { type Asset, assetLabel, type Intent, type Signature, type Sop } from '@millwright/domain';
import { router } from 'expo-router';
import { Fragment, useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/src/components/divider';
import { FormChoice } from '@/src/components/form-choice';
import { FormSection } from '@/src/components/form-section';
import { FormTextField } from '@/src/components/form-text-field';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useSubmit } from '@/src/data/use-submit';
import { uuid } from '@/src/device/uuid';
import { passesSchema } from '@/src/features/forms/passes-schema';
import { SignButton } from '@/src/features/signing/sign-button';
import { blankChecklist, checklistKey, checklistSchema } from './checklist';

export function ChecklistForm({ asset, sop }: { asset: Asset; sop: Sop }): ReactElement {
  const { t } = useTranslation('inspections');
  const { submit, check, error } = useSubmit();
  const schema = useMemo(() => checklistSchema(sop), [sop]);
  const form = useDraftForm(checklistKey(asset.id, sop), { schema, defaultValues: blankChecklist(sop) });
  const { control, formState } = form;
  const checks = useWatch({ control, name: 'checks' });
  const answered = checks.filter(({ result }) => result).length;
  const unanswered = sop.steps.filter(({ mandatory }, index) => mandatory && !checks[index]?.result).length;

  function inspection(id: string, signature?: Signature): Intent {
    const answers = schema
      .parse(form.getValues())
      .checks.flatMap(({ result, note }, stepIndex) =>
        result ? [{ stepIndex, result, note, text: sop.steps[stepIndex]?.text }] : [],
      );
    return {
      entity: 'inspection',
      op: 'create',
      payload: { id, assetId: asset.id, sopId: sop.id, answers, signature },
    };
  }

  async function save(signature: Signature): Promise<void> {
    const id = uuid();
    if (!(await submit(inspection(id, signature)))) return;
    form.clearDraft();
    router.replace(`/inspection/${id}`);
  }

  const options = [
    { value: 'pass', label: t('result.pass'), icon: 'checkmark', tone: 'green' },
    { value: 'fail', label: t('result.fail'), icon: 'close', tone: 'red' },
  ] as const;
  // A long checklist may have its unanswered checks far above the button.
  const gaps =
    unanswered > 0 ? t('form.unanswered', { count: unanswered }) : answered === 0 && t('form.noneAnswered');
  const problem = (formState.errors.checks && gaps) || error;

  return (
    <>
      <FormSection
        step={2}
        title={t('record.checks')}
        aside={t('form.answered', { answered, total: sop.steps.length })}
      >
        {sop.steps.map(({ text, mandatory }, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Text variant="strong">{mandatory ? text : t('form.optional', { text })}</Text>
            <FormChoice
              control={control}
              name={`checks.${index}.result`}
              label={text}
              showLabel={false}
              options={options}
              even={60}
            />
            {checks[index]?.result ? (
              <FormTextField
                control={control}
                name={`checks.${index}.note`}
                label={t('form.note')}
                aria-label={t('form.noteOn', { text })}
              />
            ) : null}
          </Fragment>
        ))}
      </FormSection>
      {problem ? <Notice tone="error" message={problem} /> : null}
      <SignButton
        label={t('form.submit')}
        reason={t('form.reason', { asset: assetLabel(asset) })}
        validate={async () => (await passesSchema(form)) && check(inspection(uuid()))}
        onSigned={save}
      />
    </>
  );
}

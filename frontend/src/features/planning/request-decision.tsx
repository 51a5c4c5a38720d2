import type { Intent, Signature, WorkRequest } from '@millwright/domain';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/card';
import { Notice } from '@/src/components/notice';
import { Section } from '@/src/components/section';
import { showToast } from '@/src/components/toast';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useSubmit } from '@/src/data/use-submit';
import { passesSchema } from '@/src/features/forms/passes-schema';
import { SignButton } from '@/src/features/signing/sign-button';
import { AssigneeChoice } from './assignee-choice';
import { planSchema } from './plan-fields';
import { ReasonAction } from './reason-action';

const schema = planSchema.pick({ assigneeIds: true });

export function RequestDecision({ request: { id } }: { request: WorkRequest }): ReactElement {
  const { t } = useTranslation('planning');
  const { submit, check, error } = useSubmit();
  const form = useDraftForm(`acceptRequest:${id}`, { schema, defaultValues: { assigneeIds: [] } });

  function acceptance(signature?: Signature): Intent {
    return {
      entity: 'workRequest',
      op: 'update',
      payload: { id, status: 'accepted', ...form.getValues(), signature },
    };
  }

  async function accept(signature: Signature): Promise<void> {
    if (!(await submit(acceptance(signature)))) return;
    form.clearDraft();
    showToast({ message: t('request.accepted') });
  }

  return (
    <Section title={t('request.title')}>
      <Card>
        <FormProvider {...form}>
          <AssigneeChoice />
        </FormProvider>
      </Card>
      {error ? <Notice tone="error" message={error} /> : null}
      <SignButton
        label={t('request.accept')}
        validate={async () => (await passesSchema(form)) && check(acceptance())}
        onSigned={accept}
      />
      <ReasonAction
        label={t('request.decline')}
        title={t('request.declineTitle')}
        hint={t('request.declineHint')}
        action={t('request.signDecline')}
        savedMessage={t('request.declined')}
        draftKey={`declineRequest:${id}`}
        intentOf={(declineReason, signature) => ({
          entity: 'workRequest',
          op: 'update',
          payload: { id, status: 'declined', declineReason, signature },
        })}
      />
    </Section>
  );
}

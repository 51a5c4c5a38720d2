import {
  assetLabel,
  type Intent,
  isOutstanding,
  type Signature,
  siteDay,
  type WorkOrder,
} from '@millwright/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSection } from '@/src/components/form-section';
import { HeroCard } from '@/src/components/hero-card';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { showToast } from '@/src/components/toast';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useMe } from '@/src/data/use-me';
import { useSubmit } from '@/src/data/use-submit';
import { JobGate, type StepProps } from '@/src/features/completion/job-gate';
import { passesSchema } from '@/src/features/forms/passes-schema';
import { jobNumber, jobPill } from '@/src/features/jobs/job-look';
import { SignButton } from '@/src/features/signing/sign-button';
import { AttentionNotice } from '@/src/features/sync/attention-notice';
import { goBack } from '@/src/hooks/go-back';
import { PlanFields, planSchema } from './plan-fields';
import { ReasonAction } from './reason-action';

export function PlanJobScreen(): ReactElement {
  return <JobGate step={PlanJob} />;
}

function PlanJob({ job, asset }: StepProps): ReactElement {
  const { t } = useTranslation('planning');
  // A draft belongs to the plan it began from, so that an old one cannot undo a colleague's change.
  const draftKey = ['plan', job.id, job.priority, job.dueAt, ...job.assigneeIds].join(':');
  return (
    <Screen title={t('plan.title')} subtitle={jobNumber(job)}>
      <AttentionNotice recordId={job.id} />
      <HeroCard
        title={job.description}
        pill={jobPill(job)}
        subtitle={assetLabel(asset)}
        link={{ label: t('plan.open'), onPress: () => router.dismissTo(`/job/${job.id}`) }}
      />
      {isOutstanding(job) ? (
        <>
          <PlanForm key={draftKey} draftKey={draftKey} job={job} />
          <ReasonAction
            label={t('cancel.open')}
            title={t('cancel.title')}
            hint={t('cancel.hint')}
            action={t('cancel.submit')}
            savedMessage={t('cancel.saved')}
            draftKey={`cancelJob:${job.id}`}
            intentOf={(cancelReason, signature) => ({
              entity: 'workOrder',
              op: 'update',
              payload: { id: job.id, status: 'cancelled', cancelReason, signature },
            })}
          />
        </>
      ) : (
        <Notice tone="info" title={job.cancelReason} message={t('plan.closed')} />
      )}
    </Screen>
  );
}

function PlanForm({ job, draftKey }: { job: WorkOrder; draftKey: string }): ReactElement {
  const { t } = useTranslation('planning');
  const { site } = useMe();
  const { submit, check, error } = useSubmit();
  const dueDay = siteDay(job.dueAt, site.timeZone);
  const form = useDraftForm(draftKey, {
    schema: planSchema,
    defaultValues: { assigneeIds: job.assigneeIds, priority: job.priority, dueAt: dueDay },
  });
  const { assigneeIds, priority, dueAt } = useWatch({ control: form.control });
  const [tried, setTried] = useState(false);

  // Only what was edited is sent, so an untouched due date keeps its time of day.
  const edits = {
    ...(assigneeIds?.join() !== job.assigneeIds.join() && { assigneeIds }),
    ...(priority !== job.priority && { priority }),
    ...(dueAt !== dueDay && { dueAt }),
  };
  const edited = Object.keys(edits).length > 0;
  const problem = tried && !edited ? t('plan.unchanged') : error;

  function update(signature?: Signature): Intent {
    return { entity: 'workOrder', op: 'update', payload: { id: job.id, ...edits, signature } };
  }

  async function validate(): Promise<boolean> {
    setTried(!edited);
    return edited && (await passesSchema(form)) && check(update());
  }

  async function save(signature: Signature): Promise<void> {
    if (!(await submit(update(signature)))) return;
    form.clearDraft();
    showToast({ message: t('plan.saved') });
    goBack();
  }

  return (
    <FormProvider {...form}>
      <FormSection title={t('create.plan')}>
        <PlanFields />
      </FormSection>
      {problem ? <Notice tone="error" message={problem} /> : null}
      <SignButton label={t('plan.submit')} validate={validate} onSigned={save} />
    </FormProvider>
  );
}

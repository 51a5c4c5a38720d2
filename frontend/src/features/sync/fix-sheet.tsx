import { zodResolver } from '@hookform/resolvers/zod';
import type { Intent, Signature } from '@millwright/domain';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/src/components/button';
import { Chip } from '@/src/components/chip';
import { FormTextField } from '@/src/components/form-text-field';
import { Notice } from '@/src/components/notice';
import { Sheet } from '@/src/components/sheet';
import { Text } from '@/src/components/text';
import { describeProblem } from '@/src/data/describe-problem';
import { useEngine } from '@/src/data/use-engine';
import { passesSchema } from '@/src/features/forms/passes-schema';
import { SignButton } from '@/src/features/signing/sign-button';
import type { PendingChange } from '@/src/sync/pending-change';
import type { FixPlan } from './fix-plan';

interface FixSheetProps {
  change: PendingChange;
  title: string;
  plan: FixPlan;
  onClose(): void;
}

export function FixSheet({ change, title, plan, onClose }: FixSheetProps): ReactElement {
  const { t } = useTranslation('sync');
  const engine = useEngine();
  const schema = z.object(Object.fromEntries(plan.fields.map((field) => [field.name, field.schema])));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(plan.fields.map(({ name, initial }) => [name, initial])),
  });
  const [option, setOption] = useState('reset' in change.payload && change.payload.reset === true);
  const [problem, setProblem] = useState(change.lastError);

  function edited(signature?: Signature): Intent {
    const edits = plan.edit({ values: schema.parse(form.getValues()), option });
    return { ...change, payload: { ...change.payload, ...edits, signature } } as Intent;
  }

  async function passes(): Promise<boolean> {
    if (!(await passesSchema(form))) return false;
    const refusal = await engine.check(edited());
    if (refusal) setProblem(refusal);
    return !refusal;
  }

  async function send(signature?: Signature): Promise<void> {
    if (!(await passesSchema(form))) return;
    const verdict = await engine.amend(change.id, edited(signature));
    if (verdict.ok) onClose();
    else setProblem(verdict.refusal);
  }

  const footer =
    'signature' in change.payload ? (
      <SignButton label={t('fixing.signAndSend')} reason={title} validate={passes} onSigned={send} />
    ) : (
      <Button label={t('fixing.send')} onPress={() => void send()} />
    );

  return (
    <Sheet open onClose={onClose} title={t('fixing.title')} footer={footer}>
      <Text variant="strong">{title}</Text>
      {problem && <Notice tone="error" message={describeProblem(problem)} />}
      {plan.fields.map(({ name, label, hint, kind }) => (
        <FormTextField
          key={name}
          {...{ name, label, hint, kind }}
          control={form.control}
          multiline={kind === 'text'}
        />
      ))}
      {plan.option && <Chip label={plan.option} selected={option} onPress={() => setOption(!option)} />}
    </Sheet>
  );
}

import { fields } from '@millwright/domain/schemas';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useMe } from '@/src/data/use-me';
import { DateTimeInput } from '@/src/device/date-time-input';
import { PriorityChoice } from '@/src/features/forms/priority-choice';
import { i18n } from '@/src/i18n';
import { AssigneeChoice } from './assignee-choice';

export const planSchema = z.object({
  assigneeIds: z.array(fields.id),
  priority: fields.priority,
  dueAt: z.string().refine((day) => fields.dayOrInstant.safeParse(day).success, {
    error: () => i18n.t('planning:fields.dueInvalid'),
  }),
});

type PlanValues = z.infer<typeof planSchema>;

/** Edits the assignees, priority and due date of the form around it. */
export function PlanFields({ dueOptional }: { dueOptional?: boolean }): ReactElement {
  const { t } = useTranslation('planning');
  const { site } = useMe();
  const { control } = useFormContext<PlanValues>();
  const due = useController({ control, name: 'dueAt' });
  return (
    <>
      <AssigneeChoice />
      <PriorityChoice control={control} name="priority" />
      <DateTimeInput
        mode="date"
        label={t('fields.due')}
        hint={dueOptional ? t('fields.dueHint') : undefined}
        clearable={dueOptional}
        timeZone={site.timeZone}
        value={due.field.value || undefined}
        onChange={(day) => due.field.onChange(day ?? '')}
        error={due.fieldState.error?.message}
      />
    </>
  );
}

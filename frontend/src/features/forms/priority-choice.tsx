import type { Priority } from '@millwright/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormBinding } from '@/src/components/form-binding';
import { FormChoice } from '@/src/components/form-choice';
import { i18n } from '@/src/i18n';

const priorities = [1, 2, 3, 4] as const satisfies Priority[];

export const priorityLabel = (priority: Priority): string => i18n.t(`work:form.priorities.p${priority}`);

export function PriorityChoice<Values extends FieldValues, Output = Values>(
  binding: FormBinding<Values, Output>,
): ReactElement {
  const { t } = useTranslation('work');
  const options = priorities.map((value) => ({ value, label: priorityLabel(value) }));
  return <FormChoice {...binding} label={t('form.priority')} options={options} even={120} />;
}

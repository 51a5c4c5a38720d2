import { can, compareText } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/src/components/chip';
import { Field } from '@/src/components/field';
import { Inline } from '@/src/components/inline';
import { useAll } from '@/src/data/use-records';

/** Edits `assigneeIds` of the form around it. */
export function AssigneeChoice(): ReactElement {
  const { t } = useTranslation('planning');
  const { field, fieldState } = useController<{ assigneeIds: string[] }, 'assigneeIds'>({
    name: 'assigneeIds',
  });
  const chosen = field.value;
  // Someone who has left stays listed while assigned, so that they can be taken off.
  const people = useAll('user')
    .filter(({ id, active, role }) => chosen.includes(id) || (active && can(role, 'maintain')))
    .sort((a, b) => compareText(a.name, b.name));
  const toggle = (id: string): void =>
    field.onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);

  return (
    <Field label={t('fields.assignees')} hint={t('fields.assigneesHint')} error={fieldState.error?.message}>
      <Inline>
        {people.map(({ id, name }) => (
          <Chip key={id} label={name} selected={chosen.includes(id)} onPress={() => toggle(id)} />
        ))}
      </Inline>
    </Field>
  );
}

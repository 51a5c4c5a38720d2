import { can, type User } from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { PickerSheet } from '@/src/components/picker-sheet';
import { SelectField } from '@/src/components/select-field';
import { useAll } from '@/src/data/use-records';

interface EngineerFieldProps {
  value: string | undefined;
  onChange: (userId: string | undefined) => void;
}

const nameOf = ({ name }: User): string => name;

export function EngineerField({ value, onChange }: EngineerFieldProps): ReactElement {
  const { t } = useTranslation(['histories', 'common']);
  const [open, setOpen] = useState(false);
  const people = useAll('user')
    .filter(({ role }) => can(role, 'maintain'))
    .sort((a, b) => a.name.localeCompare(b.name));
  const chosen = people.find(({ id }) => id === value);
  const clear = t('filter.remove', { name: chosen?.name ?? '' });
  return (
    <>
      <SelectField
        label={t('filter.engineer')}
        value={chosen?.name}
        placeholder={t('filter.anyone')}
        onPress={() => setOpen(true)}
        trailing={
          chosen && <IconButton plain icon="close" label={clear} onPress={() => onChange(undefined)} />
        }
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('filter.engineer')}
        items={people}
        keyOf={({ id }) => id}
        describe={({ name, role }) => ({ title: name, subtitle: t(`common:role.${role}`), icon: 'person' })}
        searchText={nameOf}
        selectedKey={value}
        onPick={({ id }) => {
          onChange(id);
          setOpen(false);
        }}
      />
    </>
  );
}

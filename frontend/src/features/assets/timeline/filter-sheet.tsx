import { can, compareText, type TimelineFilter } from '@millwright/domain';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ChipGroup } from '@/src/components/chip-group';
import { IconButton } from '@/src/components/icon-button';
import { PickerSheet } from '@/src/components/picker-sheet';
import { SelectField } from '@/src/components/select-field';
import { Sheet } from '@/src/components/sheet';
import { useMe } from '@/src/data/use-me';
import { useAll } from '@/src/data/use-records';
import { DateTimeInput } from '@/src/device/date-time-input';

const kinds = ['job', 'direct', 'inspection', 'request', 'reading'] as const;

interface FilterSheetProps {
  filter: TimelineFilter;
  /** Given only the conditions that change. */
  onChange: (conditions: TimelineFilter) => void;
  onClose: () => void;
  scopeChoice: ReactNode;
}

export function FilterSheet({ filter, onChange, onClose, scopeChoice }: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { timeZone } = useMe().site;
  const users = useAll('user');
  const engineers = useMemo(
    () => users.filter(({ role }) => can(role, 'maintain')).sort((a, b) => compareText(a.name, b.name)),
    [users],
  );
  const [choosingEngineer, setChoosingEngineer] = useState(false);
  const { from, to, engineerId } = filter;

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('history.filterTitle')}
      footer={<Button label={t('history.apply')} onPress={onClose} />}
    >
      {scopeChoice}
      <ChipGroup
        showLabel
        label={t('filter.kind')}
        options={[
          { value: undefined, label: t('common:all') },
          ...kinds.map((value) => ({ value, label: t(`filter.kinds.${value}`) })),
        ]}
        value={filter.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <SelectField
        label={t('filter.engineer')}
        value={engineers.find(({ id }) => id === engineerId)?.name}
        placeholder={t('filter.anyone')}
        onPress={() => setChoosingEngineer(true)}
        trailing={
          engineerId && (
            <IconButton
              plain
              icon="close"
              label={t('history.remove', { filter: t('filter.engineer') })}
              onPress={() => onChange({ engineerId: undefined })}
            />
          )
        }
      />
      <DateTimeInput
        clearable
        mode="date"
        label={t('filter.from')}
        value={from}
        onChange={(day) => onChange({ from: day })}
        timeZone={timeZone}
      />
      <DateTimeInput
        clearable
        mode="date"
        label={t('filter.to')}
        value={to}
        onChange={(day) => onChange({ to: day })}
        timeZone={timeZone}
        error={from && to && to < from ? t('filter.backwards') : undefined}
      />
      <PickerSheet
        open={choosingEngineer}
        onClose={() => setChoosingEngineer(false)}
        title={t('filter.engineer')}
        items={engineers}
        keyOf={({ id }) => id}
        describe={({ name }) => ({ title: name, icon: 'person' })}
        selectedKey={engineerId}
        onPick={({ id }) => {
          onChange({ engineerId: id });
          setChoosingEngineer(false);
        }}
      />
    </Sheet>
  );
}

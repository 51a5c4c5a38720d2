import type { TimelineFilter } from '@millwright/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ChipGroup } from '@/src/components/chip-group';
import { Sheet } from '@/src/components/sheet';
import { useMe } from '@/src/data/use-me';
import { DateTimeInput } from '@/src/device/date-time-input';
import { EngineerField } from '@/src/features/histories/engineer-field';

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
      <EngineerField value={engineerId} onChange={(id) => onChange({ engineerId: id })} />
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
    </Sheet>
  );
}

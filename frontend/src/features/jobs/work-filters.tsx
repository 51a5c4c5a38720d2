import { addDays, endOfSiteDay, type Instant, siteDay } from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/src/components/chip';
import { ChipGroup } from '@/src/components/chip-group';
import { Sheet } from '@/src/components/sheet';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { DateTimeInput } from '@/src/device/date-time-input';

const duePresets = ['any', 'overdue', 'today', 'week'] as const;
type DuePreset = (typeof duePresets)[number];

export interface WorkFilter {
  status: 'all' | 'open' | 'in_progress';
  due: DuePreset | { day: string };
}

export const noFilter: WorkFilter = { status: 'all', due: 'any' };

/** The latest due date that passes, if there is one. */
export function dueLimit({ due }: WorkFilter, now: Instant, timeZone: string): Instant | undefined {
  if (due === 'any') return undefined;
  if (due === 'overdue') return now;
  const day = typeof due === 'object' ? due.day : addDays(siteDay(now, timeZone), due === 'week' ? 7 : 0);
  return endOfSiteDay(day, timeZone);
}

interface WorkFiltersProps {
  filter: WorkFilter;
  onChange: (filter: WorkFilter) => void;
}

export function WorkFilters({ filter, onChange }: WorkFiltersProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const format = useFormat();
  const { timeZone } = useMe().site;
  const [choosing, setChoosing] = useState(false);
  const { due } = filter;
  const byDay = typeof due === 'object';
  const choice = byDay
    ? t('list.dueByDay', { day: format.day(endOfSiteDay(due.day, timeZone)) })
    : t(`list.dues.${due}`);

  function choosePreset(preset: DuePreset): void {
    onChange({ ...filter, due: preset });
    setChoosing(false);
  }

  return (
    <>
      <ChipGroup<WorkFilter['status']>
        scroll
        label={t('list.status')}
        options={[
          { value: 'all', label: t('common:all') },
          { value: 'open', label: t('status.open') },
          { value: 'in_progress', label: t('status.in_progress') },
        ]}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      >
        <Chip
          icon="calendar-outline"
          label={due === 'any' ? t('list.due') : choice}
          accessibilityLabel={t('list.dueFilter', { choice })}
          selected={due !== 'any'}
          onPress={() => setChoosing(true)}
        />
      </ChipGroup>
      <Sheet open={choosing} onClose={() => setChoosing(false)} title={t('list.dueDate')}>
        <ChipGroup<DuePreset>
          label={t('list.dueDate')}
          options={duePresets.map((value) => ({ value, label: t(`list.dues.${value}`) }))}
          value={byDay ? undefined : due}
          onChange={choosePreset}
        />
        <DateTimeInput
          mode="date"
          clearable
          label={t('list.dueBy')}
          timeZone={timeZone}
          value={byDay ? due.day : undefined}
          onChange={(day) => onChange({ ...filter, due: day ? { day } : 'any' })}
        />
      </Sheet>
    </>
  );
}

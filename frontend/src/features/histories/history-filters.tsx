import { assetLabel, startOfSiteDay } from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/src/components/chip';
import { Inline } from '@/src/components/inline';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useRecord } from '@/src/data/use-records';
import { HistoryFilterSheet, type FilterProps } from './history-filter-sheet';
import type { HistoryFilter } from './merge-histories';

/** The way into the filters, and a chip to take off each one that is on. */
export function HistoryFilters({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation('histories');
  const format = useFormat();
  const { timeZone } = useMe().site;
  const [open, setOpen] = useState(false);
  const { assetId, engineerId, from, to, status, type } = filter;
  const asset = useRecord('asset', assetId);
  const day = (date: string): string => format.day(startOfSiteDay(date, timeZone));

  const labels: Record<keyof HistoryFilter, string | undefined> = {
    assetId: assetId && (asset ? assetLabel(asset) : t('record.asset')),
    engineerId: engineerId && format.fullName(engineerId),
    from: from && t('filter.since', { day: day(from) }),
    to: to && t('filter.until', { day: day(to) }),
    status: status && t(`status.${status}`),
    type: type && t(`kind.${type}`),
  };
  return (
    <Inline>
      <Chip icon="options" label={t('filter.open')} onPress={() => setOpen(true)} />
      {Object.entries(labels).map(([key, name]) =>
        name ? (
          <Chip
            key={key}
            selected
            icon="close"
            label={name}
            accessibilityLabel={t('filter.remove', { name })}
            onPress={() => onChange({ ...filter, [key]: undefined })}
          />
        ) : null,
      )}
      {open && <HistoryFilterSheet filter={filter} onChange={onChange} onClose={() => setOpen(false)} />}
    </Inline>
  );
}

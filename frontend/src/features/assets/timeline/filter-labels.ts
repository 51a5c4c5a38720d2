import { type MemoryRecords, startOfSiteDay, type TimelineFilter } from '@millwright/domain';
import { i18n } from '@/src/i18n';
import type { Format } from '@/src/data/format';

export interface FilterLabel {
  field: keyof TimelineFilter;
  label: string;
}

const t = i18n.getFixedT(null, 'assets');

/** Each condition of a filter in words, apart from the search text. */
export function filterLabels(
  { kind, only, status, engineerId, partId, from, to }: TimelineFilter,
  { records, format, timeZone }: { records: MemoryRecords; format: Format; timeZone: string },
): FilterLabel[] {
  const dayOf = (day: string): { day: string } => ({ day: format.day(startOfSiteDay(day, timeZone)) });
  const labels: [FilterLabel['field'], string | undefined][] = [
    ['kind', kind && t(`filter.kinds.${kind}`)],
    ['only', only && t(`filter.only.${only}`)],
    ['status', status && t(`filter.status.${status}`)],
    ['engineerId', engineerId && format.fullName(engineerId)],
    ['partId', partId && (records.get('part', partId)?.name ?? t('filter.part'))],
    ['from', from && t('filter.fromDay', dayOf(from))],
    ['to', to && t('filter.toDay', dayOf(to))],
  ];
  return labels.flatMap(([field, label]) => (label ? [{ field, label }] : []));
}

export const isFiltered = (filter: TimelineFilter): boolean => Object.values(filter).some(Boolean);

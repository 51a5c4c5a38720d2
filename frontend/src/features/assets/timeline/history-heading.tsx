import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/src/components/chip';
import { Inline } from '@/src/components/inline';
import { Section } from '@/src/components/section';
import { useEngine } from '@/src/data/use-engine';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useWhen } from '@/src/features/work/use-when';
import { dotted } from '@/src/components/dotted';
import { filterLabels, isFiltered } from './filter-labels';
import { FilterSheet } from './filter-sheet';
import { HistorySearch } from './history-search';
import { isHistory } from './merge-timeline';
import type { HistoryFilter } from './use-history-filter';
import type { Timeline } from './use-timeline';

interface HistoryHeadingProps {
  timeline: Timeline;
  /** How many histories the scope has in all, by the device's figures. */
  total: number;
  search: HistoryFilter;
  scopeChoice: ReactNode;
  /** The filter sheet has closed. */
  onFiltered: () => void;
}

export function HistoryHeading({
  timeline,
  total,
  search,
  scopeChoice,
  onFiltered,
}: HistoryHeadingProps): ReactElement {
  const { t } = useTranslation('assets');
  const { records } = useEngine();
  const { timeZone } = useMe().site;
  const format = useFormat();
  const { moment } = useWhen();
  const [filtering, setFiltering] = useState(false);
  const { filter, amend } = search;
  const labels = filterLabels(filter, { records, format, timeZone });
  const { entries, beyond, reach, offline, asOf, skipsNewer } = timeline;

  function extent(): string | undefined {
    if (isFiltered(filter)) {
      const count = entries.length + beyond.length;
      if (skipsNewer) return undefined;
      if (reach === 'all') return t('history.found', { count });
      if (offline) return t('history.foundOnDevice', { count });
      return count > 0 ? t('history.foundSoFar', { count }) : undefined;
    }
    if (total === 0) return undefined;
    const shown = offline && !skipsNewer ? entries.filter(isHistory).length : total;
    if (shown >= total) return t('history.total', { count: shown });
    return t(reach === 'device' ? 'history.onDevice' : 'history.latestOf', { shown, total });
  }

  return (
    <Section
      title={t('history.title')}
      aside={dotted([offline && asOf && t('history.asOf', { when: moment(asOf) }), extent()])}
    >
      <HistorySearch key={search.replacements} search={search} onFilter={() => setFiltering(true)} />
      {labels.length > 0 && (
        <Inline>
          {labels.map(({ field, label }) => (
            <Chip
              key={field}
              icon="close"
              label={label}
              accessibilityLabel={t('history.remove', { filter: label })}
              onPress={() => amend({ [field]: undefined })}
            />
          ))}
        </Inline>
      )}
      {filtering && (
        <FilterSheet
          filter={filter}
          onChange={amend}
          onClose={() => {
            setFiltering(false);
            onFiltered();
          }}
          scopeChoice={scopeChoice}
        />
      )}
    </Section>
  );
}

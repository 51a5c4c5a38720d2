import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { SearchField } from '@/src/components/search-field';
import type { HistoryFilter } from './use-history-filter';

const typingPauseMs = 300;

interface HistorySearchProps {
  search: HistoryFilter;
  onFilter: () => void;
}

/** Keeps the text to itself until typing pauses, since each search asks the server. */
export function HistorySearch({ search: { filter, amend }, onFilter }: HistorySearchProps): ReactElement {
  const { t } = useTranslation('assets');
  const [text, setText] = useState(filter.q ?? '');
  const q = text.trim() || undefined;
  useEffect(() => {
    if (q === filter.q) return undefined;
    const pause = setTimeout(() => amend({ q }), typingPauseMs);
    return () => clearTimeout(pause);
  }, [q, filter.q, amend]);

  return (
    <SearchField
      value={text}
      onChange={setText}
      placeholder={t('history.search')}
      trailing={
        <IconButton plain icon="options" tone="green" label={t('history.filter')} onPress={onFilter} />
      }
    />
  );
}

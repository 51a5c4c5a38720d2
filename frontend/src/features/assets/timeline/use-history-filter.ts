import type { TimelineFilter } from '@millwright/domain';
import { useEffect, useMemo, useState } from 'react';

const typingPauseMs = 200;

export interface HistoryFilter {
  text: string;
  setText: (text: string) => void;
  conditions: TimelineFilter;
  setConditions: (conditions: TimelineFilter) => void;
  /** The conditions with the search text, once typing has paused. */
  filter: TimelineFilter;
  /** Drops the search text along with the old conditions. */
  replace: (conditions: TimelineFilter) => void;
}

export function useHistoryFilter(): HistoryFilter {
  const [text, setText] = useState('');
  const [settledText, setSettledText] = useState('');
  const [conditions, setConditions] = useState<TimelineFilter>({});
  useEffect(() => {
    const pause = setTimeout(() => setSettledText(text.trim()), typingPauseMs);
    return () => clearTimeout(pause);
  }, [text]);
  const filter = useMemo(() => ({ ...conditions, q: settledText || undefined }), [conditions, settledText]);

  function replace(next: TimelineFilter): void {
    setText('');
    setSettledText('');
    setConditions(next);
  }
  return { text, setText, conditions, setConditions, filter, replace };
}

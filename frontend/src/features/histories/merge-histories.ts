import {
  newestEntryFirst,
  timelineEntry,
  timelineMatcher,
  type HistoriesQuery,
  type WorkHistory,
} from '@millwright/domain';

export type HistoryFilter = Omit<HistoriesQuery, 'cursor' | 'limit'>;

interface Sources {
  fetched: readonly WorkHistory[];
  /** The server has older pages, and they can be had. */
  more: boolean;
  onDevice: readonly WorkHistory[];
}

const positionOf = ({ id, completedAt }: WorkHistory): { id: string; at: string } => ({
  id,
  at: completedAt,
});

const newestFirst = (a: WorkHistory, b: WorkHistory): number =>
  newestEntryFirst(positionOf(a), positionOf(b));

/** The server's pages with the device's copies on top, since those include what is still unsent. */
export function mergeHistories(
  { fetched, more, onDevice }: Sources,
  { assetId, type, ...shared }: HistoryFilter,
  timeZone: string,
): WorkHistory[] {
  const matchesShared = timelineMatcher(shared, timeZone);
  // A row beyond the last page would hide the gap before it.
  const edge = more ? fetched.at(-1) : undefined;
  const merged = new Map([...fetched, ...onDevice].map((history) => [history.id, history]));
  return [...merged.values()]
    .filter(
      (history) =>
        (!assetId || history.assetId === assetId) &&
        (!type || history.type === type) &&
        (!edge || newestFirst(history, edge) <= 0) &&
        matchesShared(timelineEntry('workHistory', history)),
    )
    .sort(newestFirst);
}

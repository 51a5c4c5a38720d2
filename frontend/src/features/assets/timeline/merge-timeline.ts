import { linesParentOf, newestEntryFirst, type TimelineEntry } from '@millwright/domain';

export type HistoryEntry = Extract<TimelineEntry, { kind: 'job' | 'direct' }>;

export const isHistory = (entry: TimelineEntry): entry is HistoryEntry =>
  entry.kind === 'job' || entry.kind === 'direct';

/** An unbroken run of the server's rows, newest first. */
export interface ServerRun {
  entries: readonly TimelineEntry[];
  /** The server has nothing older. */
  complete: boolean;
  /** It does not begin with the server's newest. */
  skipsNewer?: boolean;
}

export interface MergedTimeline {
  entries: TimelineEntry[];
  /** Held by the device but older than the run, so rows may be missing around them. */
  beyond: TimelineEntry[];
}

/** Two completions of one job become one history under either id, so a history is known by its work. */
export const entryKey = (entry: TimelineEntry): string =>
  isHistory(entry) ? `work ${linesParentOf(entry)}` : `${entry.kind} ${entry.id}`;

/** The device's copy of a record wins, since it carries the changes that have not been sent. */
export function mergeTimeline(
  run: ServerRun | undefined,
  held: readonly TimelineEntry[],
  matches: (entry: TimelineEntry) => boolean,
): MergedTimeline {
  const byKey = new Map<string, TimelineEntry>();
  for (const entry of run?.entries ?? []) if (!byKey.has(entryKey(entry))) byKey.set(entryKey(entry), entry);
  for (const entry of held) byKey.set(entryKey(entry), entry);

  const top = run?.skipsNewer ? run.entries[0] : undefined;
  const sorted = [...byKey.values()]
    .filter((entry) => matches(entry) && (!top || newestEntryFirst(top, entry) <= 0))
    .sort(newestEntryFirst);
  const horizon = run && !run.complete ? run.entries.at(-1) : undefined;
  const cut = horizon ? sorted.findIndex((entry) => newestEntryFirst(horizon, entry) < 0) : -1;
  return cut < 0
    ? { entries: sorted, beyond: [] }
    : { entries: sorted.slice(0, cut), beyond: sorted.slice(cut) };
}

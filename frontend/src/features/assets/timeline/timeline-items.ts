import { siteDay, startOfSiteDay, type TimelineEntry, type WorkRequest } from '@millwright/domain';
import { entryKey, isHistory, type MergedTimeline } from './merge-timeline';

export interface Thread {
  entry: TimelineEntry;
  /** The request that led to this history. */
  request?: WorkRequest;
}

export type TimelineItem = { key: string } & (
  | { type: 'month'; month: string }
  | { type: 'gap' }
  | ({ type: 'entry'; first: boolean; last: boolean } & Thread)
);

/** Folds each request into the history of its job, where that history is among the entries. */
function threadsOf(entries: readonly TimelineEntry[]): Thread[] {
  const requests = new Map<string, WorkRequest>();
  const answered = new Set<string>();
  for (const entry of entries) {
    if (entry.kind === 'request') requests.set(entry.id, entry);
    else if (isHistory(entry) && entry.requestId) answered.add(entry.requestId);
  }
  return entries
    .filter((entry) => entry.kind !== 'request' || !answered.has(entry.id))
    .map((entry) => ({
      entry,
      request: isHistory(entry) && entry.requestId ? requests.get(entry.requestId) : undefined,
    }));
}

/** The rows of the list: threads under the heading of their month at the site, and a mark where rows may be missing. */
export function timelineItems({ entries, beyond }: MergedTimeline, timeZone: string): TimelineItem[] {
  const afterGap = new Set(beyond);
  const items: TimelineItem[] = [];
  let monthStart: string | undefined;
  let pastGap = false;

  for (const thread of threadsOf([...entries, ...beyond])) {
    const { entry } = thread;
    if (!pastGap && afterGap.has(entry)) {
      items.push({ type: 'gap', key: 'gap' });
      pastGap = true;
    }
    // Time zone arithmetic is slow, so it is done once a month and not once a row.
    if (!monthStart || entry.at < monthStart) {
      const month = siteDay(entry.at, timeZone).slice(0, 7);
      monthStart = startOfSiteDay(`${month}-01`, timeZone);
      items.push({ type: 'month', key: month, month });
    }
    const above = items.at(-1);
    if (above?.type === 'entry') above.last = false;
    items.push({
      type: 'entry',
      key: entryKey(entry),
      first: above?.type !== 'entry',
      last: true,
      ...thread,
    });
  }
  return items;
}

import type { Write } from '@millwright/domain';
import { type Query, QueryClient } from '@tanstack/react-query';
import { failedAs } from '../api/failure';
import type { Account } from './account';
import { RecentTimelines } from './recent-timelines';
import { useAccount } from './use-account';

export interface ServerReads {
  client: QueryClient;
  timelines: RecentTimelines;
}

/** A busy site changes many times a second, and a list is fetched again at most this often. */
const refreshGapMs = 1000;
const byAccount = new WeakMap<Account, ServerReads>();

/** The assets whose work, and the histories whose detail, a pull has made out of date. */
function touchedBy(writes: readonly Write[]): string[] {
  return writes.flatMap(({ entity, id, record }) => {
    if (entity === 'assetSummary') return ['histories', id];
    if (!record || !('assetId' in record) || entity === 'meter') return [];
    return entity === 'workHistory' ? ['histories', id, record.assetId] : [record.assetId];
  });
}

function followPulls(account: Account, { client, timelines }: ServerReads): void {
  const { engine, signal } = account;
  const touched = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // A wider scope takes in other assets, so any of them may have changed it.
  const isTouched = ({ queryKey: [kind, subject, query] }: Query): boolean =>
    kind === 'histories'
      ? touched.has(kind)
      : touched.has(String(subject)) || ((query as { scope?: string })?.scope ?? 'asset') !== 'asset';

  function refresh(): void {
    timer = undefined;
    if (touched.size === 0) return;
    void client.invalidateQueries({ predicate: isTouched }, { cancelRefetch: false });
    void timelines.prefetch([...touched]);
    touched.clear();
    timer = setTimeout(refresh, refreshGapMs);
  }

  account.onPulled((writes, replaced) => {
    if (replaced) void client.resetQueries();
    for (const id of touchedBy(writes)) touched.add(id);
    if (!timer) refresh();
  });

  let online = engine.status.online;
  const unsubscribe = engine.subscribe(() => {
    const wasOnline = online;
    online = engine.status.online;
    if (!online || wasOnline) return;
    void client.invalidateQueries();
    void timelines.prefetch([]);
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timer);
    client.clear();
  });
}

/** An account's own query client, so that nothing one user fetched is ever shown to the next. */
export function readsOf(account: Account): ServerReads {
  let reads = byAccount.get(account);
  if (reads) return reads;
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        // The engine knows whether our server answers, and says when an answer is out of date.
        networkMode: 'always',
        staleTime: 60_000,
        retry: (failures, error) => failures < 1 && failedAs(error, 'serverError'),
      },
    },
  });
  byAccount.set(account, (reads = { client, timelines: new RecentTimelines(account) }));
  followPulls(account, reads);
  void reads.timelines.prefetch([]);
  return reads;
}

export const useServerReads = (): ServerReads => readsOf(useAccount());

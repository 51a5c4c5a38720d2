import { setImmediate } from 'node:timers/promises';

import { type Instant, minuteMs, toInstant } from '@millwright/domain';

import { writeDeferred } from './admin/import/deferred';
import { clearAbandonedUploads } from './attachments/uploads';
import type { Store } from './db/store';
import type { ErrorLog } from './error-log';
import { readSites } from './records/read';
import { lockSite } from './records/write';

const everyMs = 15 * minuteMs;

/** Retires finished records from devices, and deletes what has expired. Safe to run on every instance at once. */
export async function tidyUp(store: Store, now: Instant, stop?: AbortSignal): Promise<void> {
  await writeDeferred(store);
  for (const { id } of await readSites(store.db)) {
    while (!stop?.aborted && (await lockSite(store, id, (site) => site.retireSome(now))))
      await setImmediate();
  }
  await store.db.deleteFrom('sessions').where('expires_at', '<=', now).execute();
  await store.db.deleteFrom('login_attempts').where('resets_at', '<=', now).execute();
  await clearAbandonedUploads(store);
}

/** Returns the function that stops it. */
export function startHousekeeping(store: Store, log: ErrorLog): () => Promise<void> {
  const stop = new AbortController();
  const run = (): Promise<void> =>
    tidyUp(store, toInstant(Date.now()), stop.signal).catch((err: unknown) =>
      log.error({ err }, 'Housekeeping failed'),
    );
  let running = run();
  const timer = setInterval(() => (running = running.then(run)), everyMs).unref();
  return () => {
    stop.abort();
    clearInterval(timer);
    return running;
  };
}

// A long stock count has as many adjustments as levels. Nothing is worked out from an adjustment, so
// most are committed with the count as a few packed rows, and become records in short steps afterwards.
import { randomUUID } from 'node:crypto';

import type { Write } from '@millwright/domain';

import { bulkInsert, chunked } from '../../db/bulk';
import type { Store } from '../../db/store';
import type { Db } from '../../db/tables';
import { lockSites } from '../../records/write';
import { Steps } from './steps';

const writesPerStep = 1000;
const insertDeferred = bulkInsert('deferred_writes');

/** Puts by the writes that can wait, and returns the rest. */
export async function deferSome(db: Db, siteId: string, writes: readonly Write[]): Promise<Write[]> {
  const canWait = ({ entity }: Write): boolean => entity === 'transaction';
  const [first = [], ...later] = chunked(writes.filter(canWait), writesPerStep);
  await insertDeferred(
    db,
    later.map((some) => ({ id: randomUUID(), site_id: siteId, data: JSON.stringify(some) })),
  );
  return [...writes.filter((write) => !canWait(write)), ...first];
}

/** Safe to run in several processes at once. The server runs it too, in case an import was killed. */
export async function writeDeferred(store: Store): Promise<void> {
  const steps = new Steps(store);
  for (const { id, site_id } of await store.db
    .selectFrom('deferred_writes')
    .select(['id', 'site_id'])
    .execute())
    await steps.one(() =>
      lockSites(store, [site_id], async ({ db, write }) => {
        const taken = await db
          .deleteFrom('deferred_writes')
          .where('id', '=', id)
          .returning('data')
          .executeTakeFirst();
        if (taken) await write(site_id, JSON.parse(taken.data));
      }),
    );
}

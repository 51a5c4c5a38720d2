// Both locks belong to a connection, so a killed import frees its lock at once.
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import Database from 'better-sqlite3';
import { sql } from 'kysely';

import type { Store } from '../../db/store';

const importLock = 0x696d706f;
const retryMs = 200;

type Say = (line: string) => void;

async function waitFor(tryLock: () => Promise<boolean> | boolean, say?: Say): Promise<void> {
  if (await tryLock()) return;
  say?.('Waiting for another import to finish.');
  while (!(await tryLock())) await pause(retryMs);
}

function tryLockFile(lockFile: Database.Database): boolean {
  try {
    return lockFile.exec('begin immediate').inTransaction;
  } catch (error) {
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return false;
    throw error;
  }
}

/** Runs `work` while no other import does, so that what only imports change stays as it was read. */
export async function asOnlyImport<T>(
  store: Store,
  say: Say | undefined,
  work: () => Promise<T>,
): Promise<T> {
  if (store.engine === 'postgres') {
    return store.db.connection().execute(async (db) => {
      const tryLock = sql<{ locked: boolean }>`select pg_try_advisory_lock(${importLock}) as locked`;
      await waitFor(async () => (await tryLock.execute(db)).rows[0]?.locked === true, say);
      return work().finally(() => sql`select pg_advisory_unlock(${importLock})`.execute(db));
    });
  }
  const lockFile = new Database(join(store.attachmentsDir, '..', 'import.lock'), { timeout: 0 });
  try {
    await waitFor(() => tryLockFile(lockFile), say);
    return await work();
  } finally {
    lockFile.close();
  }
}

import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import type { ChangeListener, Engine, SchemaWording } from './engine';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Db } from './tables';

export interface StoreOptions {
  /** Holds the attachments and, without a `databaseUrl`, the SQLite file. */
  dataDir: string;
  databaseUrl?: string;
  /** Keeps the SQLite database in memory. */
  inMemory?: boolean;
}

export interface Store {
  /** SQLite has one connection, so code inside a transaction must use that transaction's own `db`. */
  readonly db: Db;
  readonly engine: Engine['name'];
  readonly wording: SchemaWording;
  readonly attachmentsDir: string;
  /** Runs reads that all see the database as it stood at one moment. */
  snapshot<T>(read: (db: Db) => Promise<T>): Promise<T>;
  /** Tells every process that a write to the site has been committed. */
  announce(siteId: string): void;
  /** Hears what any process announces, until the returned function is called. */
  watch(listener: ChangeListener): () => Promise<void>;
  close(): Promise<void>;
}

async function openEngine({ dataDir, databaseUrl, inMemory }: StoreOptions): Promise<Engine> {
  const file = inMemory ? ':memory:' : resolve(dataDir, 'millwright.db');
  let engine: Engine | undefined;
  try {
    engine = databaseUrl ? openPostgres(databaseUrl) : openSqlite(file);
    await migrate(engine);
    return engine;
  } catch (cause) {
    await engine?.db.destroy();
    // The URL is left out, as it may hold a password. A refused connection has a code but no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    const database = databaseUrl ? 'the PostgreSQL database' : file;
    throw new Error(`Cannot open ${database}: ${message || code}`, { cause });
  }
}

export async function openStore(options: StoreOptions): Promise<Store> {
  const attachmentsDir = join(resolve(options.dataDir), 'attachments');
  await mkdir(attachmentsDir, { recursive: true, mode: 0o700 });
  const engine = await openEngine(options);
  const { db } = engine;
  const listeners = new Set<ChangeListener>();
  let allTold = Promise.resolve();

  return {
    db,
    engine: engine.name,
    wording: engine.wording,
    attachmentsDir,
    snapshot: (read) => db.transaction().setIsolationLevel('repeatable read').execute(read),
    announce(siteId) {
      for (const listener of listeners) listener(siteId);
      // The write stands whatever happens here, and other instances look again at each heartbeat.
      const telling = engine.tellOtherProcesses(siteId).catch(() => {});
      allTold = allTold.then(() => telling);
    },
    watch(listener) {
      listeners.add(listener);
      const stopWatching = engine.watchOtherProcesses(listener);
      return () => {
        listeners.delete(listener);
        return stopWatching();
      };
    },
    close: () => allTold.then(() => db.destroy()),
  };
}

import { chmodSync, existsSync } from 'node:fs';

import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Engine } from './engine';

const busyTimeoutMs = 15_000;
const watchEveryMs = 100;
const cachedSqlCharacters = 200_000;

export function openSqlite(file: string): Engine {
  const isNew = !existsSync(file);
  const database = new Database(file, { timeout: busyTimeoutMs });
  // It will hold password hashes, and its folder may be one that others can read. Its journal takes the same mode.
  if (isNew && !database.memory) chmodSync(file, 0o600);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // Otherwise a statement that writes many rows keeps its undo log in a temporary file.
  database.pragma('temp_store = MEMORY');
  database.pragma(`journal_size_limit = ${64 * 1024 * 1024}`);

  // Kysely prepares every query anew, which costs more than running most of them.
  const statements = new LRUCache<string, Database.Statement>({
    maxSize: cachedSqlCharacters,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => database.prepare(text),
  });
  const dialect = new SqliteDialect({
    database: { prepare: (text) => statements.memo(text), close: () => database.close() },
  });

  return {
    name: 'sqlite',
    db: new Kysely({ dialect }),
    wording: { text: 'text', inKeyOrder: 'without rowid', andLongText: (column) => `, ${column}` },
    beginMigration: ['begin immediate'],
    tellOtherProcesses: async () => {},
    watchOtherProcesses(listener) {
      const dataVersion = database.prepare('pragma data_version').pluck();
      let seen = dataVersion.get();
      const timer = setInterval(() => {
        const current = dataVersion.get();
        if (current !== seen) listener();
        seen = current;
      }, watchEveryMs).unref();
      return async () => clearInterval(timer);
    },
  };
}

import { sql } from 'kysely';

import type { Engine, SchemaWording } from './engine';
import { firstSchema } from './migrations/001-first-schema';
import { type Db, tableNames } from './tables';

/** Append only: a database's schema version is how many of these it has run. */
export const migrations = [firstSchema];

async function run(db: Db, statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** Runs the migrations that are missing, inside the caller's transaction. */
export async function migrateTo(db: Db, wording: SchemaWording, version: number): Promise<void> {
  await run(db, ['create table if not exists migrations (version integer primary key)']);
  const done = (await sql`select version from migrations`.execute(db)).rows.length;
  if (done > version) {
    throw new Error(
      `it was written by a newer Millwright (schema ${done}; this one knows up to ${version}). Upgrade Millwright.`,
    );
  }
  for (const [index, migration] of migrations.slice(0, version).entries()) {
    if (index >= done) await run(db, [...migration(wording), `insert into migrations values (${index + 1})`]);
  }
}

export const dropSchema = (db: Db): Promise<void> =>
  run(
    db,
    ['migrations', ...tableNames].map((table) => `drop table ${table}`),
  );

/** Kysely's own migrator neither locks SQLite against another process nor runs it in a transaction. */
export async function migrate({ db, wording, beginMigration }: Engine): Promise<void> {
  await db.connection().execute(async (connection) => {
    await run(connection, beginMigration);
    try {
      await migrateTo(connection, wording, migrations.length);
      await run(connection, ['commit']);
    } catch (error) {
      await run(connection, ['rollback']);
      throw error;
    }
  });
}

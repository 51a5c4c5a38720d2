import { sql } from 'kysely';

import type { Engine } from './engine';
import { firstSchema } from './migrations/001-first-schema';

/** Append only: a database's schema version is how many of these it has run. */
const migrations = [firstSchema];

export const schemaVersion = migrations.length;

/** Kysely's own migrator neither locks SQLite against another process nor runs it in a transaction. */
export async function migrate({ db, wording, beginMigration }: Engine): Promise<void> {
  await db.connection().execute(async (connection) => {
    const run = async (statements: string[]): Promise<void> => {
      for (const statement of statements) await sql.raw(statement).execute(connection);
    };
    await run(beginMigration);
    try {
      await run(['create table if not exists migrations (version integer primary key)']);
      const done = (await sql`select version from migrations`.execute(connection)).rows.length;
      if (done > schemaVersion) {
        throw new Error(
          `it was written by a newer Millwright (schema ${done}; this one knows up to ${schemaVersion}). Upgrade Millwright.`,
        );
      }
      for (const [index, migration] of migrations.entries()) {
        if (index >= done) await run([...migration(wording), `insert into migrations values (${index + 1})`]);
      }
      await run(['commit']);
    } catch (error) {
      await run(['rollback']);
      throw error;
    }
  });
}

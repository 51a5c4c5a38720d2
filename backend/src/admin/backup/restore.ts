import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { sql } from 'kysely';

import { bulkInsert } from '../../db/bulk';
import { dropSchema, migrateTo, migrations } from '../../db/migrate';
import { renewEpoch } from '../../db/organisation';
import type { Store } from '../../db/store';
import type { Db, Tables } from '../../db/tables';
import { flushFolder } from '../../flush-folder';
import { quoted } from '../cells/cell-problem';
import { writeWhole } from '../write-whole';
import { readArchive } from './archive';

async function claimEmptyStore(store: Store, db: Db): Promise<void> {
  // Writing first makes a second restore wait, and then find the store full.
  await renewEpoch(db);
  if (await db.selectFrom('sites').select('id').limit(1).executeTakeFirst())
    throw new Error('The store is not empty. Restore into a new MILLWRIGHT_DATA folder, or a new database.');
  // Copying the attachments leaves the transaction idle for as long as it takes.
  if (store.engine === 'postgres') await sql`set local idle_in_transaction_session_timeout = 0`.execute(db);
}

/** Gives the store the tables that the backup was made from, and returns their names. */
async function rebuildSchema(store: Store, db: Db, version: number): Promise<string[]> {
  await dropSchema(db);
  await migrateTo(db, store.wording, version);
  await db.deleteFrom('organisation').execute();
  return (await db.introspection.getTables()).map(({ name }) => name);
}

/** One transaction, which commits only once every file is on disk and the archive has proved whole. */
export async function restore(store: Store, path: string): Promise<{ attachments: number }> {
  const inserts = new Map<string, ReturnType<typeof bulkInsert>>();
  const created: string[] = [];
  let attachments = 0;

  async function load(db: Db, name: string, content: AsyncIterable<Buffer>): Promise<void> {
    const insert = inserts.get(/^records\/(\w+)\/\d+\.json$/.exec(name)?.[1] ?? '');
    if (insert) return insert(db, (await json(content)) as Tables[keyof Tables][]);
    const [, stored] = /^attachments\/(\w+\/\w+)$/.exec(name) ?? [];
    if (!stored) throw new Error(`${path} holds ${quoted(name)}, which is no part of a backup.`);
    const target = join(store.attachmentsDir, stored);
    // A file that is there already belongs to the volume, and stays if the restore fails.
    if (!existsSync(target)) created.push(target);
    attachments += 1;
    await mkdir(dirname(target), { recursive: true, mode: 0o700 });
    await writeWhole(target, (file) => pipeline(content, file));
  }

  try {
    await store.db.transaction().execute(async (db) => {
      await claimEmptyStore(store, db);
      await readArchive(path, {
        async manifest({ schemaVersion }) {
          if (schemaVersion > migrations.length)
            throw new Error(`${path} was made by a newer Millwright. Upgrade Millwright, then restore it.`);
          for (const table of await rebuildSchema(store, db, schemaVersion))
            inserts.set(table, bulkInsert(table as keyof Tables));
        },
        entry: ({ name, content }) => load(db, name, content),
      });
      await migrateTo(db, store.wording, migrations.length);
      // Any of them may have been ended since, as for a lost phone.
      await db.deleteFrom('sessions').execute();
      await flushFolder(store.attachmentsDir);
      await renewEpoch(db);
    });
  } catch (error) {
    for (const file of created) await rm(file, { force: true });
    throw error;
  }
  if (store.engine === 'postgres') await sql`analyze`.execute(store.db);
  return { attachments };
}

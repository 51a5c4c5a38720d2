import { existsSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';

import { sql } from 'kysely';

import { uploadPath } from '../../attachments/uploads';
import { migrations } from '../../db/migrate';
import type { Store } from '../../db/store';
import { type Db, type RecordRow, tableNames, type Tables } from '../../db/tables';
import { readSites } from '../../records/read';
import { writeWhole } from '../write-whole';
import { isArchive, writeArchive } from './archive';

const rowsPerEntry = 1000;

async function* pagesOf(store: Store, db: Db, table: keyof Tables): AsyncGenerator<unknown[]> {
  const everything = db.selectFrom(table).selectAll();
  if (store.engine === 'sqlite') {
    const page: unknown[] = [];
    for await (const row of everything.stream()) if (page.push(row) === rowsPerEntry) yield page.splice(0);
    if (page.length > 0) yield page;
    return;
  }
  await sql`declare backup no scroll cursor for ${everything}`.execute(db);
  const nextPage = async (): Promise<unknown[]> =>
    (await sql`fetch ${sql.lit(rowsPerEntry)} from backup`.execute(db)).rows;
  for (let page = await nextPage(); page.length > 0; page = await nextPage()) yield page;
  await sql`close backup`.execute(db);
}

/** A file is on disk before its record and never changes, so a snapshot of the records settles the files too. */
export async function backUp(store: Store, path: string): Promise<{ attachments: number; missing: number }> {
  if ((await readSites(store.db)).length === 0)
    throw new Error(
      'The store is empty, so there is nothing to back up. Check MILLWRIGHT_DATA and DATABASE_URL.',
    );
  const existing = statSync(path, { throwIfNoEntry: false });
  if (existing?.isFile() && existing.size > 0 && !(await isArchive(path)))
    throw new Error(`${path} exists, and is not a Millwright backup. Choose another name.`);
  const manifest = { schemaVersion: migrations.length, madeAt: new Date().toISOString() };
  const files: string[] = [];
  let attachments = 0;

  await writeWhole(path, (file) =>
    writeArchive(file, manifest, async (archive) => {
      await store.snapshot(async (db) => {
        for (const table of tableNames) {
          let pages = 0;
          for await (const rows of pagesOf(store, db, table)) {
            await archive.addJson(`records/${table}/${++pages}.json`, rows);
            for (const { entity, site_id, id } of table === 'records' ? (rows as RecordRow[]) : [])
              if (entity === 'upload') files.push(uploadPath(store, site_id, id));
          }
        }
      });
      for (const stored of files.filter((candidate) => existsSync(candidate))) {
        await archive.addFile(
          `attachments/${relative(store.attachmentsDir, stored).replaceAll(sep, '/')}`,
          stored,
        );
        attachments += 1;
      }
    }),
  );
  return { attachments, missing: files.length - attachments };
}

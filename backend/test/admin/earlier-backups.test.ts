import { fileURLToPath } from 'node:url';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { backUp } from '../../src/admin/backup/back-up';
import { restore } from '../../src/admin/backup/restore';
import { migrations } from '../../src/db/migrate';
import { openOffice, signIn } from './office';
import { scratchPath } from './scratch';

/** Made by that release from `organisation` and one completed job. It must never be made again. */
const firstRelease = fileURLToPath(new URL('backups/0.1.0.tar.gz', import.meta.url));

test("the first release's backup restores whole through a later migration, but not the other way", async () => {
  const older = await openOffice();
  const known = migrations.length;
  const forgetLater = () => void migrations.splice(known);
  onTestFinished(forgetLater);
  migrations.push(() => [
    'alter table organisation rename column last_job_number to job_serial',
    'update organisation set job_serial = job_serial + 1',
  ]);

  const newer = await openOffice();
  await restore(newer.store, firstRelease);
  const { rows } = await sql`select job_serial from organisation`.execute(newer.store.db);
  expect(rows).toEqual([{ job_serial: 1001 }]);

  const bo = await signIn(newer.url, 'bo@example.org');
  const { items } = await bo.get('/histories');
  expect(items.map(({ cost }) => cost)).toEqual(['22.47', '-6.40', '86.40']);
  const { tasks, attachments } = await bo.get(`/histories/${items[0].id}`);
  expect(tasks).toMatchObject([
    { text: 'Lock off', done: true },
    { text: 'Tidy up', done: false },
  ]);
  expect(await (await bo.call(`/attachments/${attachments[0].storageKey}`)).text()).toBe('Belt was glazed');
  expect(await newer.dump('stock')).toBe('part,store,onHand\nV-BELT,CAGE,3\n');

  const later = scratchPath('.tar.gz');
  await backUp(newer.store, later);
  forgetLater();
  await expect(restore(older.store, later)).rejects.toThrow(/made by a newer Millwright/);
});

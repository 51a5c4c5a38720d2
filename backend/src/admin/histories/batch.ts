import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { sql } from 'kysely';

import { bulkInsert, forKeys } from '../../db/bulk';
import type { Store } from '../../db/store';
import type { Db, TimelineRow } from '../../db/tables';

const insertTimeline = bulkInsert('timeline');
const idsPerTidy = 2000;
/** SQLite's waiting writers look again every 100 ms at most, so they find a gap of this length. */
const gapMs = 110;
/** Rows land all over two indexes, so each step rewrites many pages. Only the last step has to reach the disk. */
const sqliteWhileStaging = [
  'synchronous = normal',
  'wal_autocheckpoint = 30000',
  'cache_size = -32000',
  'temp_store = memory',
];
const sqliteAsUsual = ['synchronous = full', 'wal_autocheckpoint = 1000'];

/** The rows of one history import. They are written in short transactions, and hidden until published. */
export class Batch {
  private freeSince = 0;

  private constructor(
    private readonly store: Store,
    readonly number: number,
    private readonly token: string,
  ) {}

  /** Only one import runs at a time, so a claim that is still there is that of one which died. */
  static async begin(store: Store): Promise<Batch> {
    const { db } = store;
    const { staging_by } = await db.selectFrom('organisation').select('staging_by').executeTakeFirstOrThrow();
    const token = randomUUID();
    const claim = db.updateTable('organisation').set({ staging_by: token }).returning('published_batch');
    const batch = new Batch(store, (await claim.executeTakeFirstOrThrow()).published_batch + 1, token);
    await batch.setPragmas(sqliteWhileStaging);
    if (staging_by) await batch.tidyAll();
    return batch;
  }

  async stage(rows: readonly TimelineRow[], replacedIds: readonly string[]): Promise<void> {
    await this.briefly(async (db) => {
      await insertTimeline(db, rows);
      await forKeys(replacedIds, (some) =>
        db
          .updateTable('timeline')
          .set({ replaced_in: this.number })
          .where('id', 'in', some)
          .where('batch', '<', this.number),
      );
      await this.requireClaim(db);
    });
  }

  async finishStaging(): Promise<void> {
    await this.setPragmas(sqliteAsUsual);
  }

  /** Shows every row once `db`'s transaction commits. */
  async publish(db: Db): Promise<void> {
    await db.updateTable('organisation').set({ published_batch: this.number }).execute();
    await this.requireClaim(db);
  }

  /** Of these histories, deletes the copies that will never show, and revives those that an unpublished batch marked. */
  async tidy(ids: readonly string[]): Promise<void> {
    const published = sql<number>`(select published_batch from organisation)`;
    await this.briefly(async (db) => {
      await forKeys(ids, (some) =>
        db
          .deleteFrom('timeline')
          .where('id', 'in', some)
          .where((row) => row.or([row('batch', '>', published), row('replaced_in', '<=', published)])),
      );
      await forKeys(ids, (some) =>
        db
          .updateTable('timeline')
          .set({ replaced_in: null })
          .where('id', 'in', some)
          .where('replaced_in', '>', published),
      );
      await this.requireClaim(db);
    });
  }

  async tidyAll(): Promise<void> {
    const leftovers = this.store.db
      .selectFrom('timeline')
      .select('id')
      .where((row) => row.or([row('batch', '>=', this.number), row('replaced_in', 'is not', null)]))
      .orderBy('id')
      .limit(idsPerTidy);
    for (let after: string | undefined = ''; after !== undefined;) {
      const ids: string[] = (await leftovers.where('id', '>', after).execute()).map(({ id }) => id);
      if (ids.length > 0) await this.tidy(ids);
      after = ids[idsPerTidy - 1];
    }
  }

  async end(): Promise<void> {
    await this.store.db
      .updateTable('organisation')
      .set({ staging_by: null })
      .where('staging_by', '=', this.token)
      .execute();
  }

  /** If its lock's connection to PostgreSQL was lost, another import may have taken over. */
  private async requireClaim(db: Db): Promise<void> {
    const { staging_by } = await db.selectFrom('organisation').select('staging_by').executeTakeFirstOrThrow();
    if (staging_by !== this.token) throw new Error('Another import took over from this one. Run it again.');
  }

  private async briefly(work: (db: Db) => Promise<void>): Promise<void> {
    const waitMs = this.freeSince + gapMs - Date.now();
    if (this.store.engine === 'sqlite' && waitMs > 0) await pause(waitMs);
    await this.store.db.transaction().execute(work);
    this.freeSince = Date.now();
  }

  private async setPragmas(pragmas: readonly string[]): Promise<void> {
    if (this.store.engine !== 'sqlite') return;
    for (const pragma of pragmas) await sql.raw(`pragma ${pragma}`).execute(this.store.db);
  }
}

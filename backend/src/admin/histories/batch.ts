import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { bulkInsert, forKeys } from '../../db/bulk';
import type { Store } from '../../db/store';
import type { Db, TimelineRow } from '../../db/tables';
import { insertShortlists, siteList } from '../../timeline/rows';
import { Steps } from '../import/steps';
import type { ListEntry, Spool } from './spool';

const insertTimeline = bulkInsert('timeline');
const upsertReferences = bulkInsert('history_references', ['reference']);

export const rowsPerStep = 2000;
const keysPerStep = 5000;
/** Staged rows need not reach the disk one step at a time: the commit that publishes them flushes them all. */
const sqliteWhileStaging = ['synchronous = normal', 'wal_autocheckpoint = 8000'];
const sqliteAsUsual = ['synchronous = full', 'wal_autocheckpoint = 1000'];
const published = sql<number>`(select published_batch from organisation)`;

/** The rows of one history import. They are written in short transactions, and hidden until published. */
export class Batch {
  private readonly steps: Steps;

  private constructor(
    private readonly store: Store,
    readonly number: number,
    private readonly token: string,
  ) {
    this.steps = new Steps(store);
  }

  /** Only one import runs at a time, so a claim that is still there is that of one which died. */
  static async begin(store: Store): Promise<Batch> {
    const { db } = store;
    const { staging_by } = await db.selectFrom('organisation').select('staging_by').executeTakeFirstOrThrow();
    const token = randomUUID();
    const claim = db.updateTable('organisation').set({ staging_by: token }).returning('published_batch');
    const batch = new Batch(store, (await claim.executeTakeFirstOrThrow()).published_batch + 1, token);
    if (staging_by) await batch.tidyAll();
    return batch;
  }

  /** `progress` hears how many of the spool's rows are in the timeline, and then how many are listed. */
  async stage(
    rows: Iterable<TimelineRow>,
    spool: Spool,
    progress: Record<'written' | 'listed', (done: number) => void>,
  ): Promise<void> {
    await this.setPragmas(sqliteWhileStaging);
    await this.inSteps(rows, insertTimeline, { progress: progress.written });
    await this.inSteps(spool.siteListRows(this.number), insertShortlists, {
      perStep: keysPerStep,
      progress: progress.listed,
    });
    await this.inSteps(spool.newReferences(), upsertReferences, { perStep: keysPerStep });
    await this.inSteps(spool.replacedIds(), (db, ids) =>
      forKeys(ids, (some) =>
        db
          .updateTable('timeline')
          .set({ replaced_in: this.number })
          .where('id', 'in', some)
          .where('batch', '<', this.number),
      ),
    );
    await this.setPragmas(sqliteAsUsual);
  }

  /** Shows every row once `db`'s transaction commits. */
  async publish(db: Db): Promise<void> {
    await db.updateTable('organisation').set({ published_batch: this.number }).execute();
    await this.requireClaim(db);
  }

  /** Deletes the copies that were replaced, and gives up the claim. */
  async end(spool: Spool): Promise<void> {
    await this.setPragmas(sqliteWhileStaging);
    // Left to `tidy`, these would be deleted in the order of their ids, from all over the lists.
    await this.inSteps(spool.replacedListEntries(), (db, entries) => unlist(db, entries, '<', this.number));
    await this.inSteps(spool.replacedIds(), tidy);
    await this.setPragmas(sqliteAsUsual);
    await this.store.db
      .updateTable('organisation')
      .set({ staging_by: null })
      .where('staging_by', '=', this.token)
      .execute();
  }

  private async tidyAll(): Promise<void> {
    const leftovers = this.store.db
      .selectFrom('timeline')
      .select('id')
      .where((row) => row.or([row('batch', '>=', this.number), row('replaced_in', 'is not', null)]))
      .orderBy('id')
      .limit(rowsPerStep);
    for (let after: string | undefined = ''; after !== undefined;) {
      const ids: string[] = (await leftovers.where('id', '>', after).execute()).map(({ id }) => id);
      await this.inSteps(ids, tidy);
      after = ids[rowsPerStep - 1];
    }
  }

  /** If its lock's connection to PostgreSQL was lost, another import may have taken over. */
  private async requireClaim(db: Db): Promise<void> {
    const { staging_by } = await db.selectFrom('organisation').select('staging_by').executeTakeFirstOrThrow();
    if (staging_by !== this.token) throw new Error('Another import took over from this one. Run it again.');
  }

  private async setPragmas(pragmas: readonly string[]): Promise<void> {
    if (this.store.engine !== 'sqlite') return;
    for (const pragma of pragmas) await sql.raw(`pragma ${pragma}`).execute(this.store.db);
  }

  private async inSteps<Item>(
    items: Iterable<Item>,
    write: (db: Db, some: Item[]) => Promise<unknown>,
    { perStep = rowsPerStep, progress }: { perStep?: number; progress?: (done: number) => void } = {},
  ): Promise<void> {
    let done = 0;
    await this.steps.each(items, perStep, async (some) => {
      await this.store.db.transaction().execute(async (db) => {
        await write(db, some);
        await this.requireClaim(db);
      });
      progress?.((done += some.length));
    });
  }
}

async function unlist(db: Db, entries: readonly ListEntry[], is: '=' | '<', batch: number): Promise<void> {
  for (const list of new Set(entries.map((entry) => entry.list))) {
    const positions = entries.flatMap((entry) => (entry.list === list ? entry.position : []));
    await forKeys(positions, (some) =>
      db
        .deleteFrom('shortlists')
        .where('list', '=', list)
        .where('position', 'in', some)
        .where('batch', is, batch),
    );
  }
}

/** Of these histories, deletes the copies that will never show, and revives those that an unpublished batch marked. */
async function tidy(db: Db, ids: readonly string[]): Promise<void> {
  const deleted = await forKeys(ids, (some) =>
    db
      .deleteFrom('timeline')
      .where('id', 'in', some)
      .where((row) => row.or([row('batch', '>', published), row('replaced_in', '<=', published)]))
      .returning(['site_id', 'kind', 'batch', 'position']),
  );
  for (const batch of new Set(deleted.map((row) => row.batch))) {
    const entries = deleted
      .filter((row) => row.batch === batch)
      .map(({ site_id, kind, position }) => ({ list: siteList(site_id, kind), position }));
    await unlist(db, entries, '=', batch);
  }
  await forKeys(ids, (some) =>
    db
      .updateTable('timeline')
      .set({ replaced_in: null })
      .where('id', 'in', some)
      .where('replaced_in', '>', published),
  );
}

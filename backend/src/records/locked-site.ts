import { type Entity, type Instant, lineEntities, type Write } from '@millwright/domain';
import { recordSchemas } from '@millwright/domain/schemas';

import { forKeys } from '../db/bulk';
import type { Db, RecordRow, SiteRow } from '../db/tables';
import { indexTimeline } from '../timeline/rows';
import { recordRow, upsertRecords } from './rows';

const entities = Object.keys(recordSchemas) as Entity[];
const retiredAtOnce = 500;

const isImportedHistory = (write: Write): boolean =>
  write.entity === 'workHistory' && !!write.record?.imported;

/** A site's records while this transaction alone may write them. */
export class LockedSite {
  private readonly locked: SiteRow;

  private constructor(
    readonly db: Db,
    private readonly row: SiteRow,
    readonly epoch: string,
  ) {
    this.locked = { ...row };
  }

  /** On SQLite this must be the transaction's first statement, so that it waits for other processes. */
  static async lock(db: Db, siteId: string): Promise<LockedSite> {
    const { epoch, ...row } = await db
      .insertInto('sites')
      .values({ id: siteId, version: 0, access_version: 0 })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => ({ version: ref('sites.version') })),
      )
      .returning(({ selectFrom }) => [
        'id',
        'version',
        'access_version',
        selectFrom('organisation').select('epoch').$asScalar().$notNull().as('epoch'),
      ])
      .executeTakeFirstOrThrow();
    return new LockedSite(db, row, epoch);
  }

  get id(): string {
    return this.row.id;
  }

  get version(): number {
    return this.row.version;
  }

  nextVersion(): number {
    return ++this.row.version;
  }

  /** Makes every instance check who may still hold an event stream of this site. */
  accessChanged(): void {
    this.row.access_version = this.locked.access_version + 1;
  }

  /** Of several writes to one record, the last stands. Finished records stay on devices until `keepUntil` at least. */
  async write(writes: readonly Write[], keepUntil: Instant = ''): Promise<void> {
    const latest = [...new Map(writes.map((write) => [`${write.entity} ${write.id}`, write])).values()];
    const rows = latest
      .filter((write) => !isImportedHistory(write))
      .map((write) => recordRow(this.id, write, this.nextVersion(), keepUntil));
    await this.keepRetired(rows.filter((row) => row.leaves_at));
    await upsertRecords(this.db, rows);
    await indexTimeline(this.db, this.id, latest);
    if (latest.some(({ entity }) => entity === 'user')) this.accessChanged();
  }

  /** Takes some records whose time has come off devices, with their lines. Returns whether more may be due. */
  async retireSome(now: Instant): Promise<boolean> {
    const live = this.db.selectFrom('records').selectAll().where('site_id', '=', this.id);
    const due = await live
      .where('state', '=', 'live')
      .where('entity', 'in', entities)
      .where('leaves_at', '<=', now)
      .limit(retiredAtOnce)
      .execute();
    const workIds = due
      .filter(({ entity }) => entity === 'workOrder' || entity === 'workHistory')
      .map(({ id }) => id);
    const lines = await forKeys(workIds, (some) =>
      live.where('parent_key', 'in', some).where('entity', 'in', lineEntities),
    );
    await upsertRecords(
      this.db,
      [...due, ...lines].map((row) => ({
        ...row,
        state: 'gone',
        leaves_at: null,
        version: this.nextVersion(),
      })),
    );
    return due.length === retiredAtOnce;
  }

  /** Stores the new version. Returns whether there is anything to announce. */
  async finish(): Promise<boolean> {
    const { id, version, access_version } = this.row;
    if (version === this.locked.version && access_version === this.locked.access_version) return false;
    await this.db.updateTable('sites').set({ version, access_version }).where('id', '=', id).execute();
    return true;
  }

  /** Late work may touch a retired job, which must not return to devices without its lines. */
  private async keepRetired(finished: RecordRow[]): Promise<void> {
    const before = await forKeys(finished, (some) =>
      this.db
        .selectFrom('records')
        .select(['entity', 'id', 'state'])
        .where(
          'id',
          'in',
          some.map(({ id }) => id),
        )
        .where('site_id', '=', this.id)
        .where('data', 'is not', null),
    );
    const retired = new Set(
      before.filter(({ state }) => state === 'gone').map(({ entity, id }) => `${entity} ${id}`),
    );
    for (const row of finished) {
      if (retired.has(`${row.entity} ${row.id}`)) Object.assign(row, { state: 'gone', leaves_at: null });
    }
  }
}

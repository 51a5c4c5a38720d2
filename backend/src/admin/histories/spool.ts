import type { PastWork } from '@millwright/domain';
import Database from 'better-sqlite3';

import type { HistoryReferenceRow, ShortlistRow } from '../../db/tables';
import { positionOf, siteList } from '../../timeline/rows';

export type ListEntry = Pick<ShortlistRow, 'list' | 'position'>;

type Stored = [
  assetId: string,
  completedAt: string,
  id: string,
  reference: string | null,
  description: string,
  cause: string | null,
  actionTaken: string | null,
  downtimeMinutes: number,
  cost: string,
  planned: number,
];

const entity = 'workHistory';
const listOf = (siteId: string, planned: boolean): string => siteList(siteId, planned ? 'job' : 'direct');

const historyColumns =
  'asset_id, completed_at, id, reference, description, cause, action, downtime, cost, planned';

/**
 * A scratch database that keeps a long file's rows out of memory. SQLite deletes it, even after a kill.
 * It gives them back in the order of each table that they go into. Written in any other order, every
 * step would touch pages all over that table, and the time would grow far faster than the file.
 */
export class Spool {
  /** The assets that lose a history to a correction. */
  readonly correctedAssets = new Set<string>();
  // Keys arrive in no order, so they have a cache of their own that holds most of them.
  private readonly db = new Database('').exec(`
    pragma page_size = 16384;
    pragma journal_mode = off;
    pragma cache_size = -8000;
    create table history (site_id, new_key, ${historyColumns});
    create table replaced (id, list, position);
    attach '' as keys;
    pragma keys.journal_mode = off;
    pragma keys.cache_size = -48000;
    create table keys.seen (key primary key, first_row, times) without rowid;
    begin`);
  private readonly insertKey = this.db.prepare('insert or ignore into seen values (?, ?, 1)');
  private readonly countKey = this.db.prepare<[string], { firstRow: number; times: number }>(
    'update seen set times = times + 1 where key = ? returning first_row as firstRow, times',
  );
  private readonly insertHistory = this.db.prepare<[siteId: string, newKey: string | null, ...Stored]>(
    `insert into history values (?, ?, ${historyColumns.replace(/\w+/g, '?')})`,
  );

  private readonly insertReplaced = this.db.prepare('insert into replaced values (?, ?, ?)');

  /** Counts one more row with this key. */
  see(key: string, row: number): { firstRow: number; times: number } {
    const repeat = this.insertKey.run(key, row).changes === 0 ? this.countKey.get(key) : undefined;
    return repeat ?? { firstRow: row, times: 1 };
  }

  /** `newKey` is the key of a reference that the store does not know yet. */
  add(siteId: string, work: PastWork, newKey?: string): void {
    this.insertHistory.run(
      siteId,
      newKey ?? null,
      work.assetId,
      work.completedAt,
      work.id,
      work.reference ?? null,
      work.description,
      work.cause ?? null,
      work.actionTaken ?? null,
      work.downtimeMinutes,
      work.cost,
      Number(work.planned),
    );
  }

  /** Notes a stored history that one of these corrects. */
  replace(siteId: string, { id, assetId, completedAt, planned }: PastWork): void {
    this.correctedAssets.add(assetId);
    this.insertReplaced.run(id, listOf(siteId, planned), positionOf(completedAt, id, entity));
  }

  *byAsset(): Generator<PastWork> {
    for (const row of this.read<Stored>(`select ${historyColumns} from history order by 1, 2, 3`)) {
      const [assetId, completedAt, id, reference, description, cause, action, minutes, cost, planned] = row;
      yield {
        id,
        reference: reference ?? undefined,
        assetId,
        completedAt,
        description,
        cause: cause ?? undefined,
        actionTaken: action ?? undefined,
        downtimeMinutes: minutes,
        cost,
        planned: planned === 1,
      };
    }
  }

  *siteListRows(batch: number): Generator<ShortlistRow> {
    for (const [site_id, planned, at, id] of this.read<[string, number, string, string]>(
      'select site_id, planned, completed_at, id from history order by 1, 2, 3, 4',
    )) {
      const list = listOf(site_id, planned === 1);
      yield { list, position: positionOf(at, id, entity), site_id, entity, id, batch };
    }
  }

  *newReferences(): Generator<HistoryReferenceRow> {
    for (const [reference, history_id] of this.read<[string, string]>(
      'select new_key, id from history where new_key is not null order by 1',
    ))
      yield { reference, history_id };
  }

  *replacedIds(): Generator<string> {
    for (const [id] of this.read<[string]>('select id from replaced order by 1')) yield id;
  }

  replacedListEntries(): Iterable<ListEntry> {
    return this.db.prepare<[], ListEntry>('select list, position from replaced order by 1, 2').iterate();
  }

  close(): void {
    this.db.close();
  }

  private read<Row>(query: string): Iterable<Row> {
    return this.db.prepare<[], Row>(query).raw().iterate();
  }
}

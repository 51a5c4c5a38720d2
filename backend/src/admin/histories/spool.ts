import type { PastWork } from '@millwright/domain';
import Database from 'better-sqlite3';

export interface SpooledHistory {
  siteId: string;
  work: PastWork;
  /** If it corrects a stored history, the asset that that one is on. */
  replacesOn?: string;
}

/** A scratch database that keeps a long file's rows out of memory. SQLite deletes it, even after a kill. */
export class Spool {
  private readonly db = new Database('').exec(`
    pragma journal_mode = off;
    pragma cache_size = -8000;
    create table seen (key text primary key, first_row integer, times integer) without rowid;
    create table history (asset_id text, completed_at text, replaced_id text, data text);
    begin`);
  private readonly insertKey = this.db.prepare('insert or ignore into seen values (?, ?, 1)');
  private readonly countKey = this.db.prepare<[string], { firstRow: number; times: number }>(
    'update seen set times = times + 1 where key = ? returning first_row as firstRow, times',
  );
  private readonly insertHistory = this.db.prepare('insert into history values (?, ?, ?, ?)');

  /** Counts one more row with this key. */
  see(key: string, row: number): { firstRow: number; times: number } {
    const repeat = this.insertKey.run(key, row).changes === 0 ? this.countKey.get(key) : undefined;
    return repeat ?? { firstRow: row, times: 1 };
  }

  add(history: SpooledHistory): void {
    const { id, assetId, completedAt } = history.work;
    this.insertHistory.run(assetId, completedAt, history.replacesOn ? id : null, JSON.stringify(history));
  }

  /** In the order of the store's own index, which is by far the quickest order to write them in. */
  *byAsset(): Generator<SpooledHistory> {
    const rows = this.db.prepare<[], string>('select data from history order by asset_id, completed_at');
    for (const data of rows.pluck().iterate()) yield JSON.parse(data);
  }

  *replacedIds(perPage: number): Generator<string[]> {
    const page: string[] = [];
    const ids = this.db.prepare<[], string>('select replaced_id from history where replaced_id is not null');
    for (const id of ids.pluck().iterate()) if (page.push(id) === perPage) yield page.splice(0);
    if (page.length > 0) yield page;
  }

  close(): void {
    this.db.close();
  }
}

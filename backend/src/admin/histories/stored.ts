import type { WorkHistory } from '@millwright/domain';

import { forKeys } from '../../db/bulk';
import type { Db, TimelineRow } from '../../db/tables';
import { parseRecord } from '../../records/rows';
import { isPublished } from '../../timeline/rows';
import type { Placed } from '../import/catalogue';

const pageSize = 2000;

export type StoredHistories = Map<string, Placed<'workHistory'>>;

const byKey = (rows: (Pick<TimelineRow, 'site_id' | 'data'> & { key: string })[]): StoredHistories =>
  new Map(
    rows.map(({ key, site_id, data }) => [
      key,
      { siteId: site_id, record: parseRecord<'workHistory'>(data) },
    ]),
  );

/** Imported or recorded in the app, at any site. */
export async function historiesById(db: Db, ids: readonly string[]): Promise<StoredHistories> {
  const histories = db
    .selectFrom('timeline')
    .select(['id as key', 'site_id', 'data'])
    .where('entity', '=', 'workHistory')
    .where(isPublished);
  return byKey(await forKeys(ids, (some) => histories.where('id', 'in', some)));
}

export async function historiesByReference(db: Db, keys: readonly string[]): Promise<StoredHistories> {
  const histories = db
    .selectFrom('history_references')
    .innerJoin('timeline', 'id', 'history_id')
    .select(['reference as key', 'site_id', 'data'])
    .where('entity', '=', 'workHistory')
    .where(isPublished);
  return byKey(await forKeys(keys, (some) => histories.where('reference', 'in', some)));
}

/** An asset's approved histories, oldest first: as they show now, or as they will once `batch` is published. */
export async function* approvedHistories(
  db: Db,
  assetId: string,
  batch?: number,
): AsyncGenerator<WorkHistory> {
  const approved = db
    .selectFrom('timeline')
    .select(['position', 'data'])
    .where('asset_id', '=', assetId)
    .where('status', '=', 'approved')
    .where((row) =>
      batch
        ? row.or([row('replaced_in', 'is', null), row('replaced_in', '>', batch)])
        : row.and([isPublished]),
    )
    .orderBy('position')
    .limit(pageSize);
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: { position: string; data: string }[] = await approved.where('position', '>', after).execute();
    for (const { data } of page) yield parseRecord<'workHistory'>(data);
    after = page[pageSize - 1]?.position;
  }
}

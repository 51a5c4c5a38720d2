import type { WorkHistory } from '@millwright/domain';

import { forKeys } from '../../db/bulk';
import type { Db } from '../../db/tables';
import { isPublished } from '../../timeline/rows';
import type { Placed } from '../import/catalogue';

const pageSize = 2000;

/** Imported or recorded in the app, at any site. */
export async function findHistories(
  db: Db,
  ids: readonly string[],
): Promise<Map<string, Placed<'workHistory'>>> {
  const histories = db
    .selectFrom('timeline')
    .select(['id', 'site_id', 'data'])
    .where('entity', '=', 'workHistory');
  const rows = await forKeys(ids, (some) => histories.where('id', 'in', some).where(isPublished));
  return new Map(rows.map(({ id, site_id, data }) => [id, { siteId: site_id, record: JSON.parse(data) }]));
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
    for (const { data } of page) yield JSON.parse(data);
    after = page[pageSize - 1]?.position;
  }
}

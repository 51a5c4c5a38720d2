import { type AssetSummary, type Site, SummaryBuilder } from '@millwright/domain';

import type { Store } from '../../db/store';
import type { Db } from '../../db/tables';
import { readAll } from '../../records/read';
import { lockSites } from '../../records/write';
import { approvedHistories } from './stored';

/** An asset's summary worked out afresh, since a history cannot be taken back out of one. */
export async function foldAsset(db: Db, site: Site, assetId: string, batch?: number): Promise<AssetSummary> {
  const builder = new SummaryBuilder(site.timeZone);
  for await (const history of approvedHistories(db, assetId, batch)) builder.addHistory(history);
  return builder.build(assetId);
}

/** Summaries count by the site's days and months, which move when its time zone is corrected. */
export async function refoldSummaries(store: Store, site: Site): Promise<void> {
  for (const { id } of await readAll(store.db, site.id, 'assetSummary')) {
    await lockSites(store, [site.id], async ({ db, write }) =>
      write(site.id, [{ entity: 'assetSummary', id, record: await foldAsset(db, site, id) }]),
    );
  }
}

import { type AssetSummary, type Site, SummaryBuilder, type Write } from '@millwright/domain';

import { chunked } from '../../db/bulk';
import type { Store } from '../../db/store';
import type { Db } from '../../db/tables';
import { readAll, readListed } from '../../records/read';
import { lockSites } from '../../records/write';
import { Steps } from '../import/steps';
import { approvedHistories } from './stored';

const assetsPerStep = 100;

// A history cannot be taken back out of a summary, so a correction means folding the asset afresh.
// That is done in two parts, as an asset may have too many imported histories to fold under a lock.

/** What an asset's imported histories add up to. Only an import changes it, so it needs no lock. */
export async function foldImported(
  db: Db,
  site: Site,
  assetId: string,
  batch?: number,
): Promise<AssetSummary> {
  const builder = new SummaryBuilder(site.timeZone);
  for await (const history of approvedHistories(db, assetId, batch))
    if (history.imported) builder.addHistory(history);
  return builder.build(assetId);
}

/** Adds the work that was recorded in the app and approved. */
export async function withRecorded(db: Db, site: Site, imported: AssetSummary): Promise<AssetSummary> {
  const builder = new SummaryBuilder(site.timeZone).addSummary(imported);
  for (const history of await readListed(db, site.id, 'workHistory', 'parent', [imported.id]))
    if (history.status === 'approved') builder.addHistory(history);
  return builder.build(imported.id);
}

export const summaryWrite = (record: AssetSummary): Write => ({
  entity: 'assetSummary',
  id: record.id,
  record,
});

/** Summaries count by the site's days and months, which move when its time zone is corrected. */
export async function refoldSummaries(store: Store, site: Site): Promise<void> {
  const steps = new Steps(store);
  for (const some of chunked(await readAll(store.db, site.id, 'assetSummary'), assetsPerStep)) {
    const imported: AssetSummary[] = [];
    for (const { id } of some) imported.push(await foldImported(store.db, site, id));
    await steps.one(() =>
      lockSites(store, [site.id], async ({ db, write }) => {
        const summaries: AssetSummary[] = [];
        for (const part of imported) summaries.push(await withRecorded(db, site, part));
        await write(site.id, summaries.map(summaryWrite));
      }),
    );
  }
}

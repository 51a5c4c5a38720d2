import { type AssetSummary, importedHistory, type Site, SummaryBuilder } from '@millwright/domain';
import { sql } from 'kysely';

import type { Store } from '../../db/store';
import type { Db, TimelineRow } from '../../db/tables';
import { lockSites } from '../../records/write';
import { timelineRow } from '../../timeline/rows';
import type { Catalogue } from '../import/catalogue';
import { catchUp, readHoldings, siteNamed, type Snapshot } from '../import/holdings';
import type { RunOptions } from '../import/import-records';
import { progressOf } from '../import/progress';
import type { Table } from '../import/table';
import type { HistoryColumns } from '../kinds/histories';
import { newTally, type Tally } from '../kinds/kind';
import { Batch, rowsPerStep } from './batch';
import { classifyHistories } from './classify';
import { Spool } from './spool';
import { foldImported, summaryWrite, withRecorded } from './summaries';

/** What an import does to the summaries, by asset id. */
interface Effects {
  gains: Map<string, AssetSummary>;
  /** Assets that lose a history to a correction. */
  losers: Set<string>;
}

type SiteOfAsset = (assetId: string) => Site;

function sitesOfAssets(catalogue: Catalogue): SiteOfAsset {
  const sites = new Map(
    catalogue.all('asset').map(({ siteId, record }) => [record.id, catalogue.site(siteId)]),
  );
  return (assetId) => sites.get(assetId) as Site;
}

/** The spooled rows as the timeline stores them. Fills in `gains` as it goes. */
function* timelineRows(
  spool: Spool,
  batch: Batch,
  siteOf: SiteOfAsset,
  gains: Effects['gains'],
): Generator<TimelineRow> {
  let asset: { id: string; site: Site; gain: SummaryBuilder } | undefined;
  const finishAsset = (): unknown => asset && gains.set(asset.id, asset.gain.build(asset.id));

  for (const work of spool.byAsset()) {
    if (asset?.id !== work.assetId) {
      finishAsset();
      const site = siteOf(work.assetId);
      asset = { id: work.assetId, site, gain: new SummaryBuilder(site.timeZone) };
    }
    const history = importedHistory(work);
    asset.gain.addHistory(history);
    yield timelineRow(asset.site.id, 'workHistory', history, {
      batch: batch.number,
      stored: { imported: true, ...work },
    });
  }
  finishAsset();
}

/** Works the summaries out beforehand, so that the lock is held only to redo those with work approved meanwhile. */
async function publish(
  store: Store,
  batch: Batch,
  snapshot: Snapshot,
  siteOf: SiteOfAsset,
  { gains, losers }: Effects,
): Promise<void> {
  const { catalogue } = snapshot;
  const storedSummary = (id: string): AssetSummary | undefined =>
    catalogue.get(siteOf(id).id, 'assetSummary', id);
  const refolded = new Map<string, AssetSummary>();
  for (const id of losers) refolded.set(id, await foldImported(store.db, siteOf(id), id, batch.number));

  async function summaryOf(db: Db, id: string): Promise<AssetSummary> {
    const [site, imported, stored, gain] = [siteOf(id), refolded.get(id), storedSummary(id), gains.get(id)];
    if (imported) return withRecorded(db, site, imported);
    if (gain && !stored) return gain;
    return new SummaryBuilder(site.timeZone).addSummary(stored).addSummary(gain).build(id);
  }

  await catchUp(store.db, snapshot, ['assetSummary']);
  const planned: { id: string; record: AssetSummary; before?: AssetSummary }[] = [];
  for (const id of new Set([...gains.keys(), ...losers]))
    planned.push({ id, before: storedSummary(id), record: await summaryOf(store.db, id) });
  const siteIds = new Set(planned.map(({ id }) => siteOf(id).id));

  await lockSites(store, [...siteIds], async ({ db, write }) => {
    await catchUp(db, snapshot, ['assetSummary']);
    for (const asset of planned)
      if (storedSummary(asset.id) !== asset.before) asset.record = await summaryOf(db, asset.id);
    for (const siteId of siteIds) {
      const own = planned.filter(({ id }) => siteOf(id).id === siteId);
      await write(
        siteId,
        own.map(({ record }) => summaryWrite(record)),
      );
    }
    await batch.publish(db);
  });
}

export async function importHistories(
  store: Store,
  table: Table<HistoryColumns>,
  options: RunOptions,
): Promise<Tally> {
  const snapshot = await readHoldings(store, ['asset', 'assetSummary']);
  const { catalogue } = snapshot;
  const result = newTally();
  const spool = new Spool();
  try {
    await classifyHistories(table, {
      ...result,
      db: store.db,
      catalogue,
      spool,
      site: siteNamed(catalogue, options.site),
      progress: progressOf('Checked', undefined, options.say),
    });
    table.problems.throwIfAny();
    if (options.dryRun) return result;

    const changed = result.tally.added + result.tally.updated;
    const siteOf = sitesOfAssets(catalogue);
    const effects: Effects = { gains: new Map(), losers: spool.correctedAssets };
    const batch = await Batch.begin(store);
    await batch.stage(timelineRows(spool, batch, siteOf, effects.gains), spool, {
      written: progressOf('Written', changed, options.say),
      listed: progressOf('Indexed', changed, options.say),
    });
    if (store.engine === 'postgres' && changed > rowsPerStep)
      await sql`analyze timeline, shortlists, history_references`.execute(store.db);
    if (changed > 0) await publish(store, batch, snapshot, siteOf, effects);
    await batch.end(spool);
    return result;
  } finally {
    spool.close();
  }
}

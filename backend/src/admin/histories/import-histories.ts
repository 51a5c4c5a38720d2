import { type AssetSummary, importedHistory, SummaryBuilder } from '@millwright/domain';
import { sql } from 'kysely';

import type { Store } from '../../db/store';
import type { TimelineRow } from '../../db/tables';
import { lockSites } from '../../records/write';
import { timelineRow } from '../../timeline/rows';
import type { Catalogue } from '../import/catalogue';
import { catchUp, readHoldings, siteNamed, type Snapshot } from '../import/holdings';
import type { RunOptions } from '../import/import-records';
import { progressOf } from '../import/progress';
import type { Table } from '../import/table';
import type { HistoryColumns } from '../kinds/histories';
import { newTally, type Tally } from '../kinds/kind';
import { Batch } from './batch';
import { classifyHistories } from './classify';
import { Spool } from './spool';
import { findHistories } from './stored';
import { foldAsset } from './summaries';

const rowsPerStep = 4000;

/** By asset id. An asset that loses a history has no summary here, and is folded afresh. */
type Summaries = Map<string, { siteId: string; summary?: AssetSummary }>;

/** Writes the spooled rows, adding each to the summary that its asset had when the import began. */
async function stageAll(
  batch: Batch,
  spool: Spool,
  catalogue: Catalogue,
  progress: (done: number) => void,
): Promise<Summaries> {
  const summaries: Summaries = new Map();
  const losers: Summaries = new Map();
  const [rows, replacedIds]: [TimelineRow[], string[]] = [[], []];
  let asset: { id: string; siteId: string; builder: SummaryBuilder } | undefined;
  const finishAsset = (): unknown =>
    asset && summaries.set(asset.id, { siteId: asset.siteId, summary: asset.builder.build(asset.id) });
  let done = 0;

  for (const { siteId, work, replacesOn } of spool.byAsset()) {
    if (asset?.id !== work.assetId) {
      finishAsset();
      const builder = new SummaryBuilder(catalogue.site(siteId).timeZone);
      asset = {
        id: work.assetId,
        siteId,
        builder: builder.addSummary(catalogue.get(siteId, 'assetSummary', work.assetId)),
      };
    }
    const history = importedHistory(work);
    asset.builder.addHistory(history);
    if (replacesOn) {
      losers.set(replacesOn, { siteId });
      replacedIds.push(history.id);
    }
    if (rows.push(timelineRow(siteId, 'workHistory', history, batch.number)) < rowsPerStep) continue;
    await batch.stage(rows.splice(0), replacedIds.splice(0));
    progress((done += rowsPerStep));
  }
  finishAsset();
  if (rows.length > 0) await batch.stage(rows, replacedIds);
  return new Map([...summaries, ...losers]);
}

async function publish(store: Store, batch: Batch, snapshot: Snapshot, summaries: Summaries): Promise<void> {
  const { catalogue } = snapshot;
  const planned: { id: string; siteId: string; record: AssetSummary; before?: AssetSummary }[] = [];
  for (const [id, { siteId, summary }] of summaries) {
    const record = summary ?? (await foldAsset(store.db, catalogue.site(siteId), id, batch.number));
    planned.push({ id, siteId, record, before: catalogue.get(siteId, 'assetSummary', id) });
  }
  const siteIds = new Set(planned.map(({ siteId }) => siteId));

  await lockSites(store, [...siteIds], async ({ db, write }) => {
    await catchUp(db, snapshot, ['assetSummary']);
    for (const asset of planned) {
      const approvedMeanwhile = catalogue.get(asset.siteId, 'assetSummary', asset.id) !== asset.before;
      if (approvedMeanwhile)
        asset.record = await foldAsset(db, catalogue.site(asset.siteId), asset.id, batch.number);
    }
    for (const siteId of siteIds) {
      const own = planned.filter((asset) => asset.siteId === siteId);
      await write(
        siteId,
        own.map(({ id, record }) => ({ entity: 'assetSummary', id, record })),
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
      catalogue,
      spool,
      site: siteNamed(catalogue, options.site),
      find: (ids) => findHistories(store.db, ids),
      progress: progressOf('Checked', table.rowCount, options.say),
    });
    table.problems.throwIfAny();
    if (options.dryRun) return result;

    const { added, updated } = result.tally;
    const batch = await Batch.begin(store);
    const summaries = await stageAll(
      batch,
      spool,
      catalogue,
      progressOf('Written', added + updated, options.say),
    );
    await batch.finishStaging();
    if (store.engine === 'postgres' && added + updated > rowsPerStep)
      await sql`analyze timeline`.execute(store.db);
    if (summaries.size > 0) await publish(store, batch, snapshot, summaries);
    for (const ids of spool.replacedIds(rowsPerStep)) await batch.tidy(ids);
    await batch.end();
    return result;
  } finally {
    spool.close();
  }
}

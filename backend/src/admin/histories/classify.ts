import { hash } from 'node:crypto';

import type { Site, WorkHistory } from '@millwright/domain';

import { quoted, reject } from '../cells/cell-problem';
import type { Values } from '../cells/columns';
import { instantOf } from '../cells/dates';
import { keyOf } from '../cells/text';
import type { Catalogue, Placed } from '../import/catalogue';
import type { Row, Table } from '../import/table';
import type { HistoryColumns } from '../kinds/histories';
import type { Tally } from '../kinds/kind';
import { atChosenSite, optional, remark, required } from '../kinds/rows';
import type { Spool, SpooledHistory } from './spool';

type Work = SpooledHistory['work'];
type Stored = Placed<'workHistory'>;

export interface Sorting extends Tally {
  catalogue: Catalogue;
  site?: Site;
  spool: Spool;
  /** Imported histories by their key. */
  findImported(keys: string[]): Promise<Map<string, Stored>>;
  /** Those of these ids that belong to histories recorded in the app. */
  findRecorded(ids: string[]): Promise<Set<string>>;
  progress(done: number): void;
}

const rowsPerLookup = 500;

const contentOf = (work: Work | WorkHistory): string =>
  JSON.stringify([
    work.assetId,
    work.completedAt,
    work.description,
    work.cause,
    work.actionTaken,
    work.downtimeMinutes,
    work.cost,
    work.planned,
  ]);

function workFrom(
  sorting: Sorting,
  given: Values<HistoryColumns>,
  before?: Stored,
): { siteId: string; work: Work } {
  const { catalogue } = sorting;
  const stored = before?.record;
  const assetCode =
    given.asset ?? (before && catalogue.get(before.siteId, 'asset', before.record.assetId)?.code);
  const { siteId, record: asset } = atChosenSite(sorting, 'asset', required(assetCode, 'asset'));
  if (before && before.siteId !== siteId)
    reject(
      `${quoted(given.reference ?? '')} is already a history at ${catalogue.site(before.siteId).code}`,
      'reference',
    );
  const { timeZone } = catalogue.site(siteId);
  const completedAt = given.completedAt
    ? instantOf(given.completedAt, timeZone, 'start')
    : stored?.completedAt;
  const work = {
    reference: stored?.reference ?? given.reference ?? undefined,
    assetId: asset.id,
    completedAt: required(completedAt, 'completedAt'),
    description: required(given.description ?? stored?.description, 'description'),
    cause: optional(given.cause, stored?.cause),
    actionTaken: optional(given.actionTaken, stored?.actionTaken),
    downtimeMinutes: optional(given.downtimeMinutes, stored?.downtimeMinutes) ?? 0,
    cost: optional(given.cost, stored?.cost) ?? '0.00',
    planned: optional(given.planned, stored?.planned) ?? false,
  };
  return { siteId, work };
}

/** A row with no reference is known by its content and by how many like it came before, so that all count. */
function keyFor(sorting: Sorting, { number, values }: Row<HistoryColumns>): string {
  if (values.reference) {
    const key = `r:${keyOf(values.reference)}`;
    const { firstRow, times } = sorting.spool.see(key, number);
    return times === 1 ? key : reject(`${quoted(values.reference)} is also on row ${firstRow}`, 'reference');
  }
  const content = hash('sha256', contentOf(workFrom(sorting, values).work), 'base64url').slice(0, 20);
  return `c:${content}:${sorting.spool.see(content, number).times}`;
}

async function classifySome(
  sorting: Sorting,
  table: Table<HistoryColumns>,
  rows: Row<HistoryColumns>[],
): Promise<void> {
  const { tally, spool } = sorting;
  const keyed = rows.flatMap((row) => {
    try {
      return { row, key: keyFor(sorting, row) };
    } catch (thrown) {
      table.problems.note(row.number, thrown, row.rejected);
      return [];
    }
  });
  const imported = await sorting.findImported(keyed.map(({ key }) => key));
  const recorded = await sorting.findRecorded(rows.flatMap(({ values }) => values.reference ?? []));

  for (const { row, key } of keyed) {
    if (recorded.has(row.values.reference ?? '')) {
      remark(sorting, 'Histories recorded in the app, which an import never changes');
      tally.unchanged += 1;
      continue;
    }
    try {
      const before = imported.get(key);
      const { siteId, work } = workFrom(sorting, row.values, before);
      const outcome = !before
        ? 'added'
        : contentOf(before.record) === contentOf(work)
          ? 'unchanged'
          : 'updated';
      tally[outcome] += 1;
      if (outcome !== 'unchanged' && table.problems.count === 0)
        spool.add({ siteId, key, work, replaces: before?.record.id });
    } catch (thrown) {
      table.problems.note(row.number, thrown, row.rejected);
    }
  }
}

/** Checks every row against the store, and spools those that are new or changed. It writes nothing else. */
export async function classifyHistories(table: Table<HistoryColumns>, sorting: Sorting): Promise<void> {
  const rows: Row<HistoryColumns>[] = [];
  let done = 0;
  for await (const row of table.rows()) {
    if (rows.push(row) < rowsPerLookup) continue;
    await classifySome(sorting, table, rows.splice(0));
    sorting.progress((done += rowsPerLookup));
  }
  await classifySome(sorting, table, rows);
}

import { hash } from 'node:crypto';

import { derivedId, type PastWork, type Site } from '@millwright/domain';

import { quoted, reject } from '../cells/cell-problem';
import type { Values } from '../cells/columns';
import { instantOf } from '../cells/dates';
import { keyOf } from '../cells/text';
import type { Catalogue, Placed } from '../import/catalogue';
import type { Row, Table } from '../import/table';
import type { HistoryColumns } from '../kinds/histories';
import type { Tally } from '../kinds/kind';
import { atChosenSite, optional, remark, required } from '../kinds/rows';
import type { Spool } from './spool';

type Work = Omit<PastWork, 'id'>;
type Stored = Placed<'workHistory'>;

export interface Sorting extends Tally {
  catalogue: Catalogue;
  site?: Site;
  spool: Spool;
  /** Stored histories by their id. */
  find(ids: string[]): Promise<Map<string, Stored>>;
  progress(done: number): void;
}

const rowsPerLookup = 500;

const digest = (text: string): string => hash('sha256', text, 'base64url').slice(0, 16);

const contentOf = (work: Work): string =>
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
function idFor(sorting: Sorting, { number, values }: Row<HistoryColumns>): string {
  if (values.reference) {
    const key = keyOf(values.reference);
    const { firstRow, times } = sorting.spool.see(`reference ${key}`, number);
    if (times > 1) reject(`${quoted(values.reference)} is also on row ${firstRow}`, 'reference');
    return derivedId('ref', digest(key));
  }
  const content = digest(contentOf(workFrom(sorting, values).work));
  return derivedId('row', derivedId(content, sorting.spool.see(content, number).times));
}

async function classifySome(
  sorting: Sorting,
  table: Table<HistoryColumns>,
  rows: Row<HistoryColumns>[],
): Promise<void> {
  const { tally, spool } = sorting;
  const keyed = rows.flatMap((row) => {
    try {
      return { row, id: idFor(sorting, row) };
    } catch (thrown) {
      table.problems.note(row.number, thrown, row.rejected);
      return [];
    }
  });
  // An export gives work that was recorded in the app its own id as its reference.
  const stored = await sorting.find(
    keyed.flatMap(({ row, id }) => (row.values.reference ? [id, row.values.reference] : id)),
  );

  for (const { row, id } of keyed) {
    if (stored.has(row.values.reference ?? '')) {
      remark(sorting, 'Histories recorded in the app, which an import never changes');
      tally.unchanged += 1;
      continue;
    }
    try {
      const before = stored.get(id);
      const { siteId, work } = workFrom(sorting, row.values, before);
      const outcome = !before
        ? 'added'
        : contentOf(before.record) === contentOf(work)
          ? 'unchanged'
          : 'updated';
      tally[outcome] += 1;
      if (outcome !== 'unchanged' && table.problems.count === 0)
        spool.add({ siteId, work: { id, ...work }, replacesOn: before?.record.assetId });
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

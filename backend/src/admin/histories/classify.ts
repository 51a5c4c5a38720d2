import { hash } from 'node:crypto';

import { derivedId, type PastWork, type Site } from '@millwright/domain';

import type { Db } from '../../db/tables';
import { keyOf } from '../../key-of';
import { quoted, reject } from '../cells/cell-problem';
import type { Values } from '../cells/columns';
import { instantOf } from '../cells/dates';
import type { Catalogue, Placed } from '../import/catalogue';
import type { Row, Table } from '../import/table';
import type { HistoryColumns } from '../kinds/histories';
import type { Outcome, Tally } from '../kinds/kind';
import { atChosenSite, optional, remark, required } from '../kinds/rows';
import type { Spool } from './spool';
import { historiesById, historiesByReference } from './stored';

type Stored = Placed<'workHistory'>;

interface PlacedWork {
  siteId: string;
  work: PastWork;
}

export interface Sorting extends Tally {
  db: Db;
  catalogue: Catalogue;
  site?: Site;
  spool: Spool;
  progress(done: number): void;
}

const rowsPerLookup = 500;

const digest = (text: string): string => hash('sha256', text, 'base64url').slice(0, 16);

const contentOf = (work: PastWork): string =>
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

/** Its id is left for the caller, since it may follow from the content. */
function workFrom(sorting: Sorting, given: Values<HistoryColumns>, before?: Stored): PlacedWork {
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
    id: '',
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

/** Ids sort by asset and day, so that rows written in that order go into the index of ids in order too. */
const idOf = ({ assetId, completedAt }: PastWork, label: string): string =>
  derivedId(assetId.slice(0, 8) + completedAt.slice(0, 10).replaceAll('-', ''), label);

interface Identified {
  row: Row<HistoryColumns>;
  /** Its reference's key or, if it has none, its id. */
  key: string;
  /** What a row with no reference holds, which needs nothing from the store. */
  placed?: PlacedWork;
}

/** A row with no reference is known by its content and by how many like it came before, so that all count. */
function identify(sorting: Sorting, row: Row<HistoryColumns>): Identified {
  const { number, values } = row;
  if (values.reference) {
    const key = keyOf(values.reference);
    const { firstRow, times } = sorting.spool.see(`:${key}`, number);
    if (times > 1) reject(`${quoted(values.reference)} is also on row ${firstRow}`, 'reference');
    return { row, key };
  }
  const placed = workFrom(sorting, values);
  const content = digest(contentOf(placed.work));
  placed.work.id = idOf(placed.work, derivedId(content, sorting.spool.see(content, number).times));
  return { row, key: placed.work.id, placed };
}

function classifyReferenced(sorting: Sorting, { row, key }: Identified, before?: Stored): Outcome {
  const { siteId, work } = workFrom(sorting, row.values, before);
  if (before && contentOf(before.record) === contentOf(work)) return 'unchanged';
  work.id = before?.record.id ?? idOf(work, digest(key));
  sorting.spool.add(siteId, work, before ? undefined : key);
  if (before) sorting.spool.replace(siteId, before.record);
  return before ? 'updated' : 'added';
}

async function classifySome(
  sorting: Sorting,
  table: Table<HistoryColumns>,
  rows: Row<HistoryColumns>[],
): Promise<void> {
  const { db, tally, spool } = sorting;
  const identified = rows.flatMap((row) => {
    try {
      return identify(sorting, row);
    } catch (thrown) {
      table.problems.note(row.number, thrown, row.rejected);
      return [];
    }
  });
  // An export gives work that was recorded in the app its own id as its reference.
  const byId = await historiesById(
    db,
    identified.map(({ row, key }) => row.values.reference ?? key),
  );
  const byReference = await historiesByReference(
    db,
    identified.flatMap(({ key, placed }) => (placed ? [] : key)),
  );

  for (const one of identified) {
    const { row, key, placed } = one;
    if (byId.has(row.values.reference ?? key)) {
      if (!placed) remark(sorting, 'Histories recorded in the app, which an import never changes');
      tally.unchanged += 1;
    } else if (placed) {
      spool.add(placed.siteId, placed.work);
      tally.added += 1;
    } else {
      try {
        tally[classifyReferenced(sorting, one, byReference.get(key))] += 1;
      } catch (thrown) {
        table.problems.note(row.number, thrown, row.rejected);
      }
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

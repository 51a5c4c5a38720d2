import type { Entity, Lookup, RecordOf, Site, Write } from '@millwright/domain';
import type { NotNull, SelectQueryBuilder } from 'kysely';

import { forKeys } from '../db/bulk';
import type { Db, Tables } from '../db/tables';
import { keyOf } from '../key-of';
import { isPublished } from '../timeline/rows';
import { parseRecord } from './rows';

type Stored = SelectQueryBuilder<Tables, 'records', { data: string }>;

const stored = (db: Db, entity: Entity): Stored =>
  db
    .selectFrom('records')
    .select('data')
    .where('entity', '=', entity)
    .where('data', 'is not', null)
    .$narrowType<{ data: NotNull }>();

const atSite = (db: Db, siteId: string, entity: Entity): Stored =>
  stored(db, entity).where('site_id', '=', siteId);

const parseAll = <E extends Entity>(rows: { data: string }[]): RecordOf<E>[] =>
  rows.map(({ data }) => parseRecord<E>(data));

export async function readRecords<E extends Entity>(
  db: Db,
  siteId: string,
  entity: E,
  ids: readonly string[],
): Promise<RecordOf<E>[]> {
  if (entity !== 'workHistory') {
    return parseAll(await forKeys(ids, (some) => atSite(db, siteId, entity).where('id', 'in', some)));
  }
  // Only the timeline holds imported histories as well.
  const histories = db
    .selectFrom('timeline')
    .select('data')
    .where('entity', '=', 'workHistory')
    .where('site_id', '=', siteId)
    .where(isPublished);
  return parseAll(await forKeys(ids, (some) => histories.where('id', 'in', some)));
}

/** The records of any entity that have these ids, imported histories aside. */
export async function readNamed(db: Db, siteId: string, ids: readonly string[]): Promise<Write[]> {
  const rows = await forKeys(ids, (some) =>
    db
      .selectFrom('records')
      .select(['entity', 'id', 'data'])
      .where('id', 'in', some)
      .where('site_id', '=', siteId),
  );
  return rows.flatMap(({ entity, id, data }) =>
    data ? ({ entity, id, record: parseRecord(data) } as Write) : [],
  );
}

export async function readRecord<E extends Entity>(
  db: Db,
  siteId: string,
  entity: E,
  id: string,
): Promise<RecordOf<E> | undefined> {
  return (await readRecords(db, siteId, entity, [id]))[0];
}

export async function readListed<E extends Entity>(
  db: Db,
  siteId: string,
  entity: E,
  lookup: Lookup,
  keys: readonly string[],
): Promise<RecordOf<E>[]> {
  return parseAll(
    await forKeys(keys, (some) => atSite(db, siteId, entity).where(`${lookup}_key`, 'in', some)),
  );
}

/** What devices hold of an entity, under these parents if any are given. It reads no retired record. */
export async function readLive<E extends Entity>(
  db: Db,
  siteId: string,
  entity: E,
  parentIds?: readonly string[],
): Promise<RecordOf<E>[]> {
  const live = atSite(db, siteId, entity).where('state', '=', 'live');
  return parseAll(
    await (parentIds ? forKeys(parentIds, (some) => live.where('parent_key', 'in', some)) : live.execute()),
  );
}

/** Retired records too, but no imported history. */
export async function readAll<E extends Entity>(db: Db, siteId: string, entity: E): Promise<RecordOf<E>[]> {
  return parseAll(
    await atSite(db, siteId, entity).where('state', 'in', ['live', 'gone', 'private']).execute(),
  );
}

export async function readSites(db: Db): Promise<Site[]> {
  return parseAll<'site'>(await stored(db, 'site').where('state', '=', 'live').execute());
}

/** Finds records by code, or jobs by number, at any site. The map is keyed by `keyOf`. */
export async function findByKeys<E extends Entity>(
  db: Db,
  entity: E,
  keys: readonly string[],
): Promise<Map<string, { siteId: string; record: RecordOf<E> }>> {
  const rows = await forKeys([...new Set(keys.map(keyOf))], (some) =>
    stored(db, entity)
      .select(['site_id', 'natural_key'])
      .where('natural_key', 'in', some)
      .$narrowType<{ natural_key: NotNull }>(),
  );
  return new Map(
    rows.map((row) => [row.natural_key, { siteId: row.site_id, record: parseRecord<E>(row.data) }]),
  );
}

import {
  compareText,
  searchWords,
  sinceInstant,
  type Site,
  type TimelineEntry,
  type TimelineFilter,
  untilInstant,
} from '@millwright/domain';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import { chunked } from '../db/bulk';
import type { Db, TimelineRow } from '../db/tables';
import { invalid } from '../http/api-error';
import { type Facet, isPublished, shortlistPrefix, siteList } from './rows';

type Kind = TimelineEntry['kind'];
type Found = Pick<TimelineRow, 'entity' | 'position' | 'data'>;

export interface TimelineQuery extends Omit<TimelineFilter, 'kind'> {
  kinds?: Kind[];
  /** Without these, the histories of the whole site. */
  assetIds?: string[];
  cursor?: string;
  limit: number;
}

/** Lists that an index keeps in order, of which a page is the merge. */
interface Source {
  from: RawBuilder<unknown>;
  position: RawBuilder<string>;
  list: RawBuilder<string>;
  keys: string[];
}

const listsPerStatement = 200;
const like = (column: 'people' | 'parts' | 'search', text: string): RawBuilder<SqlBool> =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

function rarestFacet({ status, partId, engineerId, kinds = [] }: TimelineQuery): Facet | undefined {
  if (status && status !== 'approved') return `status:${status}`;
  if (partId) return `part:${partId}`;
  if (engineerId) return `person:${engineerId}`;
  const [kind] = kinds;
  return kinds.length === 1 && kind !== 'job' && kind !== 'direct' ? `kind:${kind}` : undefined;
}

function sourceOf(siteId: string, query: TimelineQuery): Source {
  const { assetIds, kinds = ['job', 'direct'] } = query;
  const facet = rarestFacet(query);
  if (assetIds && !facet)
    return {
      from: sql`timeline`,
      position: sql.ref('timeline.position'),
      list: sql.ref('asset_id'),
      keys: assetIds,
    };
  return {
    from: sql`shortlists s join timeline on timeline.id = s.id and timeline.entity = s.entity
      and timeline.site_id = s.site_id and timeline.batch = s.batch`,
    position: sql.ref('s.position'),
    list: sql.ref('s.list'),
    keys: facet
      ? (assetIds ?? ['']).map((assetId) => shortlistPrefix(siteId, facet) + assetId)
      : kinds.map((kind) => siteList(siteId, kind)),
  };
}

function positionIn(cursor: string): string {
  const position = Buffer.from(cursor, 'base64url').toString();
  if (!/^\d{4}-[\w:.-]+ [\w~-]+ \w+$/.test(position))
    throw invalid('cursor: must be the cursor of an earlier page');
  return position;
}

function conditionsOf(site: Site, query: TimelineQuery, { position }: Source): Expression<unknown> {
  const { kinds, status, only, engineerId, partId, to, cursor, q = '' } = query;
  // "!" sorts just after the space that ends a position's time.
  const [before] = [cursor && positionIn(cursor), to && `${untilInstant(to, site.timeZone)}!`]
    .filter(Boolean)
    .sort();
  const conditions = [
    before && sql`${position} < ${before}`,
    kinds && sql`kind in (${sql.join(kinds)})`,
    only && sql`${sql.ref(only === 'repairs' ? 'is_repair' : 'has_downtime')} = 1`,
    status && sql`status = ${status}`,
    engineerId && like('people', ` ${engineerId} `),
    partId && like('parts', ` ${partId} `),
    ...searchWords(q).map((word) => like('search', word)),
    sql`timeline.site_id = ${site.id}`,
    isPublished,
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

const newestFirst = (a: { position: string }, b: { position: string }): number =>
  compareText(b.position, a.position);

/** One page, newest first. Paging by position never repeats or skips a row, whatever arrives meanwhile. */
export async function readTimeline(
  db: Db,
  site: Site,
  query: TimelineQuery,
): Promise<{ rows: Found[]; cursor: string | null }> {
  const source = sourceOf(site.id, query);
  const { from, position, list } = source;
  const conditions = conditionsOf(site, query, source);
  // SQLite stops a scan at only one lower bound, so the query must have no other.
  const newest = (
    columns: Expression<unknown>,
    key: unknown,
    above: string,
    most: number,
  ): RawBuilder<Found> =>
    sql`select ${columns} from ${from} where ${list} = ${key} and ${position} > ${above} and ${conditions}
      order by ${position} desc limit ${sql.lit(most)}`;
  const earliest = query.from ? sinceInstant(query.from, site.timeZone) : '';
  const wanted = query.limit + 1;

  // Of many lists, only those with the newest first rows can reach this page.
  let { keys } = source;
  if (keys.length > wanted) {
    const heads: { list: string; position: string }[] = [];
    for (const some of chunked(keys, listsPerStatement)) {
      const lists = sql.join(some.map((key) => sql`(${key})`));
      const { rows } = await sql<(typeof heads)[number]>`select lists.column1 as list,
        (${newest(position, sql.ref('lists.column1'), earliest, 1)}) as position from (values ${lists}) as lists`.execute(
        db,
      );
      heads.push(...rows.filter((head) => head.position));
    }
    keys = heads
      .sort(newestFirst)
      .slice(0, wanted)
      .map((head) => head.list);
  }

  let found: Found[] = [];
  for (const key of keys) {
    const columns = sql`timeline.entity, ${position}, data`;
    const floor = found[wanted - 1]?.position ?? earliest;
    const { rows } = await newest(columns, key, floor, wanted).execute(db);
    found = [...found, ...rows].sort(newestFirst).slice(0, wanted);
  }
  const rows = found.slice(0, query.limit);
  const last = found.length > rows.length ? rows.at(-1) : undefined;
  return { rows, cursor: last ? Buffer.from(last.position).toString('base64url') : null };
}

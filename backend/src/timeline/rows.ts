import {
  type Instant,
  isRepair,
  peopleOf,
  type RecordOf,
  searchTextOf,
  timelineEntities,
  type TimelineEntity,
  type TimelineEntry,
  timelineEntry,
  type Write,
} from '@millwright/domain';
import { sql } from 'kysely';

import { bulkInsert, forKeys } from '../db/bulk';
import type { Db, ShortlistRow, TimelineRow } from '../db/tables';

const publishedBatch = sql`(select published_batch from organisation)`;

/** Hides what an import has staged but not yet published, and what a published one replaced. */
export const isPublished = sql<boolean>`(timeline.batch <= ${publishedBatch} and (timeline.replaced_in is null or timeline.replaced_in > ${publishedBatch}))`;

/** The shortlist that every history is on, and the only one that an imported history is on. */
export const siteList = (siteId: string, kind: TimelineEntry['kind']): string => `${siteId} ${kind}`;

/** A space sorts before every character of an id. The entity's initial letters break a tie of both. */
export const positionOf = (at: Instant, id: string, entity: TimelineEntity): string =>
  `${at} ${id} ${entity.slice(0, 5)}`;

/** A person, a part, a status short of approved, or a kind other than a history. No imported row has any. */
export type Facet = `${'person' | 'part' | 'status' | 'kind'}:${string}`;

/** Followed by an asset's id, or by nothing for the histories of the whole site. */
export const shortlistPrefix = (siteId: string, facet: Facet): string => `${siteId} ${facet} `;

const spaced = (ids: readonly string[]): string => (ids.length > 0 ? ` ${ids.join(' ')} ` : '');
const unspaced = (ids: string): string[] => [...new Set(ids.split(' ').filter(Boolean))];

export function timelineRow<E extends TimelineEntity>(
  siteId: string,
  entity: E,
  record: RecordOf<E>,
  { batch, stored }: { batch: number; stored: object } = { batch: 0, stored: record },
): TimelineRow {
  const entry = timelineEntry(entity, record);
  const history = entry.kind === 'job' || entry.kind === 'direct' ? entry : undefined;
  return {
    site_id: siteId,
    entity,
    id: entry.id,
    batch,
    replaced_in: null,
    asset_id: entry.assetId,
    position: positionOf(entry.at, entry.id, entity),
    kind: entry.kind,
    status: history?.status ?? null,
    is_repair: history && isRepair(history) ? 1 : 0,
    has_downtime: history && history.downtimeMinutes > 0 ? 1 : 0,
    people: spaced(peopleOf(entry)),
    parts: spaced(history?.parts.flatMap(({ partId }) => partId ?? []) ?? []),
    search: searchTextOf(entry),
    data: JSON.stringify(stored),
  };
}

function shortlistRows(row: TimelineRow): ShortlistRow[] {
  const { site_id, entity, id, batch, position, status, asset_id } = row;
  const shared = unspaced(row.people).map((userId): Facet => `person:${userId}`);
  if (status && status !== 'approved') shared.push(`status:${status}`);
  const onAsset = [...shared, ...unspaced(row.parts).map((partId): Facet => `part:${partId}`)];
  if (entity !== 'workHistory') onAsset.push(`kind:${row.kind}`);

  const lists = onAsset.map((facet) => shortlistPrefix(site_id, facet) + asset_id);
  if (entity === 'workHistory')
    lists.push(siteList(site_id, row.kind), ...shared.map((facet) => shortlistPrefix(site_id, facet)));
  return lists.map((list) => ({ list, position, site_id, entity, id, batch }));
}

const upsertTimeline = bulkInsert('timeline', ['id', 'entity', 'site_id', 'batch']);
export const insertShortlists = bulkInsert('shortlists');

/** Brings the timeline and its shortlists in step with these writes. */
export async function indexTimeline(db: Db, siteId: string, writes: readonly Write[]): Promise<void> {
  for (const entity of timelineEntities) {
    const own = writes.filter((write) => write.entity === entity);
    const remove = (table: 'timeline' | 'shortlists', stale: Write[]): Promise<unknown> =>
      forKeys(stale, (some) =>
        db
          .deleteFrom(table)
          .where(
            'id',
            'in',
            some.map(({ id }) => id),
          )
          .where('entity', '=', entity)
          .where('site_id', '=', siteId)
          // A literal, which a parameter is not, lets SQLite use the partial index.
          .where('batch', '=', sql.lit(0)),
      );
    await remove('shortlists', own);
    await remove(
      'timeline',
      own.filter(({ record }) => !record),
    );

    const rows = own.flatMap(({ record }) =>
      record ? timelineRow(siteId, entity, record as RecordOf<typeof entity>) : [],
    );
    await upsertTimeline(db, rows);
    await insertShortlists(db, rows.flatMap(shortlistRows));
  }
}

import {
  type Asset,
  type AssetScope,
  assetsInScope,
  type AssetWorkQuery,
  type AssetWorkResponse,
  can,
  compareText,
  figuresOf,
  isOutstanding,
  MemoryRecords,
  type TimelineEntity,
  timelineEntry,
  toInstant,
} from '@millwright/domain';

import type { Viewer } from '../accounts/sessions';
import type { Db } from '../db/tables';
import { notFound } from '../http/api-error';
import { readListed, readLive, readRecord, readRecords } from '../records/read';
import { parseRecord } from '../records/rows';
import { readTimeline, type TimelineQuery } from './page';

const usualPageRows = 20;

async function readScope(db: Db, siteId: string, asset: Asset, scope: AssetScope): Promise<string[]> {
  const below = new MemoryRecords(true);
  let level = scope === 'components' ? [asset] : [];
  while (level.length > 0) {
    const components = await readListed(
      db,
      siteId,
      'asset',
      'parent',
      level.map(({ id }) => id),
    );
    level = components.filter(({ id }) => !below.get('asset', id));
    for (const component of level) below.set('asset', component.id, component);
  }
  return assetsInScope(asset, scope, (id) => below.list('asset', 'parent', id));
}

/** A requester's timeline is their own requests and inspections. Nothing, if the filter asks for others. */
function asRequester(query: TimelineQuery, userId: string): TimelineQuery | undefined {
  const kinds = (['request', 'inspection'] as const).filter((kind) => query.kinds?.includes(kind) ?? true);
  if (kinds.length === 0 || (query.engineerId ?? userId) !== userId) return undefined;
  return { ...query, kinds, engineerId: userId };
}

export async function readAssetWork(
  db: Db,
  { user, site }: Viewer,
  assetId: string,
  { scope = 'asset', kind, limit = usualPageRows, ...filter }: AssetWorkQuery,
): Promise<AssetWorkResponse> {
  const asset = await readRecord(db, site.id, 'asset', assetId);
  if (!asset) throw notFound('asset');
  const assetIds = await readScope(db, site.id, asset, scope);
  const maintains = can(user.role, 'maintain');

  const asked: TimelineQuery = { ...filter, kinds: kind && [kind], assetIds, limit };
  const allowed = maintains ? asked : asRequester(asked, user.id);
  const { rows, cursor } = allowed ? await readTimeline(db, site, allowed) : { rows: [], cursor: null };
  const timeline = rows.map(({ entity, data }) => timelineEntry(entity, parseRecord<TimelineEntity>(data)));
  if (!maintains) return { open: [], timeline, cursor };

  const summaries = await readRecords(db, site.id, 'assetSummary', assetIds);
  const histories = await readLive(db, site.id, 'workHistory', assetIds);
  const jobs = await readLive(db, site.id, 'workOrder', assetIds);
  return {
    summary: figuresOf(summaries, histories, toInstant(Date.now()), site.timeZone),
    open: jobs.filter(isOutstanding).sort((a, b) => compareText(a.dueAt, b.dueAt) || compareText(a.id, b.id)),
    timeline,
    cursor,
  };
}

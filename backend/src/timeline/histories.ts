import {
  type HistoriesQuery,
  type HistoriesResponse,
  type HistoryDetail,
  historyDetailOf,
  type Site,
} from '@millwright/domain';

import type { Db } from '../db/tables';
import { notFound } from '../http/api-error';
import { GuessingReader } from '../records/guessing-reader';
import { parseRecord } from '../records/rows';
import { readTimeline } from './page';

const usualPageRows = 50;

export async function readHistories(
  db: Db,
  site: Site,
  { assetId, type, limit = usualPageRows, ...filter }: HistoriesQuery,
): Promise<HistoriesResponse> {
  const { rows, cursor } = await readTimeline(db, site, {
    ...filter,
    kinds: type ? [type === 'direct' ? 'direct' : 'job'] : ['job', 'direct'],
    assetIds: assetId ? [assetId] : undefined,
    limit,
  });
  return { items: rows.map(({ data }) => parseRecord<'workHistory'>(data)), cursor };
}

export async function readHistoryDetail(db: Db, siteId: string, id: string): Promise<HistoryDetail> {
  const reader = new GuessingReader(db, siteId);
  let detail: HistoryDetail | undefined;
  do detail = historyDetailOf(reader, id);
  while ((await reader.check(1)) < 1);
  if (!detail) throw notFound('history');
  return detail;
}

import { compareText, type Entity, isOutstanding, lineEntities, seesEverything } from '@millwright/domain';

import type { Viewer } from '../accounts/sessions';
import { forKeys } from '../db/bulk';
import type { Db } from '../db/tables';
import { parseRecord } from '../records/rows';
import type { PageRow } from './page';

const jobsFirst = 500;

/** What a new device needs to draw its first screen: the site, its people, and the user's own jobs. */
export async function readFirstPage(db: Db, { user, site }: Viewer): Promise<PageRow[]> {
  const atSite = db
    .selectFrom('records')
    .select(['entity', 'id', 'version', 'state', 'data'])
    .where('site_id', '=', site.id);
  const live = atSite.where('state', '=', 'live');
  const basics = await live.where('entity', 'in', ['site', 'user', 'timer']).execute();
  if (!seesEverything(user)) return basics;

  const mentioning = await live
    .where('entity', '=', 'workOrder')
    .where('data', 'like', `%"${user.id}"%`)
    .execute();
  const own = mentioning
    .map((row) => ({ row, job: parseRecord<'workOrder'>(row.data ?? '') }))
    .filter(({ job }) => isOutstanding(job) && job.assigneeIds.includes(user.id))
    .sort((a, b) => compareText(a.job.dueAt, b.job.dueAt))
    .slice(0, jobsFirst);

  const related = (
    column: 'id' | 'parent_key',
    keys: string[],
    entities: readonly Entity[],
  ): Promise<PageRow[]> =>
    forKeys([...new Set(keys)], (some) => atSite.where(column, 'in', some).where('entity', 'in', entities));
  const lines = await related(
    'parent_key',
    own.map(({ job }) => job.id),
    lineEntities,
  );
  const assets = await related(
    'id',
    own.map(({ job }) => job.assetId),
    ['asset'],
  );
  return [...basics, ...own.map(({ row }) => row), ...lines, ...assets];
}

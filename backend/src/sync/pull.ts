import type { Viewer } from '../accounts/sessions';
import { readPosition } from '../db/organisation';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import { type Cursor, formatCursor, parseCursor } from './cursor';
import { readFirstPage } from './first-page';
import { pageJson, type PageRow } from './page';

const pageRecords = 4000;
const pageCharacters = 2_000_000;
/** A site this small is sent whole, with no page of the user's own jobs ahead of it. */
const smallSiteRecords = 300;

/** The next records in version order, and whether others follow. */
export async function readChanged(
  db: Db,
  siteId: string,
  { after, since }: Cursor,
  most: number,
): Promise<{ rows: PageRow[]; more: boolean }> {
  const read = (state: 'live' | 'gone', from: number): Promise<PageRow[]> =>
    db
      .selectFrom('records')
      .select(['entity', 'id', 'version', 'state', 'data'])
      .where('state', '=', state)
      .where('site_id', '=', siteId)
      .where('version', '>', from)
      .orderBy('version')
      .limit(most + 1)
      .execute();
  const found = [...(await read('live', after)), ...(await read('gone', Math.max(after, since)))];
  found.sort((a, b) => a.version - b.version);

  let characters = 0;
  const rows = found.filter(({ data }, index) => {
    const fits = index < most && characters < pageCharacters;
    characters += data?.length ?? 0;
    return fits;
  });
  return { rows, more: rows.length < found.length };
}

/** The ids of changes applied after a version: everyone's, or one user's. */
export async function readApplied(db: Db, siteId: string, since: number, userId?: string): Promise<string[]> {
  const all = db
    .selectFrom('receipts')
    .select('change_id')
    .where('site_id', '=', siteId)
    .where('version', '>', since);
  const receipts = await (userId ? all.where('user_id', '=', userId) : all).orderBy('version').execute();
  return receipts.map(({ change_id }) => change_id);
}

/** The next `pullResponse`, as JSON. */
export const pull = (store: Store, viewer: Viewer, cursorText: string | undefined): Promise<string> =>
  store.snapshot(async (db) => {
    const { user, site } = viewer;
    const { epoch, version } = await readPosition(db, site.id);
    const given = parseCursor(cursorText, { epoch, version }, viewer);
    const cursor = given ?? { after: 0, since: version };
    const { since } = cursor;

    const changed = await readChanged(db, site.id, cursor, given ? pageRecords : smallSiteRecords);
    const { more } = changed;
    const ownJobsFirst = more && !given;
    const rows = ownJobsFirst ? await readFirstPage(db, viewer) : changed.rows;
    const after = ownJobsFirst ? 0 : (rows.at(-1)?.version ?? 0);

    return pageJson(user, rows, since, {
      cursor: formatCursor(epoch, viewer, more ? { after, since } : { after: version, since: version }),
      more,
      afresh: !given,
      applied: more ? [] : await readApplied(db, site.id, since, user.id),
      epoch,
      version,
    });
  });

import { randomUUID } from 'node:crypto';

import type { Db, SiteRow } from './tables';

export type SitePosition = Omit<SiteRow, 'id'> & { epoch: string };

export const readPosition = (db: Db, siteId: string): Promise<SitePosition> =>
  db
    .selectFrom(['sites', 'organisation'])
    .select(['epoch', 'version', 'access_version'])
    .where('sites.id', '=', siteId)
    .executeTakeFirstOrThrow();

/** Makes every device fetch afresh and send its recent work again. */
export async function renewEpoch(db: Db): Promise<void> {
  await db.updateTable('organisation').set({ epoch: randomUUID() }).execute();
}

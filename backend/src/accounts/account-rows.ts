import type { Write } from '@millwright/domain';

import { forKeys } from '../db/bulk';
import type { Db } from '../db/tables';
import { keyOf } from '../key-of';

/** Keeps accounts and sign-ins in step with the user records among these writes. */
export async function saveAccounts(
  db: Db,
  siteId: string,
  writes: readonly Write[],
  emails: Record<string, string>,
): Promise<void> {
  const users = writes.filter((write) => write.entity === 'user');
  const accounts = users.flatMap(({ id }) => {
    const email = emails[id];
    return email ? { user_id: id, site_id: siteId, email: keyOf(email), password_hash: null } : [];
  });
  await forKeys(accounts, (some) =>
    db
      .insertInto('accounts')
      .values(some)
      .onConflict((conflict) =>
        conflict
          .column('user_id')
          .doUpdateSet(({ ref }) => ({ site_id: siteId, email: ref('excluded.email') })),
      ),
  );

  // Someone who has moved stays on record at their old site, inactive, and signed in at the new one.
  const inactiveIds = users.filter(({ record }) => !record?.active).map(({ id }) => id);
  await forKeys(inactiveIds, (some) =>
    db
      .deleteFrom('sessions')
      .where(
        'user_id',
        'in',
        db
          .selectFrom('accounts')
          .select('user_id')
          .where('user_id', 'in', some)
          .where('site_id', '=', siteId),
      ),
  );
}

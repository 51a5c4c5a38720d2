import { hash } from '@node-rs/argon2';

import { forKeys } from '../db/bulk';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import { keyOf } from '../key-of';
import { lockSites } from '../records/write';

export interface Account {
  userId: string;
  siteId: string;
  email: string;
}

const passwordLength = { min: 8, max: 1024 };
const accountColumns = ['user_id as userId', 'site_id as siteId', 'email'] as const;

export const listAccounts = (db: Db): Promise<Account[]> =>
  db.selectFrom('accounts').select(accountColumns).orderBy('email').execute();

/** The map is keyed by `keyOf`. */
export async function findAccounts(db: Db, emails: readonly string[]): Promise<Map<string, Account>> {
  const accounts = await forKeys(emails.map(keyOf), (some) =>
    db.selectFrom('accounts').select(accountColumns).where('email', 'in', some),
  );
  return new Map(accounts.map((account) => [account.email, account]));
}

/** Keyboards differ in how they compose an accented letter. */
export const normalPassword = (password: string): string => password.normalize('NFKC');

/** Argon2id, with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> =>
  hash(normalPassword(password), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** Also ends those users' sign-ins. */
export async function setPasswordHash(
  store: Store,
  userIds: readonly string[],
  passwordHash: string,
): Promise<void> {
  const accounts = await forKeys(userIds, (some) =>
    store.db.selectFrom('accounts').select('site_id').where('user_id', 'in', some),
  );
  const siteIds = accounts.map(({ site_id }) => site_id);
  await lockSites(store, siteIds, async ({ db, site }) => {
    await forKeys(userIds, (some) =>
      db.updateTable('accounts').set({ password_hash: passwordHash }).where('user_id', 'in', some),
    );
    await forKeys(userIds, (some) => db.deleteFrom('sessions').where('user_id', 'in', some));
    for (const siteId of siteIds) site(siteId).accessChanged();
  });
}

export async function setPassword(store: Store, email: string, password: string): Promise<void> {
  const { min, max } = passwordLength;
  if (password.length < min || password.length > max) {
    throw new Error(`A password must be ${min} to ${max} characters long.`);
  }
  const [account] = (await findAccounts(store.db, [email])).values();
  if (!account) throw new Error(`No user has the e-mail address ${email}.`);
  await setPasswordHash(store, [account.userId], await hashPassword(password));
}

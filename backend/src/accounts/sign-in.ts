import { randomUUID } from 'node:crypto';

import { type LoginResponse, viewOf } from '@millwright/domain';
import { verify } from '@node-rs/argon2';

import type { Db } from '../db/tables';
import { ApiError } from '../http/api-error';
import { keyOf } from '../key-of';
import { readRecord } from '../records/read';
import { hashPassword, normalPassword } from './accounts';
import { startSession } from './sessions';
import { LoginThrottle } from './throttle';

/** Checked in place of a missing account's hash, so that the time taken does not tell which e-mails exist. */
let decoyHash: Promise<string> | undefined;

const wrongPassword = (): ApiError => new ApiError(401, 'wrong_password', 'The e-mail or password is wrong.');

/** Gives no token if the password was changed while the old one was being checked. */
const startSessionIfUnchanged = (db: Db, userId: string, passwordHash: string): Promise<string> =>
  db.transaction().execute(async (transaction) => {
    const unchanged = await transaction
      .updateTable('accounts')
      .set({ password_hash: passwordHash })
      .where('user_id', '=', userId)
      .where('password_hash', '=', passwordHash)
      .returning('user_id')
      .executeTakeFirst();
    if (!unchanged) throw wrongPassword();
    return startSession(transaction, userId);
  });

export async function signIn(
  db: Db,
  credentials: { email: string; password: string },
  address: string,
): Promise<LoginResponse> {
  // PostgreSQL refuses NUL even in a comparison.
  const email = keyOf(credentials.email.replaceAll('\0', '\uFFFD'));
  const account = await db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
  const throttle = new LoginThrottle(db, email, address, account?.password_hash ?? '');
  await throttle.admit();

  const decoy = await (decoyHash ??= hashPassword(randomUUID()));
  const passwordHash = account?.password_hash ?? decoy;
  const matches = await verify(passwordHash, normalPassword(credentials.password));
  const user =
    account && matches ? await readRecord(db, account.site_id, 'user', account.user_id) : undefined;
  const visible = user?.active ? viewOf(user, 'user', user) : undefined;
  if (!visible) {
    await throttle.failed();
    throw wrongPassword();
  }
  await throttle.succeeded();
  return { token: await startSessionIfUnchanged(db, visible.id, passwordHash), user: { ...visible, email } };
}

import { createHash, randomBytes } from 'node:crypto';

import { dayMs, type Site, toInstant, type User } from '@millwright/domain';
import type { NotNull, SelectQueryBuilder } from 'kysely';

import { forKeys } from '../db/bulk';
import { prepared } from '../db/prepared';
import type { Store } from '../db/store';
import type { Db, Tables } from '../db/tables';
import { parseRecord } from '../records/rows';
import { lockSite } from '../records/write';

/** A sign-in ends after this long unused. */
const lifetimeMs = 30 * dayMs;
const renewEveryMs = dayMs;

/** Who is asking, and at which site. */
export interface Viewer {
  user: User;
  site: Site;
}

export interface Session extends Viewer {
  tokenHash: string;
  expiresAt: string;
}

const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');
const fromNow = (ms: number): string => toInstant(Date.now() + ms);

export async function startSession(db: Db, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), user_id: userId, expires_at: fromNow(lifetimeMs) })
    .execute();
  return token;
}

interface SessionRow {
  token_hash: string;
  expires_at: string;
  user: string | null;
  site: string;
}

const selectSessions = (
  db: Db,
  tokenHashes: readonly string[],
  now: string,
): SelectQueryBuilder<Tables, 'sessions' | 'accounts', SessionRow> =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.user_id', 'sessions.user_id')
    .select(({ selectFrom }) => {
      const record = (entity: 'user' | 'site') =>
        selectFrom('records')
          .select('data')
          .whereRef('records.id', '=', `accounts.${entity}_id`)
          .where('entity', '=', entity)
          .whereRef('records.site_id', '=', 'accounts.site_id');
      return ['token_hash', 'expires_at', record('user').as('user'), record('site').as('site')];
    })
    .where('token_hash', 'in', tokenHashes)
    .where('expires_at', '>', now)
    .$narrowType<{ site: NotNull }>();

const selectSession = prepared((db, slot) => selectSessions(db, [slot(0)], slot(1)));

function ofActiveUser(row: SessionRow): Session[] {
  const user = row.user ? parseRecord<'user'>(row.user) : undefined;
  if (!user?.active) return [];
  return [
    { user, site: parseRecord<'site'>(row.site), tokenHash: row.token_hash, expiresAt: row.expires_at },
  ];
}

/** Those of the sign-ins that still hold, each with its user as they are now. */
export const readSessions = async (db: Db, tokenHashes: readonly string[]): Promise<Session[]> =>
  (await forKeys(tokenHashes, (some) => selectSessions(db, some, fromNow(0)))).flatMap(ofActiveUser);

/** Finds a token's sign-in, and extends it. */
export async function resumeSession(db: Db, token: string): Promise<Session | undefined> {
  const [session] = (await selectSession(db, hashToken(token), fromNow(0))).flatMap(ofActiveUser);
  if (session && session.expiresAt < fromNow(lifetimeMs - renewEveryMs)) {
    await db
      .updateTable('sessions')
      .set({ expires_at: fromNow(lifetimeMs) })
      .where('token_hash', '=', session.tokenHash)
      .execute();
  }
  return session;
}

export const endSession = (store: Store, { site, tokenHash }: Session): Promise<void> =>
  lockSite(store, site.id, async (locked) => {
    await locked.db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
    locked.accessChanged();
  });

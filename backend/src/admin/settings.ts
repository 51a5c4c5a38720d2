import { isIP } from 'node:net';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { sql } from 'kysely';

import { openStore, type Store } from '../db/store';
import { readSites } from '../records/read';
import { quoted } from './cells/cell-problem';

/** SQL_ASCII stores whatever bytes it is given. */
const encodingsForAnyText = ['UTF8', 'SQL_ASCII'];

export const dataDir = (): string => resolve(process.env.MILLWRIGHT_DATA || join(homedir(), '.millwright'));

/** The addresses of the proxies whose word is taken for a client's address. */
export function trustedProxies(): string | undefined {
  const proxies = process.env.MILLWRIGHT_TRUST_PROXY || undefined;
  for (const proxy of proxies?.split(',') ?? [])
    if (!isIP(proxy.replace(/\/.*/, '').trim()))
      throw new Error(
        `MILLWRIGHT_TRUST_PROXY: ${quoted(proxy)} is not an address or a subnet, such as 127.0.0.1 or 10.0.0.0/8.`,
      );
  return proxies;
}

/** In LATIN1, say, one curly apostrophe from a phone's keyboard fails the whole push that holds it. */
async function requireUnicode({ db }: Store): Promise<void> {
  const { encoding } = await db
    .selectNoFrom(sql<string>`current_setting('server_encoding')`.as('encoding'))
    .executeTakeFirstOrThrow();
  if (!encodingsForAnyText.includes(encoding))
    throw new Error(
      `The PostgreSQL database is in ${encoding}, which cannot hold all text. Create it with the encoding UTF8.`,
    );
}

/** A mistyped setting opens a new, empty store. */
export async function warnIfEmpty({ db }: Store): Promise<void> {
  if ((await readSites(db)).length === 0)
    console.error('The store is empty. Import sites and users, or check MILLWRIGHT_DATA and DATABASE_URL.');
}

export async function withStore<T>(work: (store: Store) => Promise<T>): Promise<T> {
  const store = await openStore({ dataDir: dataDir(), databaseUrl: process.env.DATABASE_URL || undefined });
  try {
    if (store.engine === 'postgres') await requireUnicode(store);
    return await work(store);
  } finally {
    await store.close();
  }
}

import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { openStore, type Store } from '../db/store';

export const dataDir = (): string => resolve(process.env.MILLWRIGHT_DATA || join(homedir(), '.millwright'));

/** The addresses of the proxies whose word is taken for a client's address. */
export const trustedProxies = (): string | undefined => process.env.MILLWRIGHT_TRUST_PROXY || undefined;

export async function withStore<T>(work: (store: Store) => Promise<T>): Promise<T> {
  const store = await openStore({ dataDir: dataDir(), databaseUrl: process.env.DATABASE_URL || undefined });
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

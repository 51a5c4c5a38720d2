import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { openStore, type Store } from '../db/store';

export const dataDir = (): string => resolve(process.env.MILLWRIGHT_DATA || join(homedir(), '.millwright'));

/** How many proxies stand in front of the server, or their addresses. */
export function trustedProxies(): number | string | undefined {
  const setting = process.env.MILLWRIGHT_TRUST_PROXY || undefined;
  return setting && /^\d+$/.test(setting) ? Number(setting) : setting;
}

export async function withStore<T>(work: (store: Store) => Promise<T>): Promise<T> {
  const store = await openStore({ dataDir: dataDir(), databaseUrl: process.env.DATABASE_URL || undefined });
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

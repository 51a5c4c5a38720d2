import { toInstant, type Write } from '@millwright/domain';

import { saveAccounts } from '../accounts/account-rows';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import { passJobNumbers } from './job-numbers';
import { LockedSite } from './locked-site';

export interface WriteOptions {
  /** By user id. Each creates that user's account, or moves it to this site. */
  emails?: Record<string, string>;
}

export interface SitesLock {
  db: Db;
  site(siteId: string): LockedSite;
  /** Stores records as they are given, with no rule checked. */
  write(siteId: string, writes: readonly Write[], options?: WriteOptions): Promise<void>;
}

async function writeAsGiven(
  site: LockedSite,
  writes: readonly Write[],
  { emails = {} }: WriteOptions,
): Promise<void> {
  await site.write(writes);
  await passJobNumbers(site.db, writes);
  await saveAccounts(site.db, site.id, writes, emails);
  while (await site.retireSome(toInstant(Date.now())));
}

/** Runs `work` in one transaction that has these sites to itself, then nudges their devices. */
export async function lockSites<T>(
  store: Store,
  siteIds: readonly string[],
  work: (lock: SitesLock) => Promise<T>,
): Promise<T> {
  const changed: string[] = [];
  const result = await store.db.transaction().execute(async (db) => {
    const sites = new Map<string, LockedSite>();
    // Always in one order, so that two writers cannot wait for each other.
    for (const id of [...new Set(siteIds)].sort()) sites.set(id, await LockedSite.lock(db, id));

    const site = (siteId: string): LockedSite => {
      const locked = sites.get(siteId);
      if (!locked) throw new Error(`Site ${siteId} is not locked by this transaction.`);
      return locked;
    };
    const outcome = await work({
      db,
      site,
      write: (siteId, writes, options = {}) => writeAsGiven(site(siteId), writes, options),
    });
    for (const locked of sites.values()) if (await locked.finish()) changed.push(locked.id);
    return outcome;
  });
  for (const siteId of changed) store.announce(siteId);
  return result;
}

export const lockSite = <T>(
  store: Store,
  siteId: string,
  work: (site: LockedSite) => Promise<T>,
): Promise<T> => lockSites(store, [siteId], ({ site }) => work(site(siteId)));

export const writeSite = (
  store: Store,
  siteId: string,
  writes: readonly Write[],
  options?: WriteOptions,
): Promise<void> => lockSites(store, [siteId], ({ write }) => write(siteId, writes, options));

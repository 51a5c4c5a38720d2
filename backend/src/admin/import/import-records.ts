import { type Entity, toInstant } from '@millwright/domain';

import type { Store } from '../../db/store';
import type { Db } from '../../db/tables';
import { findByKeys } from '../../records/read';
import { lockSites, type SitesLock } from '../../records/write';
import type { Columns } from '../cells/columns';
import { refoldSummaries } from '../histories/summaries';
import { type Kind, newTally, type Plan, type Tally } from '../kinds/kind';
import { deferSome, writeDeferred } from './deferred';
import { catchUp, readHoldings, siteNamed } from './holdings';
import { importLimits } from './limits';
import { counted } from './problems';
import type { Row, Table } from './table';

export interface RunOptions {
  site?: string;
  dryRun?: boolean;
  /** Hears notes and progress. */
  say?: (line: string) => void;
}

/** How often a plan that the site's own work has overtaken is made again before the lock is kept for that. */
const unlockedReplans = 3;

async function hasRecords(
  db: Db,
  lookup: 'parent_key' | 'group_key',
  key: string,
  entities: readonly Entity[],
): Promise<boolean> {
  const records = db
    .selectFrom('records')
    .select('id')
    .where(lookup, '=', key)
    .where('entity', 'in', entities);
  if (await records.limit(1).executeTakeFirst()) return true;
  if (!entities.includes('workHistory')) return false;
  return !!(await db
    .selectFrom('timeline')
    .select('id')
    .where('asset_id', '=', key)
    .limit(1)
    .executeTakeFirst());
}

async function writePlan({ db, write }: SitesLock, { catalogue, changedAccounts }: Plan): Promise<void> {
  const changes = catalogue.changes();
  const accountSlots = new Set(changedAccounts.map(({ siteId, userId }) => `${siteId} ${userId}`));
  // A record that moves must give up its code first, and a user's account must move before
  // the copy that they leave behind is made inactive, or that would end their sign-ins.
  const stepOf = ({ siteId, write: { id, record } }: (typeof changes)[number]): number =>
    !record ? 0 : accountSlots.has(`${siteId} ${id}`) ? 1 : 2;
  for (const step of [0, 1, 2]) {
    const some = changes.filter((change) => stepOf(change) === step);
    for (const siteId of new Set(some.map((change) => change.siteId))) {
      const accounts = changedAccounts.filter((account) => account.siteId === siteId);
      const writes = some.filter((change) => change.siteId === siteId).map((change) => change.write);
      await write(siteId, await deferSome(db, siteId, writes), {
        emails: Object.fromEntries(accounts.map(({ userId, email }) => [userId, email])),
      });
    }
  }
}

/** Imports any kind but histories: planned at leisure, then written in one transaction under the sites' locks. */
export async function importRecords(
  store: Store,
  kind: Kind,
  table: Table<Columns>,
  options: RunOptions,
): Promise<Tally> {
  const { problems } = table;
  const rows: Row<Columns>[] = [];
  for await (const row of table.rows()) rows.push(row);

  const snapshot = await readHoldings(store, kind.reads);
  const { catalogue, accounts, versions } = snapshot;
  const site = siteNamed(catalogue, options.site);
  const formerZones = new Map(catalogue.all('site').map(({ siteId, record }) => [siteId, record.timeZone]));
  for (const { siteId, record } of (
    await findByKeys(store.db, 'workOrder', kind.jobNumbers?.(rows) ?? [])
  ).values())
    catalogue.load(siteId, { entity: 'workOrder', id: record.id, record });

  async function planWith(db: Db): Promise<Plan> {
    catalogue.forgetChanges();
    const plan: Plan = {
      ...newTally(),
      catalogue,
      accounts,
      site,
      problems,
      now: toInstant(Date.now()),
      changedAccounts: [],
      hasUnder: (parentId, entities) => hasRecords(db, 'parent_key', parentId, entities),
      hasReadings: (meterId) => hasRecords(db, 'group_key', meterId, ['meterReading']),
    };
    await kind.apply(rows, plan);
    problems.throwIfAny();
    return plan;
  }

  let plan = await planWith(store.db);
  const changes = catalogue.changes();
  if (changes.length > importLimits.recordsChanged)
    throw new Error(
      `The file would change ${counted(changes.length, 'record')}, over the limit of ${counted(importLimits.recordsChanged, 'record')}. Split it.`,
    );
  if (options.dryRun || changes.length === 0) return plan;

  const siteIds = [...versions.keys(), ...changes.map(({ siteId }) => siteId)];
  // A removal is a move, which was allowed because the record had no work a moment ago.
  const moves = changes.some(({ write }) => !write.record);
  for (let replans = 0; ; replans++) {
    const written = await lockSites(store, siteIds, async (lock) => {
      const overtaken = await catchUp(lock.db, snapshot, kind.reads);
      if (overtaken && replans < unlockedReplans) return false;
      if (overtaken || moves) plan = await planWith(lock.db);
      await writePlan(lock, plan);
      return true;
    });
    if (written) break;
    plan = await planWith(store.db);
  }
  await writeDeferred(store);
  for (const [siteId, timeZone] of formerZones)
    if (catalogue.site(siteId).timeZone !== timeZone) await refoldSummaries(store, catalogue.site(siteId));
  return plan;
}

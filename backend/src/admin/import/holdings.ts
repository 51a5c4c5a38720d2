import type { Entity, Site, Write } from '@millwright/domain';

import { listAccounts } from '../../accounts/accounts';
import type { Store } from '../../db/store';
import type { Db, RecordRow } from '../../db/tables';
import { quoted } from '../cells/cell-problem';
import type { Holdings } from '../kinds/kind';
import { Catalogue } from './catalogue';

export interface Snapshot extends Holdings {
  /** Each site's version when it was read. */
  versions: Map<string, number>;
}

const recordColumns = ['site_id', 'entity', 'id', 'data'] as const;

function load(catalogue: Catalogue, rows: Pick<RecordRow, (typeof recordColumns)[number]>[]): void {
  for (const { site_id, entity, id, data } of rows)
    catalogue.load(site_id, { entity, id, record: data ? JSON.parse(data) : undefined } as Write);
}

/** The sites and every live record of these entities, read without holding up the server. */
export const readHoldings = (store: Store, entities: readonly Entity[]): Promise<Snapshot> =>
  store.snapshot(async (db) => {
    const catalogue = new Catalogue();
    const sites = await db.selectFrom('sites').select(['id', 'version']).execute();
    const live = db.selectFrom('records').select(recordColumns).where('state', '=', 'live');
    for (const entity of ['site', ...entities] as const)
      load(catalogue, await live.where('entity', '=', entity).execute());
    return {
      catalogue,
      accounts: await listAccounts(db),
      versions: new Map(sites.map(({ id, version }) => [id, version])),
    };
  });

/** Takes in what has been written since. Under the sites' locks, that makes the snapshot current. Returns whether there was anything. */
export async function catchUp(
  db: Db,
  { catalogue, versions }: Snapshot,
  entities: readonly Entity[],
): Promise<boolean> {
  let changed = false;
  for (const [siteId, version] of versions) {
    const rows = await db
      .selectFrom('records')
      .select([...recordColumns, 'version'])
      .where('state', 'in', ['live', 'gone'])
      .where('site_id', '=', siteId)
      .where('version', '>', version)
      .execute();
    versions.set(
      siteId,
      rows.reduce((latest, row) => Math.max(latest, row.version), version),
    );
    const relevant = rows.filter(({ entity }) => entities.includes(entity));
    load(catalogue, relevant);
    changed ||= relevant.length > 0;
  }
  return changed;
}

/** The site that --site names. */
export function siteNamed(catalogue: Catalogue, code: string | undefined): Site | undefined {
  if (code === undefined) return undefined;
  const site = catalogue.find('site', code)?.record;
  if (site) return site;
  const codes = catalogue.all('site').map(({ record }) => record.code);
  throw new Error(`There is no site ${quoted(code)}. The sites are: ${codes.join(', ') || 'none yet'}.`);
}

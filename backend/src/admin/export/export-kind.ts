import { extname } from 'node:path';
import type { Writable } from 'node:stream';

import type { Store } from '../../db/store';
import type { Columns, Values } from '../cells/columns';
import { writtenDateOf } from '../cells/dates';
import { approvedHistories } from '../histories/stored';
import { readHoldings, siteNamed } from '../import/holdings';
import type { Catalogue } from '../import/catalogue';
import type { Db } from '../../db/tables';
import { isCatalogued, kindNamed } from '../kinds/kinds';
import { inCodeOrder } from '../kinds/rows';
import { writeWhole } from '../write-whole';
import { writeCsv, writeXlsx } from './formats';

export interface ExportOptions {
  site?: string;
  output?: string;
}

async function* historyRows(
  db: Db,
  catalogue: Catalogue,
  wanted: (siteId: string) => boolean,
): AsyncGenerator<Values<Columns>> {
  for (const { siteId, record: asset } of inCodeOrder(catalogue, 'asset')) {
    if (!wanted(siteId)) continue;
    for await (const history of approvedHistories(db, asset.id)) {
      const { description, cause, actionTaken, downtimeMinutes, cost, planned } = history;
      yield {
        // Its id lets an import recognise work that was recorded in the app.
        reference: history.imported ? history.reference : history.id,
        asset: asset.code,
        completedAt: writtenDateOf(history.completedAt, catalogue.site(siteId).timeZone, 'start'),
        description,
        cause,
        actionTaken,
        downtimeMinutes,
        cost,
        planned,
      };
    }
  }
}

export async function exportKind(
  store: Store,
  kindName: string,
  { site, output }: ExportOptions,
  to: Writable,
): Promise<void> {
  const kind = kindNamed(kindName);
  const extension = extname(output ?? '').toLowerCase();
  if (output && extension !== '.csv' && extension !== '.xlsx')
    throw new Error(`${output} must end in .csv or .xlsx.`);
  const holdings = await readHoldings(store, isCatalogued(kind) ? kind.reads : ['asset']);
  const chosen = siteNamed(holdings.catalogue, site);
  const wanted = (siteId?: string): boolean => !chosen || !siteId || siteId === chosen.id;

  await store.snapshot((db) => {
    const rows = isCatalogued(kind)
      ? kind
          .exported(holdings)
          .filter(({ siteId }) => wanted(siteId))
          .map(({ values }) => values)
      : historyRows(db, holdings.catalogue, wanted);
    if (!output) return writeCsv(kind, rows, to, { bom: false });
    return writeWhole(output, (file) =>
      extension === '.xlsx' ? writeXlsx(kind, rows, file) : writeCsv(kind, rows, file, { bom: true }),
    );
  });
}

import type { Store } from '../../db/store';
import { importHistories } from '../histories/import-histories';
import { histories } from '../kinds/histories';
import type { KindDescription, Tally } from '../kinds/kind';
import { isCatalogued, kindNamed } from '../kinds/kinds';
import type { Columns } from '../cells/columns';
import { openSpreadsheet } from '../sheets/open-file';
import { importRecords, type RunOptions } from './import-records';
import { asOnlyImport } from './one-at-a-time';
import { readTable, type Table, type TableOptions } from './table';

export interface ImportOptions extends TableOptions, RunOptions {
  encoding?: string;
}

export async function importFile(
  store: Store,
  kindName: string,
  path: string,
  options: ImportOptions,
): Promise<Tally> {
  const kind = kindNamed(kindName);
  const file = await openSpreadsheet(path, options.encoding);

  async function tableOf<C extends Columns>(described: KindDescription<C>): Promise<Table<C>> {
    const table = await readTable(file, described, options);
    for (const note of table.notes) options.say?.(note);
    return table;
  }

  try {
    return await asOnlyImport(store, options.say, async () =>
      isCatalogued(kind)
        ? importRecords(store, kind, await tableOf(kind), options)
        : importHistories(store, await tableOf(histories), options),
    );
  } finally {
    file.close();
  }
}

import type { Store } from '../../db/store';
import { importHistories } from '../histories/import-histories';
import { histories } from '../kinds/histories';
import type { Tally } from '../kinds/kind';
import { isCatalogued, kindNamed } from '../kinds/kinds';
import { openSpreadsheet } from '../sheets/open-file';
import { importRecords, type RunOptions } from './import-records';
import { asOnlyImport } from './one-at-a-time';
import { readTable, type TableOptions } from './table';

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
  try {
    return await asOnlyImport(store, options.say, async () =>
      isCatalogued(kind)
        ? importRecords(store, kind, await readTable(file, kind, options), options)
        : importHistories(store, await readTable(file, histories, options), options),
    );
  } finally {
    file.close();
  }
}

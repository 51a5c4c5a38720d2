import { importFile, type ImportOptions } from '../import/import-file';
import { withStore } from '../settings';

export async function runImport(kind: string, path: string, options: ImportOptions): Promise<void> {
  const { tally, remarks } = await withStore((store) =>
    importFile(store, kind, path, { ...options, say: console.error }),
  );
  const counts = Object.entries(tally).map(([outcome, count]) => `${count} ${outcome}`);
  console.log(
    `${options.dryRun ? `Dry run of ${kind}, with nothing written` : `Imported ${kind}`}: ${counts.join(', ')}.`,
  );
  for (const [wording, count] of remarks) console.log(`${wording}: ${count}.`);
}

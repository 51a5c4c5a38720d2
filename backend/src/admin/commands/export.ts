import { exportKind, type ExportOptions } from '../export/export-kind';
import { warnIfEmpty, withStore } from '../settings';

export const runExport = (kind: string, options: ExportOptions): Promise<void> =>
  withStore(async (store) => {
    await exportKind(store, kind, options, process.stdout);
    await warnIfEmpty(store);
  });

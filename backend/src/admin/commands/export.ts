import { exportKind, type ExportOptions } from '../export/export-kind';
import { withStore } from '../settings';

export const runExport = (kind: string, options: ExportOptions): Promise<void> =>
  withStore((store) => exportKind(store, kind, options, process.stdout));

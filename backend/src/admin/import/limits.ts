const megabyte = 1024 * 1024;

/** What one import may hold. docs/import.md states each of these. */
export const importLimits = {
  fileBytes: 1024 * megabyte,
  /** A workbook's sheet, once unpacked. */
  sheetBytes: 1024 * megabyte,
  /** A workbook's table of texts, which has to be held in memory. */
  sharedTextBytes: 128 * megabyte,
  /** Real sheets pack to about a tenth; only a zip bomb packs this well. */
  packingRatio: 200,
  workbookParts: 10_000,
  rowCharacters: 100_000,
  rowsAboveHeader: 50,
  historyRows: 2_000_000,
  /** Every other kind is written in one transaction, which the running server has to wait for. */
  rows: 50_000,
  recordsChanged: 50_000,
  problemsListed: 1000,
} as const;

export const inMegabytes = (bytes: number): string =>
  `${Math.ceil(bytes / megabyte).toLocaleString('en')} MB`;

/** A workbook's number or date, which unlike text cannot be misread. */
export interface TypedCell {
  type: 'number' | 'date';
  /** Such as "1.234", "2027-01-15" or "2027-01-15T09:30:00". */
  value: string;
  /** As the spreadsheet displays it, with any leading zeros. */
  shown(): string;
}

export type Cell = string | TypedCell;

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: Cell[];
}

/** One way to read a file: a workbook's sheet, or text split at one separator. */
export interface Sheet {
  /** Only a workbook's sheets have one. */
  name?: string;
  /** Starts from the top each time. */
  rows(): AsyncIterable<SheetRow>;
  /** Cells merged down a column, known once every row has been read. */
  merges?: Map<string, { column: number; lastRow: number }>;
}

export const shownIn = (cell: Cell): string => (typeof cell === 'string' ? cell : cell.shown());

export const isBlank = (cell: Cell): boolean => typeof cell === 'string' && cell.trim() === '';

import type { DecimalMark } from '@millwright/domain';

import { CellProblem, quoted, reject } from '../cells/cell-problem';
import type { Column, Columns, Notation, Values } from '../cells/columns';
import { type DateOrder, dateReader, orderShownBy } from '../cells/dates';
import { markShownBy } from '../cells/numbers';
import { cleanText } from '../cells/text';
import type { SpreadsheetFile } from '../sheets/open-file';
import { type Cell, isBlank, type SheetRow } from '../sheets/sheet';
import { findHeader, type Header, type HeaderOptions } from './header';
import { counted, Problems } from './problems';

export interface TableOptions extends HeaderOptions {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** Hears what was assumed or left out in reading the file. */
  say?: (line: string) => void;
}

export interface Row<C extends Columns> {
  number: number;
  values: Values<C>;
  /** Columns whose cells were rejected, and so have no value. The rest can still be checked. */
  rejected: string[];
}

export interface Table<C extends Columns> {
  problems: Problems;
  /** Leaves out rows that lack a value which every row needs. */
  rows(): AsyncIterable<Row<C>>;
}

interface PlacedColumn {
  name: string;
  place: number;
  column: Column;
}

/** Spreadsheets like to save every empty row that they have. */
const blankRowsAllowed = 1_100_000;

async function* dataRows({ sheet, rowNumber, headings }: Header, rowLimit: number): AsyncGenerator<SheetRow> {
  let [filledRows, blankRows] = [0, 0];
  for await (const row of sheet.rows()) {
    if (row.number <= rowNumber) continue;
    const repeatsHeader = headings.every((heading, place) => (row.cells[place] ?? '') === heading);
    if (!repeatsHeader && !row.cells.every(isBlank)) {
      if (++filledRows > rowLimit)
        throw new Error(`The file has more than the limit of ${counted(rowLimit, 'row')}. Split it.`);
      yield row;
    } else if (++blankRows > blankRowsAllowed)
      throw new Error(`The file has more than ${counted(blankRowsAllowed, 'empty row')}.`);
  }
}

/**
 * The one decimal mark or date order that the file's cells show, if they agree. With `enoughAfter`, the
 * first answer from that row on will do.
 */
async function soleShown<T>(
  rows: AsyncIterable<SheetRow>,
  columns: PlacedColumn[],
  shownBy: (text: string) => T | undefined,
  enoughAfter = Infinity,
): Promise<T | undefined> {
  const shown = new Set<T>();
  for await (const { number, cells } of rows) {
    for (const { place } of columns) {
      const cell = cells[place];
      const one = typeof cell === 'string' ? shownBy(cell) : undefined;
      if (one !== undefined) shown.add(one);
    }
    if (shown.size > 1 || (shown.size === 1 && number >= enoughAfter)) break;
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

/** Only the top cell of a merged range holds its value, so the rows under it would lose theirs. */
function requireNoMerges({ sheet, rowNumber }: Header, columns: PlacedColumn[]): void {
  for (const [range, { column, lastRow }] of sheet.merges ?? [])
    if (lastRow > rowNumber + 1 && columns.some(({ place }) => place === column))
      throw new Error(`Cells ${range} are merged. Unmerge them and give each row its own value.`);
}

function readCell(cell: Cell, column: Column, notation: Notation): unknown {
  const content = typeof cell === 'string' ? cleanText(cell) : cell;
  if (content !== '') return column.read(content, notation);
  return column.need === 'always' ? reject('is empty') : null;
}

/** Problems are returned rather than noted, since the row may be read again in another notation. */
function readCells(
  cells: Cell[],
  columns: PlacedColumn[],
  notation: Notation,
): { values: Record<string, unknown>; failures: (PlacedColumn & { message: string })[] } {
  const values: Record<string, unknown> = {};
  const failures = [];
  for (const placed of columns) {
    try {
      values[placed.name] = readCell(cells[placed.place] ?? '', placed.column, notation);
    } catch (thrown) {
      if (!(thrown instanceof CellProblem)) throw thrown;
      failures.push({ ...placed, message: thrown.message });
    }
  }
  return { values, failures };
}

/** In text, a separator inside an unquoted cell, or a line cut short, would put values in the wrong columns. */
function widthChecker({ sheet, headings }: Header): (cells: Cell[]) => string | undefined {
  if (sheet.name !== undefined) return () => undefined;
  const named = headings.findLastIndex(Boolean) + 1;
  let usualWidth: number | undefined;
  return (cells) => {
    const fits = cells.length >= named && cells.slice(headings.length).every(isBlank);
    if (fits) usualWidth ??= cells.length;
    if (fits && cells.length <= Math.max(usualWidth ?? 0, headings.length)) return undefined;
    const advice = cells.length > named ? '. Put quotation marks around a cell that holds the separator' : '';
    return `has ${counted(cells.length, 'cell')}, but the header has ${named}${advice}`;
  };
}

export async function readTable<C extends Columns>(
  file: SpreadsheetFile,
  kind: { name: string; columns: C; rowLimit: number },
  options: TableOptions,
): Promise<Table<C>> {
  const { decimalMark, dateOrder, say } = options;
  const header = await findHeader(file.sheets, kind, options);
  const { headings, places } = header;
  const columns = [...places].map(([name, place]) => ({ name, place, column: kind.columns[name] as Column }));

  const ignored = headings.filter(
    (heading, place) => heading && !columns.some((used) => used.place === place),
  );
  if (file.assumedEncoding)
    say?.(`Read as ${file.assumedEncoding} text. If letters look wrong, add --encoding.`);
  if (ignored.length > 0) say?.(`Columns not imported: ${ignored.slice(0, 40).map(quoted).join(', ')}.`);

  const problems = new Problems((name) => headings[places.get(name) ?? -1]);

  const notation: Notation = { decimalMark, readDate: dateReader(dateOrder, dateOrder !== undefined) };
  const unsettled = new Set<Column['holds']>();
  if (!decimalMark) unsettled.add('numbers');
  if (!dateOrder) unsettled.add('dates');

  /** Takes another pass over the file, so it waits until a cell cannot be read without. */
  async function settle(holds: Column['holds'], row: number): Promise<void> {
    const all = dataRows(header, kind.rowLimit);
    const holders = columns.filter(({ column }) => column.holds === holds);
    if (holds === 'numbers') {
      notation.decimalMark = await soleShown(all, holders, markShownBy);
      return;
    }
    // A later date in the other order is refused when it is read, so there is no need to look for one.
    const order = await soleShown(all, holders, orderShownBy, row);
    if (order) say?.(`Dates are read in ${order} order, as some can only be.`);
    notation.readDate = dateReader(order, false);
  }

  async function* rows(): AsyncGenerator<Row<C>> {
    const widthProblem = widthChecker(header);
    for await (const { number, cells } of dataRows(header, kind.rowLimit)) {
      const misfit = widthProblem(cells);
      if (misfit) {
        problems.add(number, undefined, misfit);
        continue;
      }
      let { values, failures } = readCells(cells, columns, notation);
      if (failures.length > 0) {
        for (const { column } of failures)
          if (unsettled.delete(column.holds)) await settle(column.holds, number);
        ({ values, failures } = readCells(cells, columns, notation));
      }
      for (const { name, message } of failures) problems.add(number, name, message);
      if (!failures.some(({ column }) => column.need === 'always'))
        yield { number, values: values as Values<C>, rejected: failures.map(({ name }) => name) };
    }
    requireNoMerges(header, columns);
  }
  return { problems, rows };
}

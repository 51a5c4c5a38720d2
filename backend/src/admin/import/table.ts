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
}

export interface Row<C extends Columns> {
  number: number;
  values: Values<C>;
  /** Columns whose cells were rejected, and so have no value. The rest can still be checked. */
  rejected: string[];
}

export interface Table<C extends Columns> {
  rowCount: number;
  /** What was assumed or left out in reading the file. */
  notes: string[];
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

async function* dataRows({ sheet, rowNumber, headings }: Header): AsyncGenerator<SheetRow> {
  let blankRows = 0;
  for await (const row of sheet.rows()) {
    if (row.number <= rowNumber) continue;
    const repeatsHeader = headings.every((heading, place) => (row.cells[place] ?? '') === heading);
    if (!repeatsHeader && !row.cells.every(isBlank)) yield row;
    else if (++blankRows > blankRowsAllowed)
      throw new Error(`The file has more than ${counted(blankRowsAllowed, 'empty row')}.`);
  }
}

/** A first pass, to count the rows and see which decimal mark and date order they show. */
async function survey(
  header: Header,
  columns: PlacedColumn[],
  rowLimit: number,
): Promise<{ rowCount: number; mark?: DecimalMark; order?: DateOrder }> {
  const marks = new Set<DecimalMark | undefined>();
  const orders = new Set<DateOrder | undefined>();
  let rowCount = 0;
  for await (const { cells } of dataRows(header)) {
    if (++rowCount > rowLimit)
      throw new Error(`The file has more than the limit of ${counted(rowLimit, 'row')}. Split it.`);
    for (const { place, column } of columns) {
      const cell = cells[place];
      if (typeof cell !== 'string') continue;
      if (column.holds === 'numbers') marks.add(markShownBy(cell));
      if (column.holds === 'dates') orders.add(orderShownBy(cell));
    }
  }
  return { rowCount, mark: soleOne(marks), order: soleOne(orders) };
}

function soleOne<T>(shown: Set<T | undefined>): T | undefined {
  shown.delete(undefined);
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

async function* rowsOf<C extends Columns>(
  header: Header,
  columns: PlacedColumn[],
  notation: Notation,
  problems: Problems,
): AsyncGenerator<Row<C>> {
  const isText = header.sheet.name === undefined;
  const named = header.headings.findLastIndex(Boolean) + 1;
  let usualWidth: number | undefined;

  for await (const { number, cells } of dataRows(header)) {
    // A separator inside an unquoted cell, or a line cut short, would put values in the wrong columns.
    const fits = cells.length >= named && cells.slice(header.headings.length).every(isBlank);
    if (fits) usualWidth ??= cells.length;
    if (isText && (!fits || cells.length > Math.max(usualWidth ?? 0, header.headings.length))) {
      const advice =
        cells.length > named ? '. Put quotation marks around a cell that holds the separator' : '';
      problems.add(
        number,
        undefined,
        `has ${counted(cells.length, 'cell')}, but the header has ${named}${advice}`,
      );
      continue;
    }

    const values: Record<string, unknown> = {};
    const rejected: string[] = [];
    let usable = true;
    for (const { name, place, column } of columns) {
      try {
        values[name] = readCell(cells[place] ?? '', column, notation);
      } catch (thrown) {
        if (!(thrown instanceof CellProblem)) throw thrown;
        problems.add(number, name, thrown.message);
        rejected.push(name);
        usable &&= column.need !== 'always';
      }
    }
    if (usable) yield { number, values: values as Values<C>, rejected };
  }
}

export async function readTable<C extends Columns>(
  file: SpreadsheetFile,
  kind: { name: string; columns: C; rowLimit: number },
  options: TableOptions,
): Promise<Table<C>> {
  const header = await findHeader(file.sheets, kind, options);
  const { headings, places } = header;
  const columns = [...places].map(([name, place]) => ({ name, place, column: kind.columns[name] as Column }));
  const { rowCount, mark, order } = await survey(header, columns, kind.rowLimit);
  requireNoMerges(header, columns);

  const ignored = headings.filter(
    (heading, place) => heading && !columns.some((used) => used.place === place),
  );
  const notes = [
    file.assumedEncoding && `Read as ${file.assumedEncoding} text. If letters look wrong, add --encoding.`,
    ignored.length > 0 && `Columns not imported: ${ignored.slice(0, 40).map(quoted).join(', ')}.`,
    order && !options.dateOrder && `Dates were read in ${order} order, the only one that fits them all.`,
  ].filter((note) => typeof note === 'string');

  const problems = new Problems((name) => {
    const heading = headings[places.get(name) ?? -1] ?? name;
    return heading === name ? name : `${quoted(heading)} (${name})`;
  });
  const notation: Notation = {
    decimalMark: options.decimalMark ?? mark,
    readDate: dateReader(options.dateOrder ?? order, options.dateOrder !== undefined),
  };
  return { rowCount, notes, problems, rows: () => rowsOf<C>(header, columns, notation, problems) };
}

import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';

import type { Columns, Values } from '../cells/columns';
import { counted } from '../import/problems';
import type { KindDescription } from '../kinds/kind';

type Rows = Iterable<Values<Columns>> | AsyncIterable<Values<Columns>>;

/** A workbook is put together in memory. */
const xlsxRowLimit = 100_000;

async function* linesOf({ columns }: KindDescription, rows: Rows): AsyncGenerator<string[]> {
  const named = Object.entries(columns);
  yield Object.keys(columns);
  for await (const row of rows)
    yield named.map(([name, column]) => (row[name] == null ? '' : column.write(row[name])));
}

/** Excel needs the byte-order mark to read a file as UTF-8, while most scripts trip on it. */
export const writeCsv = (
  kind: KindDescription,
  rows: Rows,
  to: Writable,
  options: { bom: boolean },
): Promise<void> => pipeline(linesOf(kind, rows), stringify({ ...options, quoted_match: /[;\t]/ }), to);

export async function writeXlsx(kind: KindDescription, rows: Rows, to: Writable): Promise<void> {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const isNumeric = Object.values(kind.columns).map(({ holds }) => holds === 'numbers');
  const cellOf = (text: string, place: number): { value: string | number; format?: string } | null => {
    if (text === '') return null;
    // A spreadsheet keeps 15 digits, so a longer number has to stay text.
    return isNumeric[place] && /^-?[\d.]{1,15}$/.test(text)
      ? { value: Number(text) }
      : { value: text, format: '@' };
  };

  const sheet: ReturnType<typeof cellOf>[][] = [];
  for await (const line of linesOf(kind, rows)) {
    if (sheet.length > xlsxRowLimit)
      throw new Error(`An .xlsx export holds at most ${counted(xlsxRowLimit, 'row')}. Export CSV instead.`);
    sheet.push(line.map(cellOf));
  }
  await pipeline([await writeExcelFile(sheet, { sheet: kind.name, stickyRowsCount: 1 }).toBuffer()], to);
}

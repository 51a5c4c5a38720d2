import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';

import { TextDecoder } from '@exodus/bytes/encoding.js';
import { CsvError, parse } from 'csv-parse';

import { importLimits } from '../import/limits';
import type { Sheet, SheetRow } from './sheet';

const separators = [',', ';', '\t', '|'];

export async function* textOf(path: string, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  for await (const bytes of createReadStream(path)) yield decoder.decode(bytes, { stream: true });
  yield decoder.decode();
}

function explain(error: CsvError): string {
  if (error.code === 'CSV_QUOTE_NOT_CLOSED') return 'a quotation mark opens a cell and is never closed';
  if (error.code === 'CSV_MAX_RECORD_SIZE')
    return `the row is longer than ${importLimits.rowCharacters} characters, or a quotation mark is never closed`;
  return 'a quoted cell has text after its closing quotation mark';
}

async function* rowsOf(path: string, encoding: string, delimiter: string): AsyncGenerator<SheetRow> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: importLimits.rowCharacters,
    relax_column_count: true,
    // An inch mark, as in 2" valve, is not a quotation.
    relax_quotes: true,
    trim: true,
  });
  let number = 0;
  try {
    // A failure anywhere in the pipeline destroys the parser with it, and so is thrown here.
    for await (const cells of pipeline(textOf(path, encoding), parser, () => {}))
      yield { number: ++number, cells };
  } catch (error) {
    throw error instanceof CsvError ? new Error(`Row ${parser.info.records + 1}: ${explain(error)}.`) : error;
  }
}

/** The file split at each usual separator. The one that gives the best header is the right one. */
export const csvSheets = (path: string, encoding: string): Sheet[] =>
  separators.map((separator) => ({ rows: () => rowsOf(path, encoding, separator) }));

import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';

import { getBOMEncoding, normalizeEncoding } from '@exodus/bytes/encoding.js';

import { importLimits, inMegabytes } from '../import/limits';
import { csvSheets, textOf } from './csv';
import type { Sheet } from './sheet';

export interface SpreadsheetFile {
  sheets: Sheet[];
  /** Set when the file does not say what it is in, and is not UTF-8. */
  assumedEncoding?: string;
  close(): void;
}

const zipSignature = '504b0304';
const oldOfficeSignature = 'd0cf11e0';

async function isTextIn(encoding: string, path: string): Promise<boolean> {
  try {
    await finished(Readable.from(textOf(path, encoding)).resume());
    return true;
  } catch (error) {
    if (error instanceof TypeError) return false;
    throw error;
  }
}

async function openText(path: string, start: Buffer, named: string | undefined): Promise<SpreadsheetFile> {
  if (named && !normalizeEncoding(named))
    throw new Error(`"${named}" is not an encoding. Use a name such as utf-8, windows-1250 or shift_jis.`);
  const stated = getBOMEncoding(start) ?? named;
  if (!stated && start.includes(0))
    throw new Error(`${path} is not CSV or .xlsx. If it is UTF-16 text, add --encoding utf-16le.`);
  const encoding = stated ?? 'utf-8';
  if (await isTextIn(encoding, path)) return { sheets: csvSheets(path, encoding), close() {} };
  if (stated) throw new Error(`${path} is not valid ${stated} text. Save it again as CSV UTF-8.`);
  return { sheets: csvSheets(path, 'windows-1252'), assumedEncoding: 'Windows-1252', close() {} };
}

async function openWorkbook(path: string): Promise<SpreadsheetFile> {
  const [{ openXlsxPackage }, { xlsxSheets }] = await Promise.all([
    import('./xlsx-package'),
    import('./xlsx'),
  ]);
  const xlsx = await openXlsxPackage(path);
  try {
    return { sheets: await xlsxSheets(xlsx), close: xlsx.close };
  } catch (error) {
    xlsx.close();
    throw error;
  }
}

/** Opens CSV or xlsx, going by what the file holds rather than by its name. */
export async function openSpreadsheet(path: string, encoding?: string): Promise<SpreadsheetFile> {
  const file = await stat(path);
  if (!file.isFile()) throw new Error(`${path} is not a file.`);
  if (file.size === 0) throw new Error(`${path} is empty.`);
  if (file.size > importLimits.fileBytes)
    throw new Error(
      `${path} is ${inMegabytes(file.size)}, over the limit of ${inMegabytes(importLimits.fileBytes)}. Split it.`,
    );

  const start = await buffer(createReadStream(path, { end: 7 }));
  const signature = start.toString('hex', 0, 4);
  if (signature === oldOfficeSignature)
    throw new Error(`${path} is an old .xls workbook, or has a password. Save it as plain .xlsx or CSV.`);
  return signature === zipSignature ? openWorkbook(path) : openText(path, start, encoding);
}

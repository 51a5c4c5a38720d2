import { stripVTControlCharacters } from 'node:util';

import { keyOf } from '../../key-of';
import { reject } from './cell-problem';

const spreadsheetErrors = '#(?:N/A|NAME\\?|(?:REF|VALUE|DIV/0|NUM|NULL|SPILL|CALC|UNCALCULATED)!)$';
const spreadsheetError = new RegExp(`^${spreadsheetErrors}`);

// Leading apostrophes are counted in, so that text which starts like guarded text survives too.
const needsGuard = new RegExp(`^'*(?:[=+\\-@\\t\\r＝＋－＠]|${spreadsheetErrors})`);

const plainAscii = /^[ -~]*$/;

/** Puts an apostrophe before text that a spreadsheet would run as a formula. `cleanText` takes it off. */
export const guardText = (text: string): string => (needsGuard.test(text) ? `'${text}` : text);

const withoutInvisibles = (text: string): string =>
  stripVTControlCharacters(text)
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/(?![\n\t])\p{Cc}|[\u200b\ufeff]/gu, '')
    .normalize('NFC');

/** A cell's text as its writer saw it. */
export function cleanText(cell: string): string {
  const text = (plainAscii.test(cell) ? cell : withoutInvisibles(cell)).trim();
  if (spreadsheetError.test(text)) reject(`holds the spreadsheet error ${text}`);
  return text.startsWith("'") && needsGuard.test(text) ? text.slice(1) : text;
}

/** The form in which column names and choices are compared: "Due at", "due_at" and "dueAt" are one. */
export const wordKey = (text: string): string => keyOf(text).replace(/[^\p{L}\p{N}]/gu, '');

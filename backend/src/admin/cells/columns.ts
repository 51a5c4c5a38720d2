import { type Decimal, type DecimalMark, limits, toMoney, toPrice } from '@millwright/domain';

import { type Cell, shownIn } from '../sheets/sheet';
import { quoted, reject } from './cell-problem';
import { writeDate, type WrittenDate } from './dates';
import { readNumber, writeNumber } from './numbers';
import { guardText, wordKey } from './text';

/** How one file writes its numbers and dates. */
export interface Notation {
  decimalMark?: DecimalMark;
  readDate(cell: Cell): WrittenDate;
}

/** Who must fill a column in: every row, or only a row that makes a record. */
export type Need = 'always' | 'when new';

/** One column, declared once for import, export and help. */
export interface Column<T = unknown> {
  about: string;
  need?: Need;
  holds?: 'numbers' | 'dates';
  /** Is given only cleaned cells that are not empty. */
  read(cell: Cell, notation: Notation): T;
  write(value: T): string;
}

export type Columns = Record<string, Column>;

type ValueOf<C> = C extends Column<infer T> ? T : never;

/** A value is undefined where the file has no such column, and null where the cell is empty. */
export type Values<C extends Columns> = {
  [K in keyof C]: C[K] extends { need: 'always' } ? ValueOf<C[K]> : ValueOf<C[K]> | null | undefined;
};

export const always = <T>(column: Column<T>): Column<T> & { need: 'always' } => ({
  ...column,
  need: 'always',
});

export const whenNew = <T>(column: Column<T>): Column<T> => ({ ...column, need: 'when new' });

const longestCode = 100;
const longestTag = 200;
const longestList = 50;

export function text(about: string, longest: number = limits.shortText): Column<string> {
  return {
    about,
    read(cell) {
      const value = shownIn(cell).trim();
      return value.length > longest ? reject(`is longer than ${longest} characters`) : value;
    },
    write: guardText,
  };
}

/** Text whose every character matters, so that what a spreadsheet did to it is refused. */
export function code(about: string, longest = longestCode): Column<string> {
  const plain = text(about, longest);
  const advice = 'Format the column as text and enter it again';
  return {
    ...plain,
    read(cell, notation) {
      const value = plain.read(cell, notation);
      if (/^\d([.,]\d+)?e\+\d+$/i.test(value))
        reject(`${quoted(value)} is a number that a spreadsheet has shortened. ${advice}`);
      if (typeof cell !== 'string' && cell.type === 'date')
        reject(`${quoted(value)} was turned into a date by the spreadsheet. ${advice}`);
      return /[\n\t]/.test(value) ? reject(`${quoted(value)} has a line break or a tab in it`) : value;
    },
  };
}

/** Text that must pass a check, which gives its proper spelling. */
export function checked(
  about: string,
  expected: string,
  check: (value: string) => string | undefined,
): Column<string> {
  const plain = text(about);
  return {
    ...plain,
    read(cell, notation) {
      const value = plain.read(cell, notation);
      return check(value) ?? reject(`${quoted(value)} is not ${expected}`);
    },
  };
}

export function list(item: Column<string>): Column<string[]> {
  return {
    about: `${item.about}, split by |`,
    read(cell, notation) {
      const pieces =
        typeof cell === 'string' ? cell.split('|').flatMap((piece) => piece.trim() || []) : [cell];
      if (pieces.length > longestList) reject(`has more than ${longestList} entries`);
      return [...new Set(pieces.map((piece) => item.read(piece, notation)))];
    },
    write: (values) => guardText(values.join('|')),
  };
}

export const tags = (about: string): Column<string[]> => list(code(about, longestTag));

export function oneOf<const T extends string>(choices: readonly T[], remark = ''): Column<T> {
  const listed = `${choices.slice(0, -1).join(', ')} or ${choices.at(-1)}`;
  return {
    about: `${listed}${remark}`,
    read: (cell) =>
      choices.find((choice) => wordKey(choice) === wordKey(shownIn(cell))) ??
      reject(`${quoted(shownIn(cell))} is not ${listed}`),
    write: (value) => value,
  };
}

export function yesNo(about: string): Column<boolean> {
  return {
    about: `yes or no. ${about}`,
    read(cell) {
      const answer = (typeof cell === 'string' ? cell : cell.value).normalize('NFKC');
      if (/^(yes|y|true|1|1\.0)\.?$/i.test(answer)) return true;
      return /^(no|n|false|0|0\.0)\.?$/i.test(answer) ? false : reject(`${quoted(answer)} is not yes or no`);
    },
    write: (value) => (value ? 'yes' : 'no'),
  };
}

function number(about: string, accept: (value: Decimal) => Decimal): Column<Decimal> {
  return {
    about,
    holds: 'numbers',
    read(cell, { decimalMark }) {
      const value = readNumber(cell, decimalMark);
      return /^-?\d{13}/.test(value) ? reject(`${quoted(value)} has more than 12 digits`) : accept(value);
    },
    write: writeNumber,
  };
}

function measured(value: Decimal): Decimal {
  if (value.startsWith('-')) reject(`${value} is below zero`);
  return /\.\d{5}/.test(value) ? reject(`${quoted(value)} has more than 4 decimal places`) : value;
}

export const quantity = (about: string): Column<Decimal> => number(about, measured);

export const price = (about: string): Column<Decimal> => number(about, (value) => toPrice(measured(value)));

/** A total, which may be a credit, rounded to two places. */
export const money = (about: string): Column<Decimal> => number(about, toMoney);

export function wholeNumber<T extends number>(about: string, least: T, most: T): Column<T> {
  return {
    about,
    holds: 'numbers',
    read(cell, { decimalMark }) {
      const value = Number(readNumber(cell, decimalMark));
      if (Number.isInteger(value) && value >= least && value <= most) return value as T;
      return reject(`${quoted(shownIn(cell))} is not a whole number from ${least} to ${most}`);
    },
    write: String,
  };
}

export const date = (about: string): Column<WrittenDate> => ({
  about,
  holds: 'dates',
  read: (cell, notation) => notation.readDate(cell),
  write: writeDate,
});

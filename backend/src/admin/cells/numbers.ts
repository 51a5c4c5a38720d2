import { type Decimal, type DecimalMark, parseTypedNumber, toQuantity } from '@millwright/domain';

import type { Cell } from '../sheets/sheet';
import { quoted, reject } from './cell-problem';

const scientific = /^-?\d+([.,]\d+)?e[+-]?\d{1,2}$/i;

/** Most numbers are written like this, which can be read in only one way. */
const plain = /^(0|[1-9]\d{0,14})(\.\d\d?)?$/;

const bare = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/^\((.+)\)$/, '-$1')
    // Accounting systems such as SAP write a credit's sign last. "12,-" is no credit, though.
    .replace(/^([^-−+]*\d)[-−]$/, '-$1')
    .replace(/^([-−+]?)\p{Sc}\s*|\s*\p{Sc}$/u, '$1');

/** The decimal mark of whoever wrote this, if it could only have been one: 12,5 or 1.234.567. */
export function markShownBy(text: string): DecimalMark | undefined {
  const marks = text.match(/[.,]/g) as DecimalMark[] | null;
  if (!marks || !parseTypedNumber(bare(text)).ok) return undefined;
  const last = marks.at(-1);
  if (marks.at(-2) !== last) return last;
  return last === '.' ? ',' : '.';
}

export function readNumber(cell: Cell, mark: DecimalMark | undefined): Decimal {
  if (typeof cell !== 'string')
    return cell.type === 'number'
      ? toQuantity(cell.value)
      : reject(`${quoted(cell.shown())} is a date or a time, not a number`);
  if (plain.test(cell)) return cell.includes('.') ? cell.replace(/\.?0+$/, '') : cell;
  if (scientific.test(cell)) return toQuantity(cell.replace(',', '.'));

  const number = parseTypedNumber(bare(cell), mark);
  if (number.ok) return number.value;
  if (number.problem !== 'ambiguous') reject(`${quoted(cell)} is not a number`);
  const [asDecimal, asThousands] = number.readings;
  return reject(
    `${quoted(cell)} is ambiguous: it could be ${asDecimal} or ${asThousands}. Add --decimal-mark point or --decimal-mark comma`,
  );
}

/** 1.234 is written 1.2340, which nobody can take for a thousand and more. */
export const writeNumber = (value: Decimal): string => (parseTypedNumber(value).ok ? value : `${value}0`);

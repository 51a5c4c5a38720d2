import {
  dayMs,
  endOfSiteDay,
  fromSiteClock,
  type Instant,
  minuteMs,
  shift,
  siteDay,
  startOfSiteDay,
  toInstant,
} from '@millwright/domain';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';

import type { Cell } from '../sheets/sheet';
import { quoted, reject } from './cell-problem';

dayjs.extend(utc);
dayjs.extend(customParseFormat);

export type DateOrder = 'dmy' | 'mdy';

/** A date as it was written. It becomes an instant once its site is known. */
export interface WrittenDate {
  /** YYYY-MM-DD. */
  day: string;
  /** HH:mm:ss.SSS. */
  time?: string;
  offsetMinutes?: number;
}

/** What a date with no time of day stands for. */
export type DayEdge = 'start' | 'end';

const daysFrom1900To1970 = 25_569;
/** 1950 to 2099. A smaller number is more likely a year or a slip than a spreadsheet's count of days. */
const serialRange = { first: 18_264, last: 73_050 };

const timeOfDay =
  /(?:T|,?\s+(?:at\s+)?)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d{1,9}))?)?\s*(?:([ap])\.?m\.?)?\s*(Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?$/i;
const dayAndMonthFirst = /^(\d{1,2})([./-])\s?(\d{1,2})\2\s?(\d{4}|\d\d)\.?$/;
const otherSpellings = ['YYYY M D', 'YYYYMMDD'].concat(
  ['MMM', 'MMMM'].flatMap((month) =>
    ['D _ YYYY', '_ D YYYY', 'YYYY _ D', 'D _ YY', '_ D YY'].map((form) => form.replace('_', month)),
  ),
);

export function fromSerialDate(serial: number): string {
  const moment = dayjs.utc(Math.round(((serial - daysFrom1900To1970) * dayMs) / 1000) * 1000);
  return moment.format(Number.isInteger(serial) ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm:ss');
}

/** The order that this date must be in, as 31/01/2027 must be day first. */
export function orderShownBy(text: string): DateOrder | undefined {
  const [, first, , second] = dayAndMonthFirst.exec(text.trim().replace(timeOfDay, '')) ?? [];
  if (Number(first) > 12 === Number(second) > 12) return undefined;
  return Number(first) > 12 ? 'dmy' : 'mdy';
}

function dayIn(text: string, spellings: string[]): string | undefined {
  const words = text
    .toLowerCase()
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b/g, '')
    .replace(/[\s,./-]+/g, ' ')
    .replace(/\bsept\b/, 'sep')
    .replace(/\b0(?=\d \w)|(?<=^\d{4} \w+ )0(?=\d$)/g, '')
    .replace(/\b[a-z]/g, (initial) => initial.toUpperCase())
    .trim();
  const day = dayjs.utc(words, spellings as unknown as string, true);
  return day.isValid() && day.year() >= 1900 && day.year() < 3000 ? day.format('YYYY-MM-DD') : undefined;
}

function readDay(text: string, known: DateOrder | undefined, stated: boolean): string {
  const [, first = '', separator, second = '', year = ''] = dayAndMonthFirst.exec(text) ?? [];
  if (!separator)
    return dayIn(text, otherSpellings) ?? reject(`${quoted(text)} is not a date. Write it like 2027-01-31`);

  const order = known ?? orderShownBy(text) ?? (Number(first) === Number(second) ? 'dmy' : undefined);
  const mayStartWithYear = separator === '-' && year.length === 2 && !stated;
  if (!order && Number(first) > 12) reject(`${quoted(text)} is not a date`);
  if (!order || mayStartWithYear)
    reject(
      `${quoted(text)} is ambiguous. Add --date-order dmy or --date-order mdy, or write it like 2027-01-31`,
    );
  const spelling = `${order === 'dmy' ? 'D M' : 'M D'} ${'Y'.repeat(year.length)}`;
  return dayIn(text, [spelling]) ?? reject(`${quoted(text)} is not a date in ${order} order`);
}

function readTime(written: RegExpExecArray): Omit<WrittenDate, 'day'> {
  const [text, hours, minutes = '', seconds = '00', fraction = '', half, zone, sign, ...offset] = written;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const [offsetHours, offsetMinutes] = [Number(offset[0] ?? 0), Number(offset[1] ?? 0)];
  if (
    Number(hours) > (half ? 12 : 23) ||
    Math.max(+minutes, +seconds, offsetMinutes) > 59 ||
    offsetHours > 14
  )
    reject(`${quoted(text.replace(/^\D+/, ''))} is not a time of day`);
  return {
    time: `${String(hour).padStart(2, '0')}:${minutes}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}`,
    offsetMinutes: zone || sign ? (sign === '-' ? -1 : 1) * (offsetHours * 60 + offsetMinutes) : undefined,
  };
}

/** Reads one file's dates. `stated` tells an order that the user gave from one that the file showed. */
export function dateReader(order: DateOrder | undefined, stated: boolean): (cell: Cell) => WrittenDate {
  // A long history repeats the same few thousand days.
  const days = new Map<string, string>();
  return (cell) => {
    let text = typeof cell === 'string' ? cell.normalize('NFKC') : cell.value;
    const serial = Number(text.replace(',', '.'));
    if (serial >= serialRange.first && serial <= serialRange.last) text = fromSerialDate(serial);

    const time = timeOfDay.exec(text);
    const written = text.slice(0, time?.index);
    const day = days.get(written) ?? readDay(written, order, stated);
    days.set(written, day);
    return time ? { day, ...readTime(time) } : { day };
  };
}

const dayEdges = { start: startOfSiteDay, end: endOfSiteDay };

export function instantOf(
  { day, time, offsetMinutes }: WrittenDate,
  timeZone: string,
  edge: DayEdge,
): Instant {
  if (!time) return dayEdges[edge](day, timeZone);
  if (offsetMinutes === undefined) return fromSiteClock(`${day}T${time}`, timeZone);
  return shift(toInstant(`${day}T${time}Z`), -offsetMinutes * minuteMs);
}

/** The shortest spelling that reads back as the same instant. */
export function writtenDateOf(instant: Instant, timeZone: string, edge: DayEdge): WrittenDate {
  const day = siteDay(instant, timeZone);
  if (dayEdges[edge](day, timeZone) === instant) return { day };
  return { day: instant.slice(0, 10), time: instant.slice(11, -1), offsetMinutes: 0 };
}

export const writeDate = ({ day, time }: WrittenDate): string =>
  time ? `${day}T${time.replace(/\.000$/, '')}Z` : day;

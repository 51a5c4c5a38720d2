import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import { dayMs, type Instant, minuteMs, shift, toInstant } from './instant';

dayjs.extend(utc);

// dayjs's own time zone plugin parses toLocaleString() output, which is slow and fails on Hermes.
const formatters = new Map<string, Intl.DateTimeFormat>();

function askOffsetMs(ms: number, timeZone: string): number {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    const part = 'numeric';
    const parts = { year: part, month: part, day: part, hour: part, minute: part } as const;
    formatter = new Intl.DateTimeFormat('en-US', { timeZone, hourCycle: 'h23', ...parts });
    formatters.set(timeZone, formatter);
  }
  const [month = 1, day, year = 0, hour = 0, minute] = formatter.format(ms).match(/\d+/g)?.map(Number) ?? [];
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(ms / minuteMs) * minuteMs;
}

const steadyOffsets = new Map<string, Map<number, number | null>>();

/** Asking a time zone is slow, so it is done once for a UTC day on which the clocks do not change. */
function offsetMs(ms: number, timeZone: string): number {
  const byDay = steadyOffsets.get(timeZone) ?? new Map<number, number | null>();
  const day = Math.floor(ms / dayMs);
  if (!byDay.has(day)) {
    const atStart = askOffsetMs(day * dayMs, timeZone);
    steadyOffsets.set(
      timeZone,
      byDay.set(day, atStart === askOffsetMs((day + 1) * dayMs, timeZone) ? atStart : null),
    );
  }
  return byDay.get(day) ?? askOffsetMs(ms, timeZone);
}

function wallClockMs(instant: Instant, timeZone: string): number {
  const ms = Date.parse(instant);
  return ms + offsetMs(ms, timeZone);
}

/** What the site's wall clock showed at an instant, for formatting and calendar arithmetic only. */
export const siteClock = (instant: Instant, timeZone: string): Dayjs =>
  dayjs.utc(wallClockMs(instant, timeZone));

/** The site's date at an instant, as YYYY-MM-DD. */
export function siteDay(instant: Instant, timeZone: string): string {
  const ms = Date.parse(instant);
  const wallMs = ms + offsetMs(ms, timeZone);
  // Cutting the text is much quicker than formatting a date.
  const isSameDay = Math.floor(wallMs / dayMs) === Math.floor(ms / dayMs) && instant.endsWith('Z');
  return (isSameDay ? instant : toInstant(wallMs)).slice(0, 10);
}

/**
 * The instant at which the site's clock shows YYYY-MM-DDTHH:mm[:ss]. A time that happens twice is
 * the first; one that the clocks skip moves forward with them.
 */
export function fromSiteClock(wallClock: string, timeZone: string): Instant {
  const wall = Date.parse(`${wallClock}Z`);
  const before = wall - offsetMs(wall - dayMs, timeZone);
  if (before + offsetMs(before, timeZone) === wall) return toInstant(before);
  const after = wall - offsetMs(wall + dayMs, timeZone);
  return toInstant(after + offsetMs(after, timeZone) === wall ? after : before);
}

export const addDays = (day: string, days: number): string => shift(day, days * dayMs).slice(0, 10);

export const startOfSiteDay = (day: string, timeZone: string): Instant =>
  fromSiteClock(`${day}T00:00`, timeZone);

export const endOfSiteDay = (day: string, timeZone: string): Instant =>
  shift(startOfSiteDay(addDays(day, 1), timeZone), -1);

/** A due date or the end of a range: a date alone means the end of that day at the site. */
export const untilInstant = (dayOrInstant: string, timeZone: string): Instant =>
  dayOrInstant.includes('T') ? dayOrInstant : endOfSiteDay(dayOrInstant, timeZone);

export const sinceInstant = (dayOrInstant: string, timeZone: string): Instant =>
  dayOrInstant.includes('T') ? dayOrInstant : startOfSiteDay(dayOrInstant, timeZone);

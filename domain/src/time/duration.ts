import { limits } from '../limits';
import type { RecordReader } from '../records/reader';
import { type Instant, minuteMs, msBetween, shift } from '../values/instant';
import type { TimeEntry } from './records';

export interface Span {
  startAt: Instant;
  endAt: Instant;
}

/** Rounded half up, and at least 1. */
export const minutesOf = ({ startAt, endAt }: Span): number =>
  Math.max(1, Math.round(msBetween(startAt, endAt) / minuteMs));

export const totalMinutes = (entries: readonly Pick<TimeEntry, 'minutes'>[]): number =>
  entries.reduce((total, { minutes }) => total + minutes, 0);

export const isLong = (span: Span): boolean => minutesOf(span) > limits.longTimerMinutes;

export const spansOverlap = (a: Span, b: Span): boolean => a.startAt < b.endAt && b.startAt < a.endAt;

const groupMs = limits.timeEntryMinutes * minuteMs;

/** A person's entries are grouped by periods as long as the longest entry, so an overlap is at most one away. */
export const timeGroup = (userId: string, startAt: Instant): string =>
  `${userId} ${Math.floor(Date.parse(startAt) / groupMs)}`;

/** The person's other entries, on any job, that share time with this span. */
export function overlappingEntries(
  records: RecordReader,
  userId: string,
  span: Span & { id?: string },
): TimeEntry[] {
  const groups = new Set(
    [shift(span.startAt, -groupMs), span.startAt, span.endAt].map((at) => timeGroup(userId, at)),
  );
  return [...groups].flatMap((group) =>
    records
      .list('timeEntry', 'group', group)
      .filter((other) => spansOverlap(other, span) && other.id !== span.id),
  );
}

import type { RecordReader } from '../records/reader';
import { compareText, earlier, type Instant, later, minuteMs, msBetween, shift } from '../values/instant';
import { minutesOf, overlappingEntries, type Span, spansOverlap } from './duration';
import type { Timer } from './records';

/** When a timer began by the server's clock, which is how anyone but its owner should read it. */
export const fairStart = ({ startAt, clockLeadMs }: Timer): Instant => shift(startAt, -clockLeadMs);

/** How long anybody was at work: people working side by side count once, and breaks not at all. */
export function elapsedMinutes(spans: readonly Span[]): number {
  const merged: Span[] = [];
  for (const { startAt, endAt } of [...spans].sort((a, b) => compareText(a.startAt, b.startAt))) {
    const last = merged.at(-1);
    if (last && startAt < last.endAt) last.endAt = later(last.endAt, endAt);
    else merged.push({ startAt, endAt });
  }
  return merged.reduce((total, span) => total + minutesOf(span), 0);
}

export interface Clash {
  parentId: string;
  startAt: Instant;
  /** Missing for a timer that still runs. */
  endAt?: Instant;
}

/** The person's entries, and their running timer, that share time with this span. */
export function clashesWith(records: RecordReader, userId: string, span: Span & { id?: string }): Clash[] {
  const entries = overlappingEntries(records, userId, span);
  const timer = records.get('timer', userId);
  const meetsTimer =
    timer && timer.entryId !== span.id && spansOverlap({ startAt: timer.startAt, endAt: span.endAt }, span);
  return meetsTimer ? [...entries, timer] : entries;
}

/** Where a bare duration goes: the latest stretch up to `until` in which the person has logged nothing. */
export function latestFreeSpan(records: RecordReader, userId: string, minutes: number, until: Instant): Span {
  for (let endAt = until; ;) {
    const span = { startAt: shift(endAt, -minutes * minuteMs), endAt };
    const clashes = clashesWith(records, userId, span);
    if (clashes.length === 0) return span;
    endAt = clashes.map(({ startAt }) => startAt).reduce(earlier);
  }
}

export const totalMs = (spans: readonly Span[]): number =>
  spans.reduce((total, { startAt, endAt }) => total + msBetween(startAt, endAt), 0);

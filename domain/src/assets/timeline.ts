import { isRepair } from '../histories/kinds';
import type { RecordOf } from '../records/entities';
import type { TimelineEntry, TimelineFilter } from '../protocol/reads';
import { compareText } from '../values/instant';
import { sinceInstant, untilInstant } from '../values/site-time';

export const timelineEntities = ['workHistory', 'inspection', 'workRequest', 'meterReading'] as const;
export type TimelineEntity = (typeof timelineEntities)[number];

const toEntry: { [E in TimelineEntity]: (record: RecordOf<E>) => TimelineEntry } = {
  // V8 is several times slower at adding fields after a spread, which tells on a long import.
  workHistory: (history) => ({
    kind: history.type === 'direct' ? 'direct' : 'job',
    at: history.completedAt,
    ...history,
  }),
  inspection: (inspection) => ({ ...inspection, kind: 'inspection', description: inspection.title }),
  workRequest: (request) => ({ ...request, kind: 'request', at: request.createdAt }),
  meterReading: (reading) => ({
    ...reading,
    kind: 'reading',
    at: reading.readAt,
    description: `${reading.meterName} ${reading.value} ${reading.unit}`.trim(),
  }),
};

export const timelineEntry = <E extends TimelineEntity>(entity: E, record: RecordOf<E>): TimelineEntry =>
  toEntry[entity](record);

type Position = Pick<TimelineEntry, 'at' | 'id'>;

export const newestEntryFirst = (a: Position, b: Position): number =>
  compareText(b.at, a.at) || compareText(b.id, a.id);

export function peopleOf(entry: TimelineEntry): string[] {
  if (entry.kind === 'reading') return [entry.userId];
  return entry.kind === 'request' || entry.kind === 'inspection' ? [entry.createdBy] : entry.engineerIds;
}

/** Text as searches compare it: lower case and without accents. */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A record matches a search when its folded text holds every one of these. */
export const searchWords = (query: string): string[] => foldText(query).split(/\s+/).filter(Boolean);

function wordsBesideDescription(entry: TimelineEntry): (string | undefined)[] {
  if (entry.kind === 'reading') return [];
  if (entry.kind === 'request') return [entry.declineReason];
  if (entry.kind === 'inspection') {
    return entry.answers.flatMap(({ result, text, note }) => (result === 'fail' ? [text, note] : [note]));
  }
  const parts = entry.parts.flatMap(({ code, name }) => [code, name]);
  return [entry.cause, entry.actionTaken, entry.notes, entry.number, entry.reference, ...parts];
}

export const searchTextOf = (entry: TimelineEntry): string =>
  foldText([entry.description, ...wordsBesideDescription(entry)].filter(Boolean).join('\n'));

/** The filter as a test, for the rows that a device holds. */
export function timelineMatcher(filter: TimelineFilter, timeZone: string): (entry: TimelineEntry) => boolean {
  const words = searchWords(filter.q ?? '');
  const from = filter.from && sinceInstant(filter.from, timeZone);
  const to = filter.to && untilInstant(filter.to, timeZone);
  const { kind, engineerId, status, only, partId } = filter;

  return (entry) => {
    if ((kind && entry.kind !== kind) || (from && entry.at < from) || (to && entry.at > to)) return false;
    if (engineerId && !peopleOf(entry).includes(engineerId)) return false;
    if (status || only || partId) {
      if (entry.kind !== 'job' && entry.kind !== 'direct') return false;
      if (status && entry.status !== status) return false;
      if (only && !(only === 'repairs' ? isRepair(entry) : entry.downtimeMinutes > 0)) return false;
      if (partId && !entry.parts.some((part) => part.partId === partId)) return false;
    }
    if (words.length === 0) return true;
    const text = searchTextOf(entry);
    return words.every((word) => text.includes(word));
  };
}

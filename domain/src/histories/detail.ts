import type { HistoryDetail } from '../protocol/reads';
import type { RecordReader } from '../records/reader';
import { compareText } from '../values/instant';
import { linesParentOf } from './kinds';
import type { WorkHistory } from './records';

export type WorkLines = Pick<
  HistoryDetail,
  'tasks' | 'timeEntries' | 'partLines' | 'attachments' | 'handoverNotes'
>;

export const inPosition = <T extends { id: string; position: number }>(records: readonly T[]): T[] =>
  [...records].sort((a, b) => a.position - b.position || compareText(a.id, b.id));

export const oldestFirst = <T extends { id: string }>(
  records: readonly T[],
  timeOf: (record: T) => string,
): T[] => [...records].sort((a, b) => compareText(timeOf(a), timeOf(b)) || compareText(a.id, b.id));

/** All that is recorded under a job or history, in the order in which it is shown. */
export const linesOf = (records: RecordReader, parentId: string): WorkLines => ({
  tasks: inPosition(records.list('task', 'parent', parentId)),
  timeEntries: oldestFirst(records.list('timeEntry', 'parent', parentId), ({ startAt }) => startAt),
  partLines: inPosition(records.list('partLine', 'parent', parentId)),
  attachments: oldestFirst(records.list('attachment', 'parent', parentId), ({ at }) => at),
  handoverNotes: oldestFirst(records.list('handoverNote', 'parent', parentId), ({ at }) => at),
});

/** A history by its own id, or by that of a completion which merged into it. */
export function findHistory(records: RecordReader, id: string): WorkHistory | undefined {
  const history = records.get('workHistory', id);
  if (history) return history;
  const alias = records.get('historyAlias', id);
  return alias && records.get('workHistory', alias.historyId);
}

export function historyDetailOf(records: RecordReader, id: string): HistoryDetail | undefined {
  const history = findHistory(records, id);
  if (!history) return undefined;
  const request = history.requestId ? records.get('workRequest', history.requestId) : undefined;
  return { ...history, ...linesOf(records, linesParentOf(history)), request };
}

import { isOverdue, toInstant, type WorkOrder } from '@millwright/domain';
import { i18n } from '@/src/i18n';
import type { Tone } from '@/src/theme/tokens';

/** When a job is due, given the day in words, and whether that has passed. */
export function dueWords(job: WorkOrder, day: string): { words: string; tone?: Tone } {
  const late = isOverdue(job, toInstant(Date.now()));
  // "Today" loses its capital inside a phrase, while "12 Jan" keeps its own.
  const when = day.charAt(0).toLowerCase() + day.slice(1);
  return { words: i18n.t(late ? 'jobs:overdue' : 'jobs:due', { when }), tone: late ? 'red' : undefined };
}

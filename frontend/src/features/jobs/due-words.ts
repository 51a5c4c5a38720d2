import { isOverdue, toInstant, type WorkOrder } from '@millwright/domain';
import { i18n } from '@/src/i18n';
import type { Tone } from '@/src/theme/tokens';

/** When a job is due, given the day in words, and whether that has passed. */
export function dueWords(job: WorkOrder, when: string): { words: string; tone?: Tone } {
  const late = isOverdue(job, toInstant(Date.now()));
  return { words: i18n.t(late ? 'jobs:overdue' : 'jobs:due', { when }), tone: late ? 'red' : undefined };
}

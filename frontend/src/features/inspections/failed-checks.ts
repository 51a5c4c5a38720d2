import type { Inspection } from '@millwright/domain';

/** The failed checks and their notes, a line each. Empty if everything passed. */
export const failedChecks = (answers: Inspection['answers']): string =>
  answers
    .filter(({ result }) => result === 'fail')
    .map(({ text, note }) => (note ? `${text}: ${note}` : text))
    .join('\n');

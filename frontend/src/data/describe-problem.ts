import { type Problem, problemOf } from '../api/failure';
import { StorageError } from '../device/storage-types';
import { i18n } from '../i18n';

/** The names of entities and statuses arrive as the code spells them. */
function inWords(details: Problem['details'] = {}): Record<string, string> {
  const term = (name: string): string => i18n.t(`refusals:terms.${name}`, name);
  return Object.fromEntries(
    Object.entries(details).map(([key, value]) => [
      key,
      ['entity', 'status'].includes(key) ? term(value) : value,
    ]),
  );
}

/** A problem in the user's language, or in the server's words where this version has none for it. */
export function describeProblem({ code, message, details }: Problem): string {
  const template: unknown = i18n.getResource('en', 'refusals', code);
  const lacksDetails = typeof template !== 'string' || (template.includes('{{') && !details);
  return lacksDetails ? message : i18n.t(`refusals:${code}`, message, { replace: inWords(details) });
}

export const describeError = (error: unknown): string =>
  describeProblem(
    error instanceof StorageError
      ? { code: `storage_${error.kind}`, message: error.message }
      : problemOf(error),
  );

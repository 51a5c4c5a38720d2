import type { ErrorResponse } from '@millwright/domain';

/** Why something was not done, as a code to translate and the English to fall back on. */
export type Problem = ErrorResponse['error'];

export type Failure =
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  /** Something answered, such as a captive portal, but not as our server does. */
  | { kind: 'notOurServer'; status: number }
  | { kind: 'unauthorized'; problem: Problem }
  | { kind: 'rejected'; status: number; problem: Problem }
  | { kind: 'serverError'; status: number };

export class ApiError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super('problem' in failure ? failure.problem.message : `The request failed: ${failure.kind}`);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

/** The HTTP status with which a request was turned down, whether by our server or by a proxy before it. */
export const statusOf = (error: unknown): number | undefined =>
  error instanceof ApiError && 'status' in error.failure ? error.failure.status : undefined;

export const failedAs = (error: unknown, ...kinds: Failure['kind'][]): boolean =>
  error instanceof ApiError && kinds.includes(error.failure.kind);

export function problemOf(error: unknown): Problem {
  if (!(error instanceof ApiError)) {
    return { code: 'unexpected', message: error instanceof Error ? error.message : String(error) };
  }
  const { failure, message } = error;
  return 'problem' in failure ? failure.problem : { code: failure.kind, message };
}

import { sentryDsn } from './app-config';
import { once } from './once';
import type { Reporter, ReportedUser, SyncFailure } from './sentry';

const loadReporter = once(async () => (await import('./sentry')).startSentry());

/** Without a DSN the SDK is never loaded. A report that cannot be made is dropped, and never stops the app. */
function withReporter(act: (reporter: Reporter) => void): void {
  if (!sentryDsn()) return;
  loadReporter()
    .then(act)
    .catch(() => undefined);
}

export const crashReports = {
  start: (): void => withReporter(() => undefined),
  setUser: (user: ReportedUser | undefined): void => withReporter((reporter) => reporter.setUser(user)),
  reportError: (error: unknown): void => withReporter((reporter) => reporter.reportError(error)),
  reportSyncFailure: (failure: SyncFailure): void =>
    withReporter((reporter) => reporter.reportSyncFailure(failure)),
};

import * as Sentry from '@sentry/react-native';
import { appVersion, sentryDsn } from './app-config';
import { scrubText } from './scrub-text';

export interface ReportedUser {
  id: string;
  role: string;
}

export interface SyncFailure {
  code: string;
  entity?: string;
  op?: string;
}

export interface Reporter {
  setUser(user: ReportedUser | undefined): void;
  reportError(error: unknown): void;
  reportSyncFailure(failure: SyncFailure): void;
}

/** `extra` holds whatever object was thrown, and `request` the page's address with its search terms. */
function scrubEvent({ extra, request, breadcrumbs, ...event }: Sentry.ErrorEvent): Sentry.ErrorEvent {
  for (const exception of event.exception?.values ?? []) {
    exception.value &&= scrubText(exception.value);
  }
  return event;
}

export function startSentry(): Reporter {
  Sentry.init({
    dsn: sentryDsn(),
    release: `millwright@${appVersion}`,
    // The native SDKs store events to send later, and their crash reports bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // The symbolicator posts every stack to the development server before the event may leave.
    integrations: (defaults) =>
      defaults.filter(({ name }) => !['Breadcrumbs', 'DebugSymbolicator'].includes(name)),
    beforeSend: scrubEvent,
  });

  return {
    setUser(user) {
      Sentry.setUser(user ? { id: user.id } : null);
      Sentry.setTag('role', user?.role);
    },
    reportError: (error) => void Sentry.captureException(error),
    reportSyncFailure: ({ code, entity, op }) =>
      void Sentry.captureMessage(`Sync failed: ${code}`, {
        level: 'warning',
        tags: { code, entity, op },
        fingerprint: ['sync', code],
      }),
  };
}

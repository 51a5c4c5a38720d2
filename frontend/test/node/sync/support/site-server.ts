import { startSession } from '../../../../../backend/src/accounts/sessions';
import { startStandIn } from '../../../../../backend/test/support/stand-in';

export type SiteServer = Awaited<ReturnType<typeof startSiteServer>>;

/** The real server, as devices reach it. Only the event stream needs a socket. */
export async function startSiteServer() {
  const standIn = await startStandIn();
  return {
    ...standIn,
    fetch: (url: string, init: RequestInit) => (url.endsWith('/events') ? fetch : standIn.fetch)(url, init),
    stored: () => standIn.records(),
    tokenFor: (userId: string) => startSession(standIn.store.db, userId),
  };
}

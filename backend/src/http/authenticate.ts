import { can, refusalMessages } from '@millwright/domain';

import { resumeSession } from '../accounts/sessions';
import type { Store } from '../db/store';
import type { Api } from './api';
import { ApiError } from './api-error';

/** Checks the token and the role before any body is read. */
export function requireSignIn(api: Api, store: Store): void {
  api.decorateRequest('session');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access = 'signIn' } = request.routeOptions.config;
    if (access === 'public') return;

    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token ? await resumeSession(store.db, token) : undefined;
    if (!session) {
      const message = token
        ? 'This sign-in has ended. Sign in again.'
        : 'Sign in, and send "Authorization: Bearer TOKEN".';
      throw new ApiError(401, 'unauthorised', message, { 'www-authenticate': 'Bearer' });
    }
    if (!can(session.user.role, access)) throw new ApiError(403, 'forbidden', refusalMessages.forbidden);
    request.session = session;
  });
}

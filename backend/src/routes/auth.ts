import { loginRequest, loginResponse } from '@millwright/domain/schemas';
import { z } from 'zod';

import { endSession } from '../accounts/sessions';
import { signIn } from '../accounts/sign-in';
import type { Store } from '../db/store';
import type { Api } from '../http/api';

export async function authRoutes(api: Api, store: Store): Promise<void> {
  api.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in', body: loginRequest, response: { 200: loginResponse } },
    },
    (request) => signIn(store.db, request.body, request.ip),
  );

  await api.register(async (bodiless: Api) => {
    // Scripts often name JSON on every request, and refusing the empty body would leave them signed in.
    bodiless.removeAllContentTypeParsers();
    bodiless.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
    bodiless.post(
      '/auth/logout',
      { schema: { summary: 'End this token', response: { 200: z.object({}) } } },
      async (request) => {
        await endSession(store, request.session);
        return {};
      },
    );
  });
}

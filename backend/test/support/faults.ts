import type { ServerResponse } from 'node:http';

import type { FastifyInstance } from 'fastify';

import { readPosition } from '../../src/db/organisation';
import type { Store } from '../../src/db/store';

export type Fault = '401' | '409' | 'timeout' | 'lost-reply' | 'portal';

/** Makes the real server misbehave on demand. */
export class Faults {
  private planned: { fault: Fault; path: string; times: number }[] = [];
  private readonly hanging = new Set<ServerResponse>();

  /** `path` is below /api, such as "/sync". 409 and lost-reply strike POSTs alone. */
  plan(
    fault: Fault,
    { path = fault === '409' ? '/sync' : '', times = 1 }: { path?: string; times?: number } = {},
  ) {
    this.planned = this.planned.filter((other) => other.fault !== fault || other.path !== path);
    this.planned.push({ fault, path, times });
  }

  hangUp() {
    for (const response of this.hanging) response.destroy();
    this.hanging.clear();
  }

  install(app: FastifyInstance, store: Store) {
    app.addHook('onRequest', async ({ url }, reply) => {
      if (this.strikes('portal', url)) return reply.type('text/html').send('<h1>Accept the Wi-Fi terms</h1>');
      if (this.strikes('401', url)) {
        return reply.code(401).send({ error: { code: 'unauthorised', message: 'This sign-in has ended.' } });
      }
      if (this.strikes('timeout', url)) this.hanging.add(reply.hijack().raw);
    });
    app.addHook('preHandler', async (request, reply) => {
      const { changes } = Object(request.body) as { changes?: { id: string }[] };
      if (!changes || !this.strikes('409', request.url)) return;
      const { epoch, version } = await readPosition(store.db, request.session.site.id);
      const error = {
        code: 'invalid',
        message: 'Refused on demand.',
        details: { problem: 'Refused on demand.' },
      };
      return reply
        .code(409)
        .send({ results: changes.map(({ id }) => ({ id, status: 'refused', error })), epoch, version });
    });
    app.addHook('onSend', (request, reply, payload, done) => {
      if (request.method === 'POST' && this.strikes('lost-reply', request.url)) reply.raw.destroy();
      done(null, payload);
    });
  }

  private strikes(fault: Fault, url: string) {
    const due = this.planned.find(
      (plan) =>
        plan.fault === fault && plan.times > 0 && url.startsWith(`/api${plan.path.replace(/^\/api/, '')}`),
    );
    if (due) due.times -= 1;
    return due !== undefined;
  }
}

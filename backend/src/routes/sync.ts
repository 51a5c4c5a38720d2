import type { OutgoingHttpHeaders } from 'node:http';

import { limits, type PullResponse } from '@millwright/domain';
import {
  changeEnvelope,
  payloadSchemas,
  pullResponse,
  pushRequest,
  pushResponse,
} from '@millwright/domain/schemas';
import { validatorCompiler } from 'fastify-type-provider-zod';
import pLimit from 'p-limit';
import { z } from 'zod';

import type { Store } from '../db/store';
import type { Api } from '../http/api';
import { EventHub } from '../sync/event-hub';
import { EventStream } from '../sync/event-stream';
import { pull } from '../sync/pull';
import { PushQueue } from '../sync/push-queue';

/** When a whole site pulls at once, pushes and nudges must still find a free connection, or it never catches up. */
const pullsAtOnce = 4;

const pushOf = <Change extends z.ZodType>(change: Change) =>
  pushRequest.extend({
    changes: z.array(change).max(limits.changesPerPush, `can hold at most ${limits.changesPerPush} changes`),
  });

const anyChange = z.union(
  Object.entries(payloadSchemas).map(([name, payload]) => {
    const [entity = '', op = ''] = name.split('.');
    return changeEnvelope
      .extend({ entity: z.literal(entity), op: z.literal(op), payload })
      .meta({ title: name });
  }),
);

export function syncRoutes(api: Api, store: Store): void {
  const pushes = new PushQueue(store, api.log);
  const inTurn = pLimit(pullsAtOnce);
  const events = new EventHub(store, api.log);
  api.addHook('preClose', () => events.close());

  api.post(
    '/sync',
    {
      bodyLimit: limits.pushBytes,
      schema: {
        summary: 'Apply changes in order',
        body: pushOf(anyChange),
        response: { 200: pushResponse, 409: pushResponse },
      },
      // Each change is checked by itself later, so that a malformed one is refused alone.
      validatorCompiler: (route) => validatorCompiler({ ...route, schema: pushOf(z.unknown()) }),
    },
    async (request, reply) => {
      const response = await pushes.push(request.session, request.body);
      return reply
        .code(response.results.every(({ status }) => status === 'applied') ? 200 : 409)
        .send(response);
    },
  );

  api.get(
    '/sync',
    {
      schema: {
        summary: 'Pull what changed since a cursor',
        querystring: z.object({ cursor: z.string().optional() }),
        response: { 200: pullResponse },
      },
    },
    async (request, reply) => {
      const json = await inTurn(pull, store, request.session, request.query.cursor);
      // Fastify sends a string with this content type as it is.
      return reply.type('application/json').send(json as unknown as PullResponse);
    },
  );

  api.get(
    '/events',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Server-sent events: nudge and heartbeat',
        response: { 200: { content: { 'text/event-stream': { schema: z.string() } } } },
      },
    },
    (request, reply) => {
      reply.hijack();
      reply.raw.writeHead(200, {
        ...(reply.getHeaders() as OutgoingHttpHeaders),
        'content-type': 'text/event-stream',
        'cache-control': 'no-store, no-transform',
        'x-accel-buffering': 'no',
      });
      events.add(new EventStream(request.session, reply.raw));
    },
  );
}

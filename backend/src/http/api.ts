import type { Ability } from '@millwright/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Session } from '../accounts/sessions';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What a caller must be able to do. A route that names nothing still needs a sign-in. */
    access?: Ability | 'public';
  }
  interface FastifyRequest {
    /** Set on every API route that is not public. */
    session: Session;
  }
}

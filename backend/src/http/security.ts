import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const self = "'self'";

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  // Not through Fastify's plugin, which works the policy out again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults upgrade every request to HTTPS, which breaks a plant network that has none.
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        scriptSrc: [self, "'wasm-unsafe-eval'"],
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: [self, 'blob:', 'data:'],
        fontSrc: [self, 'data:'],
        mediaSrc: [self, 'blob:', 'mediastream:'],
        frameSrc: [self, 'blob:'],
        // The user may name another server at sign-in, and crash reports go to the address in their DSN.
        connectSrc: [self, 'http:', 'https:', 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: [self],
        formAction: [self],
        frameAncestors: [self],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
  // Any origin may call: with no cookies, a page can do nothing without a token of its own.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: 7200,
  });
}

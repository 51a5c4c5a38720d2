import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const self = "'self'";

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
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
  // Any origin may call: with no cookies, a page can do nothing without a token of its own.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: 7200,
  });
}

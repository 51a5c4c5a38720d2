import type { AddressInfo } from 'node:net';
import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { Store } from './db/store';
import { startHousekeeping } from './housekeeping';
import type { Api } from './http/api';
import { requireSignIn } from './http/authenticate';
import { sendError } from './http/errors';
import { addSecurityHeaders } from './http/security';
import { serveWebApp } from './http/web-app';
import { aboutRoutes } from './routes/about';
import { attachmentRoutes } from './routes/attachments';
import { authRoutes } from './routes/auth';
import { syncRoutes } from './routes/sync';
import { workRoutes } from './routes/work';

export interface ServerOptions {
  store: Store;
  host: string;
  /** 0 takes any free port. */
  port: number;
  /** The folder of the web build. Without it, only the API is served. */
  webRoot?: string;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: boolean | string;
  logLevel?: 'silent' | 'warn' | 'info';
  /** Adds routes or hooks ahead of the server's own. Its routes need no sign-in. */
  extend?: (app: FastifyInstance) => unknown;
}

export interface RunningServer {
  port: number;
  url: string;
  /** Lets requests in progress finish. The store stays open. */
  close(): Promise<void>;
}

const usualBodyBytes = 16 * 1024;
/** Long enough for the largest upload on a poor signal. */
const requestTimeoutMs = 10 * 60_000;
const drainMs = 10_000;

async function buildApp({
  store,
  webRoot,
  trustProxy = false,
  logLevel = 'warn',
  extend,
}: ServerOptions): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: logLevel },
    trustProxy,
    bodyLimit: usualBodyBytes,
    requestTimeout: requestTimeoutMs,
    routerOptions: { maxParamLength: 256 },
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  await addSecurityHeaders(app);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // A page of a list is compressed sooner than it could be handed to another thread and back.
    syncThreshold: 128 * 1024,
    zlibOptions: { level: 3 },
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
  });
  await extend?.(app);

  await app.register(
    async (api: Api) => {
      api.setValidatorCompiler(validatorCompiler);
      // Response schemas type and document the routes. Checking stored records against them again would be waste.
      api.setSerializerCompiler(() => (body) => JSON.stringify(body));
      requireSignIn(api, store);
      await aboutRoutes(api);
      await authRoutes(api, store);
      syncRoutes(api, store);
      workRoutes(api, store);
      await attachmentRoutes(api, store);
    },
    { prefix: '/api' },
  );
  await serveWebApp(app, webRoot);
  return app;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { store, host } = options;
  const app = await buildApp(options);
  try {
    await app.listen({ host, port: options.port });
  } catch (cause) {
    await app.close();
    const { code, message } = cause as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${options.port} is already in use on ${host}. Stop what is using it, or choose another with --port.`
        : `Cannot listen on ${host}, port ${options.port}: ${message}`,
      { cause },
    );
  }
  const stopHousekeeping = startHousekeeping(store, app.log);
  const { port } = app.server.address() as AddressInfo;
  // WebAuthn refuses a bare IP address, so the address to open is localhost wherever that reaches us.
  const hostname = ['127.0.0.1', '0.0.0.0', '::', '::1'].includes(host)
    ? 'localhost'
    : host.includes(':')
      ? `[${host}]`
      : host;

  return {
    port,
    url: `http://${hostname}:${port}`,
    async close() {
      // A kept-alive connection goes idle only after its last answer, which may be later than now.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => app.server.closeAllConnections(), drainMs);
      await Promise.all([app.close(), stopHousekeeping()]);
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}

import { resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { ApiError } from './api-error';

const namedByContent = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

/** Serves the web build, if there is one, and answers its routes with the single page. */
export async function serveWebApp(app: FastifyInstance, webRoot: string | undefined): Promise<void> {
  if (webRoot) {
    await app.register(fastifyStatic, {
      root: resolve(webRoot),
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        void reply.header(
          'cache-control',
          namedByContent.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !/^\/api(\/|$)|\.\w+$/.test(path);
    if (webRoot && isScreen) return reply.sendFile('index.html');
    throw new ApiError(404, 'not_found', `There is no route ${request.method} ${path}.`);
  });
}

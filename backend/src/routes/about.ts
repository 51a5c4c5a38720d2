import swagger from '@fastify/swagger';
import { errorResponse, healthResponse } from '@millwright/domain/schemas';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import manifest from '../../package.json' with { type: 'json' };
import type { Api } from '../http/api';

const { version } = manifest;

/** Register first: the OpenAPI document lists the routes added after it. */
export async function aboutRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Millwright', version },
      servers: [{ url: '/api' }],
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => {
      const security = route.route.config?.access === 'public' ? [] : [{ token: [] }];
      const response = { ...(route.schema?.response as object), default: errorResponse };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, security, response } });
    },
  });

  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Whether this is a Millwright server', response: { 200: healthResponse } },
    },
    async () => ({ service: 'millwright' as const, version }),
  );
  api.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, async () =>
    api.swagger(),
  );
}

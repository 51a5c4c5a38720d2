import {
  assetWorkQuery,
  assetWorkResponse,
  fields,
  historiesQuery,
  historiesResponse,
  historyDetail,
} from '@millwright/domain/schemas';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Store } from '../db/store';
import type { Api } from '../http/api';
import { readAssetWork } from '../timeline/asset-work';
import { readHistories, readHistoryDetail } from '../timeline/histories';

const params = z.object({ id: fields.id });

/** A filter that is left blank, as a form sends it, is no filter. */
async function dropBlankFilters(request: FastifyRequest): Promise<void> {
  request.query = Object.fromEntries(
    Object.entries(request.query as object).filter(([, value]) => value !== ''),
  );
}

export function workRoutes(api: Api, store: Store): void {
  api.get(
    '/assets/:id/work',
    {
      config: { access: 'viewAssets' },
      preValidation: dropBlankFilters,
      schema: {
        summary: "An asset's figures, open jobs and timeline",
        params,
        querystring: assetWorkQuery,
        response: { 200: assetWorkResponse },
      },
    },
    (request) => store.snapshot((db) => readAssetWork(db, request.session, request.params.id, request.query)),
  );

  api.get(
    '/histories',
    {
      config: { access: 'maintain' },
      preValidation: dropBlankFilters,
      schema: {
        summary: 'Histories, newest first',
        querystring: historiesQuery,
        response: { 200: historiesResponse },
      },
    },
    (request) => store.snapshot((db) => readHistories(db, request.session.site, request.query)),
  );

  api.get(
    '/histories/:id',
    {
      config: { access: 'maintain' },
      schema: { summary: 'A history with its lines and trail', params, response: { 200: historyDetail } },
    },
    (request) => store.snapshot((db) => readHistoryDetail(db, request.session.site.id, request.params.id)),
  );
}

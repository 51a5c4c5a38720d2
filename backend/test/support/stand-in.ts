import { MemoryRecords, type PushResponse, type Write } from '@millwright/domain';
import type { FastifyInstance } from 'fastify';

import {
  emailOf,
  hilltop,
  hilltopRecords,
  password,
  riverside,
  riversideRecords,
} from '../../../domain/test/support/plant';
import { hashPassword } from '../../src/accounts/accounts';
import { startSession } from '../../src/accounts/sessions';
import { renewEpoch } from '../../src/db/organisation';
import { openStore, type Store } from '../../src/db/store';
import { tableNames } from '../../src/db/tables';
import { parseRecord } from '../../src/records/rows';
import { writeSite } from '../../src/records/write';
import { startServer } from '../../src/server';
import { emptyDatabase } from './database';
import { Faults } from './faults';

let passwordHash: Promise<string> | undefined;

/** Writes records, giving each user among them `emailOf(id)` and the shared password. */
export async function seed(store: Store, siteId: string, writes: Write[]) {
  const userIds = writes.filter(({ entity }) => entity === 'user').map(({ id }) => id);
  await writeSite(store, siteId, writes, {
    emails: Object.fromEntries(userIds.map((id) => [id, emailOf(id)])),
  });
  if (userIds.length === 0) return;
  const password_hash = await (passwordHash ??= hashPassword(password));
  await store.db.updateTable('accounts').set({ password_hash }).where('password_hash', 'is', null).execute();
}

/** The real server on a throwaway database, holding both fixture sites. `records` are added to Riverside. */
export async function startStandIn({ webRoot, records = [] }: { webRoot?: string; records?: Write[] } = {}) {
  const database = await emptyDatabase();
  const store = await openStore({ ...database, inMemory: true });
  await seed(store, riverside.id, [...riversideRecords(), ...records]);
  await seed(store, hilltop.id, hilltopRecords());

  const faults = new Faults();
  let app: FastifyInstance;
  const start = (port: number) =>
    startServer({
      store,
      host: '127.0.0.1',
      port,
      webRoot,
      extend: (built) => faults.install((app = built), store),
    });
  let server = await start(0);
  const { url, port } = server;
  const apiUrl = `${url}/api`;
  const tokens = new Map<string, Promise<string>>();

  function tokenOf(userId: string) {
    const token = tokens.get(userId) ?? startSession(store.db, userId);
    tokens.set(userId, token);
    return token;
  }

  async function request(userId: string, method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(apiUrl + path, {
      method,
      headers: {
        authorization: `Bearer ${await tokenOf(userId)}`,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  async function stop() {
    faults.hangUp();
    const closed = server.close();
    app.server.closeAllConnections();
    await closed;
  }

  return {
    url,
    apiUrl,
    store,
    tokenOf,
    request,
    fail: faults.plan.bind(faults),
    write: (siteId: string, writes: Write[]) => seed(store, siteId, writes),
    push: async (userId: string, ...changes: unknown[]) =>
      (await (await request(userId, 'POST', '/sync', { changes })).json()) as PushResponse,
    get: async <Body = any>(userId: string, path: string) =>
      (await (await request(userId, 'GET', path)).json()) as Body,

    /** `fetch` with no socket, for any route but the event stream. */
    async fetch(input: string | URL, init?: RequestInit) {
      const sent = new Request(input, init);
      const { pathname, search } = new URL(sent.url);
      const { statusCode, headers, rawPayload } = await app.inject({
        method: sent.method as 'GET' | 'POST',
        url: pathname + search,
        headers: Object.fromEntries(sent.headers),
        payload: sent.body ? Buffer.from(await sent.arrayBuffer()) : undefined,
      });
      return new Response(new Uint8Array(rawPayload), {
        status: statusCode,
        headers: headers as Record<string, string>,
      });
    },

    /** Everything stored for a site, retired and imported records included. */
    async records(siteId = riverside.id) {
      const stored = new MemoryRecords(true);
      for (const table of ['timeline', 'records'] as const) {
        const rows = await store.db
          .selectFrom(table)
          .select(['entity', 'id', 'data'])
          .where('site_id', '=', siteId)
          .execute();
        for (const { entity, id, data } of rows) if (data) stored.set(entity, id, parseRecord(data));
      }
      return stored;
    },

    async expireTokens(userId: string) {
      tokens.delete(userId);
      await store.db
        .updateTable('sessions')
        .set({ expires_at: '2000-01-01T00:00:00.000Z' })
        .where('user_id', '=', userId)
        .execute();
    },

    /** Returns the function that puts the database back as it is now, in a new epoch and with nobody signed in. */
    async backup() {
      const tables = await store.snapshot((db) =>
        Promise.all(tableNames.map((name) => db.selectFrom(name).selectAll().execute())),
      );
      return async () => {
        tokens.clear();
        await store.db.transaction().execute(async (db) => {
          for (const [index, name] of tableNames.entries()) {
            await db.deleteFrom(name).execute();
            for (const row of tables[index] ?? []) await db.insertInto(name).values(row).execute();
          }
          await db.deleteFrom('sessions').execute();
          await renewEpoch(db);
        });
        for (const { id } of [riverside, hilltop]) store.announce(id);
      };
    },

    async restart() {
      await stop();
      server = await start(port);
    },

    async close() {
      await stop();
      await store.close();
      await database.remove();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

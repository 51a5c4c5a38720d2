import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { setPassword } from '../../src/accounts/accounts';
import { exportKind } from '../../src/admin/export/export-kind';
import { importFile } from '../../src/admin/import/import-file';
import { openStore } from '../../src/db/store';
import { startServer } from '../../src/server';
import { emptyDatabase } from '../support/database';
import { organisation } from './organisation';
import { fileOf } from './scratch';

const password = 'a long enough password';

export async function signIn(url, email, secret = password) {
  let token;
  async function call(path, body?) {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, ...(isJson && { 'content-type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
    return response;
  }
  const json = async (path, body?): Promise<any> => (await call(path, body)).json();
  ({ token } = await json('/auth/login', { email, password: secret }));

  /** Everything that a phone would hold, by entity. */
  async function records() {
    const held = {};
    for (let page: any = { more: true }; page.more;) {
      page = await json(page.cursor ? `/sync?cursor=${page.cursor}` : '/sync');
      for (const [entity, list] of Object.entries<any>(page.records))
        for (const record of list) (held[entity] ??= new Map()).set(record.id, record);
    }
    return Object.fromEntries(
      Object.entries<any>(held).map(([entity, byId]) => [entity, [...byId.values()]]),
    );
  }
  return { call, records, get: json, push: (...changes) => json('/sync', { changes }) };
}

/** An empty store with the real server on it, and the administrator's commands. */
export async function openOffice({ sqlite = false } = {}) {
  const { dataDir, databaseUrl, remove } = await emptyDatabase();
  const settings = { dataDir, databaseUrl: sqlite ? undefined : databaseUrl };
  const store = await openStore(settings);
  const server = await startServer({ store, host: '127.0.0.1', port: 0, logLevel: 'silent' });
  onTestFinished(() =>
    server
      .close()
      .then(() => store.close())
      .then(remove),
  );
  const loadFile = async (kind, path, options = {}) => (await importFile(store, kind, path, options)).tally;

  return {
    store,
    url: server.url,
    env: { MILLWRIGHT_DATA: settings.dataDir, DATABASE_URL: settings.databaseUrl ?? '' },
    loadFile,
    load: (kind, csv, options = {}) => loadFile(kind, fileOf(csv), options),
    async dump(kind, options = {}) {
      const output = new PassThrough();
      const written = text(output);
      await exportKind(store, kind, options, output);
      output.end();
      return written;
    },
    async signIn(email) {
      await setPassword(store, email, password);
      return signIn(server.url, email);
    },
  };
}

export async function loadedOffice() {
  const office = await openOffice();
  for (const [kind, csv] of Object.entries(organisation)) await office.load(kind, csv);
  return office;
}

import { limits } from '@millwright/domain';
import { payloadSchemas } from '@millwright/domain/schemas';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  approve,
  complete,
  directHistory,
  logRequest,
  readMeter,
  tick,
  usePart,
} from '../../domain/test/support/intents';
import { emailOf, password } from '../../domain/test/support/plant';
import { startServer } from '../src/server';
import { type StandIn, startStandIn } from './support/stand-in';

let server: StandIn;
const history = directHistory();

function upload(userId: string, id: string, content: string, type = 'image/png') {
  const form = new FormData();
  form.set('file', new Blob([content], { type }), 'fuite é.png');
  form.set('id', id);
  return server.request(userId, 'POST', '/attachments', form);
}

const login = (email: string, password: string) =>
  fetch(`${server.apiUrl}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password }),
  });

beforeAll(async () => {
  server = await startStandIn();
  await server.push('erin', history);
  await upload('erin', 'photo', 'first');
});
afterAll(() => server.close());

test.each([
  ['/sync', [200, 200, 200, 200, 200]],
  ['/assets/pump/work', [200, 200, 200, 403, 404]],
  ['/histories', [200, 200, 403, 403, 200]],
  [`/histories/${history.payload.id}`, [200, 200, 403, 403, 404]],
  ['/attachments/photo', [200, 200, 404, 404, 404]],
])(
  'route %# answers an engineer, supervisor, requester, storeperson, outsider and stranger',
  async (path, expected) => {
    const answers = await Promise.all(
      ['erin', 'sam', 'rita', 'stan', 'hugo'].map((userId) => server.request(userId, 'GET', path)),
    );
    expect(answers.map(({ status }) => status)).toEqual(expected);
    expect((await fetch(server.apiUrl + path)).status).toBe(401);
  },
);

test.each([
  [
    'rita',
    'forbidden',
    [tick('job1~0'), complete(), directHistory(), usePart('issue', '1'), readMeter('950')],
  ],
  ['stan', 'forbidden', [tick('job1~0'), complete(), logRequest(), readMeter('950')]],
  ['eddie', 'forbidden', [approve({ id: history.payload.id, revision: 1 })]],
  [
    'hugo',
    'not_found',
    [tick('job1~0'), complete(), logRequest(), approve({ id: history.payload.id, revision: 1 })],
  ],
])('changes that are not for %s are %s', async (userId, code, changes) => {
  expect((await server.push(userId, ...changes)).results.map(({ error }) => error?.code)).toEqual(
    changes.map(() => code),
  );
});

test('the server leaves out what a role or site may not see', async () => {
  const sent = async (userId: string, path = '/sync') => (await server.request(userId, 'GET', path)).text();
  expect(await sent('rita')).not.toMatch(/labourRate|workOrder|workHistory|cost/i);
  expect(await sent('stan')).not.toMatch(/labourRate|workHistory/);
  expect(await sent('hugo')).not.toMatch(/pump|erin/i);
  expect(await server.get('rita', '/assets/pump/work')).toEqual({ open: [], timeline: [], cursor: null });
  expect((await server.get('hugo', '/histories?assetId=pump')).items).toEqual([]);
});

test('login hides which e-mails exist, and throttles one account without its colleagues', async () => {
  expect(await (await login('nobody@example.com', 'x')).json()).toEqual(
    await (await login(emailOf('nina'), 'x')).json(),
  );
  const guesses = await Promise.all(Array.from({ length: 12 }, () => login(emailOf('nina'), 'guess')));
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(3);
  const { token } = (await (await login(' Sofia@Example.com', password)).json()) as { token: string };
  const pull = () => fetch(`${server.apiUrl}/sync`, { headers: { authorization: `Bearer ${token}` } });
  expect((await pull()).status).toBe(200);
  await server.expireTokens('sofia');
  expect((await pull()).status).toBe(401);
});

test('an upload is never overwritten, never active content, and limited in size', async () => {
  expect([
    (await upload('erin', 'photo', 'second')).status,
    (await upload('sam', 'photo', 'third')).status,
  ]).toEqual([200, 409]);
  expect(await (await server.request('sam', 'GET', '/attachments/photo')).text()).toBe('first');
  await upload('erin', 'page', '<h1>Hello</h1>', 'text/html');
  expect((await server.request('erin', 'GET', '/attachments/page')).headers.get('content-type')).toBe(
    'application/octet-stream',
  );
  expect((await upload('erin', 'big', 'x'.repeat(limits.attachmentBytes + 1))).status).toBe(413);
  expect((await upload('erin', '../up', 'x')).status).toBe(400);
});

test('bad input and a port in use get a message that names the cause', async () => {
  expect((await server.get('erin', '/histories?from=soon')).error.message).toMatch(/^from: /);
  expect((await server.get('erin', '/histories?cursor=x')).error.message).toMatch(/^cursor: /);
  expect(await (await server.request('erin', 'POST', '/sync', {})).text()).toMatch(/changes: /);
  const port = Number(new URL(server.url).port);
  await expect(startServer({ store: server.store, host: '127.0.0.1', port })).rejects.toThrow(
    /already in use/,
  );
});

test('the OpenAPI document describes every change', async () => {
  const document = await (await fetch(`${server.apiUrl}/openapi.json`)).text();
  for (const name of Object.keys(payloadSchemas)) expect(document).toContain(`"${name}"`);
});

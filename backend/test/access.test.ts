import { type ChangeName, limits, type Payload, type Role } from '@millwright/domain';
import { payloadSchemas } from '@millwright/domain/schemas';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  approve,
  change,
  complete,
  directHistory,
  logRequest,
  readMeter,
  signature,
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

const userOf: Record<Role, string> = {
  engineer: 'eddie',
  supervisor: 'sam',
  requester: 'rita',
  storeperson: 'stan',
};
const roles = Object.keys(userOf) as Role[];
const maintainers: Role[] = ['engineer', 'supervisor'];
const supervisors: Role[] = ['supervisor'];
const reporters: Role[] = [...maintainers, 'requester'];

// These name no real record, so a role that is let through stops at "not found" and the site stays as it was.
const id = 'absent';
const line = { id, parentId: id };
const span = { startAt: '2026-01-05T09:00:00.000Z', endAt: '2026-01-05T09:30:00.000Z' };
const signed = { signature: signature() };
const bin = { partId: id, storeId: id, qty: '1' };

const roleTable: { [Name in ChangeName]: [allowed: Role[], payload: Payload<Name>] } = {
  'user.update': [roles, { biometricEnrolled: false }],
  'asset.update': [maintainers, { id, status: 'down' }],
  'attachment.create': [maintainers, { ...line, storageKey: id }],
  'attachment.delete': [maintainers, { id }],
  'workHistory.create': [maintainers, complete({ workOrderId: id }).payload],
  'workHistory.update': [supervisors, approve({ id, revision: 1 }).payload],
  'inspection.create': [
    reporters,
    { id, assetId: id, sopId: id, answers: [{ stepIndex: 0, result: 'pass' }], ...signed },
  ],
  'workOrder.create': [supervisors, { id, assetId: id, description: 'Grease', ...signed }],
  'workOrder.update': [maintainers, { id, join: true }],
  'task.create': [maintainers, { ...line, text: 'Grease' }],
  'task.update': [maintainers, { id, done: true }],
  'handoverNote.create': [maintainers, { ...line, text: 'Guard is off' }],
  'override.create': [maintainers, { workOrderId: id, reason: 'Tag is damaged' }],
  'override.update': [supervisors, { workOrderId: id, status: 'granted', reason: 'Seen', ...signed }],
  'meterReading.create': [maintainers, readMeter('950', { meterId: id }).payload],
  'partLine.create': [maintainers, { ...line, ...bin, action: 'issue' }],
  'partLine.delete': [maintainers, { id }],
  'transaction.create': [[...maintainers, 'storeperson'], { id, ...bin, type: 'receipt', ...signed }],
  'workRequest.create': [reporters, logRequest({ assetId: id }).payload],
  'workRequest.update': [supervisors, { id, status: 'accepted', ...signed }],
  'timeEntry.create': [maintainers, { ...line, ...span }],
  'timeEntry.update': [maintainers, { id, ...span }],
  'timeEntry.delete': [maintainers, { id }],
  'timer.create': [maintainers, { ...line, startAt: span.startAt }],
  'timer.delete': [maintainers, { ...line, ...span }],
};

async function outcomesOf(userId: string, ...changes: unknown[]) {
  const { results } = await server.push(userId, ...changes);
  return results.map(({ status, error }) => error?.code ?? status);
}

test.each(Object.keys(payloadSchemas) as ChangeName[])(
  '%s is open to its roles and no others',
  async (name) => {
    expect(Object.keys(roleTable)).toContain(name);
    const [allowed, payload] = roleTable[name];
    for (const role of roles) {
      const [outcome] = await outcomesOf(userOf[role], change(name, payload));
      expect(outcome, role).toMatch(allowed.includes(role) ? /^(applied|not_found)$/ : /^forbidden$/);
    }
  },
);

test('an engineer may update and complete a job, but not plan it, cancel it or override its scan', async () => {
  await server.push(
    'sam',
    change('workOrder.create', { id: 'bare', assetId: 'standby', description: 'Grease', ...signed }),
  );
  const supervising = [
    change('workOrder.update', { id: 'job2', priority: 2, ...signed }),
    change('workOrder.update', { id: 'job2', status: 'cancelled', cancelReason: 'Duplicate', ...signed }),
    complete({ workOrderId: 'bare', scan: undefined, overrideReason: 'Tag is damaged' }),
  ];
  expect(await outcomesOf('eddie', ...supervising)).toEqual(['forbidden', 'forbidden', 'forbidden']);
  expect(await outcomesOf('sam', ...supervising)).toEqual(['applied', 'applied', 'applied']);
});

test("another site's supervisor cannot change this site's records", async () => {
  const changes = [
    tick('job1~0'),
    complete(),
    logRequest(),
    usePart('issue', '1'),
    approve({ id: history.payload.id, revision: 1 }),
  ];
  expect(await outcomesOf('hugo', ...changes)).toEqual(changes.map(() => 'not_found'));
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

test('signing out ends the token, even with an empty JSON body', async () => {
  const { token } = (await (await login(emailOf('eddie'), password)).json()) as { token: string };
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  expect((await fetch(`${server.apiUrl}/auth/logout`, { method: 'POST', headers })).status).toBe(200);
  expect((await fetch(`${server.apiUrl}/sync`, { headers })).status).toBe(401);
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

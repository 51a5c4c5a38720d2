import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';

import { expect, inject, onTestFinished, test } from 'vitest';

import { directHistory, newId } from '../../../domain/test/support/intents';
import { listAccounts, setPassword } from '../../src/accounts/accounts';
import { startSession } from '../../src/accounts/sessions';
import { backUp } from '../../src/admin/backup/back-up';
import { restore } from '../../src/admin/backup/restore';
import { loadedOffice, openOffice, signIn } from './office';
import { organisation } from './organisation';
import { fileOf, scratchPath } from './scratch';

const cli = join(inject('programs'), 'cli.js');

function start({ env }, args) {
  const child = spawn(process.execPath, [cli, ...args], {
    env: { ...process.env, ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function run(office, args, input = '') {
  const child = start(office, args);
  child.stdin.end(input);
  const [out, errors, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { out, errors, status };
}

test('an administrator sets a password, prints labels and serves', async () => {
  const office = await loadedOffice();
  const earlier = await office.signIn('ada@example.org');
  const sheet = scratchPath('.html');
  const results = await Promise.all([
    run(office, ['password', 'Ada@example.org'], 'a new password\r\n'),
    run(office, ['labels', sheet, '--site', 'mill']),
    run(office, ['export', 'parts']),
    run(office, ['import', 'parts', 'absent.csv']),
  ]);
  expect(results).toMatchObject([
    { status: 0 },
    { status: 0, out: expect.stringContaining('4 labels') },
    { status: 0, out: organisation.parts },
    { status: 1, errors: 'millwright: absent.csv: no such file or folder.\n' },
  ]);
  expect(readFileSync(sheet, 'utf8')).toContain('T-HOURS');
  await expect(earlier.get('/sync')).rejects.toThrow(/401/);

  const server = start(office, ['serve', '--port', '0']);
  const url = await new Promise((resolve) =>
    server.stdout.on('data', (line) =>
      /serving at (http:\/\/localhost:\d+)/.exec(line)?.slice(1).map(resolve),
    ),
  );
  expect((await (await signIn(url, 'ada@example.org', 'a new password')).records()).workOrder).toHaveLength(
    1,
  );
  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});

test('a new password lets in a user who was throttled for forgetting the old one', async () => {
  const office = await loadedOffice();
  const guess = () => signIn(office.url, 'ada@example.org', 'forgotten');
  await office.signIn('ada@example.org');
  await Promise.allSettled(Array.from({ length: 10 }, guess));
  await expect(guess()).rejects.toThrow(/429/);

  await setPassword(office.store, 'ada@example.org', 'a new password');
  await expect(signIn(office.url, 'ada@example.org', 'a new password')).resolves.toBeDefined();
});

test('a killed import shows nothing, and the next one clears it away', async () => {
  const office = await loadedOffice();
  const rows = Array.from({ length: 24_000 }, (_, n) => `R${n},HALL,2024-03-01,Work`);
  const file = fileOf(
    ['reference,asset,completedAt,description', 'H-1,FAN,2024-03-01,Changed', ...rows].join('\n'),
  );
  const stored = async () =>
    (await office.store.db.selectFrom('timeline').select('id').limit(9).execute()).length;

  const child = start(office, ['import', 'histories', file]);
  while ((await stored()) === 2 && child.exitCode === null) await pause(5);
  child.kill('SIGKILL');
  await once(child, 'exit');
  expect(await office.dump('histories')).toBe(organisation.histories);

  await office.load('histories', 'asset,completedAt,description\nHALL,2024-03-01,Later');
  expect(await stored()).toBe(3);
  expect(await office.dump('histories')).toContain(organisation.histories);

  expect(
    await office.load('histories', 'reference,asset,completedAt,description\nR1,FAN,2024-03-01,Again'),
  ).toMatchObject({ added: 1 });
  const { items } = await (await office.signIn('bo@example.org')).get('/histories');
  expect(items.map(({ description }) => description).sort()).toEqual([
    'Again',
    'Credit note',
    'Later',
    'Service',
  ]);
});

test('a backup taken during work restores whole, on either engine, and only into an empty store', async () => {
  const office = await loadedOffice();
  const ada = await office.signIn('ada@example.org');
  const assetId = (await ada.records()).meter[0].assetId;
  const notes: string[] = [];
  async function work() {
    const form = new FormData();
    const id = newId();
    form.set('id', id);
    form.set('file', new Blob([`note ${id}`], { type: 'text/plain' }), 'note.txt');
    await ada.call('/attachments', form);
    await ada.push(directHistory({ assetId }));
    notes.push(id);
  }
  await work();
  const backup = scratchPath('.tar.gz');
  let result;
  void run(office, ['backup', backup]).then((ended) => (result = ended));
  while (!result) await work().then(() => pause(20));
  expect(result).toMatchObject({ status: 0 });
  const onSqlite = await openOffice({ sqlite: true });
  for (const secret of [backup, join(onSqlite.env.MILLWRIGHT_DATA, 'millwright.db')])
    expect(statSync(secret).mode & 0o777).toBe(0o600);

  for (const copy of [await openOffice(), onSqlite]) {
    await expect(restore(copy.store, fileOf(readFileSync(backup).subarray(0, -12)))).rejects.toThrow(
      /damaged/,
    );
    await expect(restore(copy.store, fileOf('code,name'))).rejects.toThrow(/not a Millwright backup/);
    expect(readdirSync(copy.store.attachmentsDir, { recursive: true }).join()).not.toMatch(/\w{20}/);

    const { attachments } = await restore(copy.store, backup);
    for (const [kind, csv] of Object.entries(organisation)) expect(await copy.dump(kind)).toBe(csv);
    const again = await signIn(copy.url, 'ada@example.org');
    expect([0, 1]).toContain(attachments - (await again.records()).workHistory.length);
    for (const id of notes.slice(0, attachments))
      expect(await (await again.call(`/attachments/${id}`)).text()).toBe(`note ${id}`);

    const epochOf = ({ store }) => store.db.selectFrom('organisation').select('epoch').execute();
    expect(await epochOf(copy)).not.toEqual(await epochOf(office));
    await expect(restore(copy.store, backup)).rejects.toThrow(/not empty/);
  }
});

test('a backup replaces an earlier one or an empty file, and nothing else', async () => {
  const { store } = await loadedOffice();
  const sheet = fileOf('code,name');
  await expect(backUp(store, sheet)).rejects.toThrow(/not a Millwright backup/);
  expect(readFileSync(sheet, 'utf8')).toBe('code,name');

  const backup = fileOf('', '.tar.gz');
  await backUp(store, backup);
  await expect(backUp(store, backup)).resolves.toMatchObject({ missing: 0 });
});

test('a restore does not bring back the sign-in of a lost phone', async () => {
  const [office, copy] = [await loadedOffice(), await openOffice()];
  const [ada] = await listAccounts(office.store.db);
  const headers = { authorization: `Bearer ${await startSession(office.store.db, ada.userId)}` };
  const backup = scratchPath('.tar.gz');
  await backUp(office.store, backup);
  await restore(copy.store, backup);

  expect((await fetch(`${office.url}/api/sync`, { headers })).status).toBe(200);
  expect((await fetch(`${copy.url}/api/sync`, { headers })).status).toBe(401);
});

test('an empty store and an inactive user are pointed out', async () => {
  const [office, empty] = [await loadedOffice(), await openOffice()];
  await office.load('users', 'email,active\nada@example.org,no');
  expect((await run(empty, ['export', 'assets'])).errors).toContain('The store is empty');
  const { errors } = await run(office, ['password', 'ada@example.org'], 'a new password');
  expect(errors).toContain('cannot sign in');
});

import { setTimeout } from 'node:timers/promises';

import type { PushResponse } from '@millwright/domain';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { change, newId, readMeter, signature, tick, usePart } from '../../domain/test/support/intents';
import { riversideRecords, stock } from '../../domain/test/support/plant';
import { startSession } from '../src/accounts/sessions';
import { openStore, type Store } from '../src/db/store';
import { readAll, readRecord } from '../src/records/read';
import { writeSite } from '../src/records/write';
import { emptyDatabase } from './support/database';
import { nudgesOf } from './support/events';
import { startInstance } from './support/instance';
import { seed } from './support/stand-in';

const kills = Number(process.env.TEST_KILLS ?? 3);

type Instance = Awaited<ReturnType<typeof startInstance>>;
let database: Awaited<ReturnType<typeof emptyDatabase>>;
let instances: [Instance, Instance];
let store: Store;
let headers: Record<string, string>;

beforeEach(async () => {
  database = await emptyDatabase();
  // Both find an empty database, and race to migrate it.
  instances = await Promise.all([startInstance(database), startInstance(database)]);
  store = await openStore(database);
  await seed(store, 'riv', riversideRecords());
  headers = {
    authorization: `Bearer ${await startSession(store.db, 'erin')}`,
    'content-type': 'application/json',
  };
});

afterEach(async () => {
  await Promise.all(instances.map((instance) => instance.kill()));
  await store.close();
  await database.remove();
});

async function push(turn: number, sent: unknown) {
  const response = await fetch(`${instances[turn % 2]!.apiUrl}/sync`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ changes: [sent] }),
  });
  return ((await response.json()) as PushResponse).results[0]!.status;
}

test('two instances issue the last unit once, raise one meter job, and nudge each other', async () => {
  await writeSite(store, 'riv', stock('seal', 'main', '1'));
  const issues = await Promise.all(
    Array.from({ length: 50 }, (_, turn) => push(turn, usePart('issue', '1'))),
  );
  expect(issues.filter((status) => status === 'applied')).toHaveLength(1);
  expect(await readRecord(store.db, 'riv', 'stockLevel', 'seal~main')).toMatchObject({ onHand: '0' });

  await Promise.all(Array.from({ length: 20 }, (_, turn) => push(turn, readMeter('1010'))));
  const raised = (await readAll(store.db, 'riv', 'workOrder')).filter(({ origin }) => origin === 'meter');
  expect(raised.map(({ number }) => number)).toEqual(['WO-1044']);

  const nudges = nudgesOf(await fetch(`${instances[0].apiUrl}/events`, { headers }));
  await nudges.next();
  await push(1, tick('job2~0'));
  expect((await nudges.next()).value?.page?.records.task).toMatchObject([{ id: 'job2~0', done: true }]);
  await nudges.return(undefined);

  await sql`insert into migrations values (99)`.execute(store.db);
  await expect(openStore(database)).rejects.toThrow(/newer Millwright/);
});

test(
  'killing an instance under load loses no acknowledged change and doubles none',
  { timeout: 60_000 + kills * 20_000 },
  async () => {
    const acknowledged: string[] = [];
    const stop = new AbortController();
    const senders = Array.from({ length: 8 }, async (_, sender) => {
      for (let turn = sender; !stop.signal.aborted; turn++) {
        const payload = {
          id: newId(),
          partId: 'seal',
          storeId: 'main',
          type: 'receipt' as const,
          qty: '1',
          signature: signature(),
        };
        const receipt = change('transaction.create', payload);
        let status;
        while (!(status = await push(turn++, receipt).catch(() => undefined)));
        expect(status).toBe('applied');
        acknowledged.push(payload.id);
        await setTimeout(20);
      }
    });
    for (let kill = 0; kill < kills; kill++) {
      await setTimeout(150);
      await instances[kill % 2]!.kill();
      instances[kill % 2] = await startInstance(database);
    }
    stop.abort();
    await Promise.all(senders);

    const ledger = (await readAll(store.db, 'riv', 'transaction')).filter(({ type }) => type === 'receipt');
    expect(acknowledged.length).toBeGreaterThan(kills);
    expect(ledger.map(({ id }) => id).sort()).toEqual(acknowledged.sort());
    expect(await readRecord(store.db, 'riv', 'stockLevel', 'seal~main')).toMatchObject({
      onHand: String(3 + acknowledged.length),
    });
  },
);

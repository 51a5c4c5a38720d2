import { dayMs, type Intent } from '@millwright/domain';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { StorageError } from '@/src/device/storage-types';
import { nudgeWaitMs } from '@/src/sync/courier';
import {
  change,
  complete,
  logRequest,
  logTime,
  newId,
  signature,
  tick,
  tickMandatory,
  usePart,
} from '../../../../domain/test/support/intents';
import { put, riverside, user } from '../../../../domain/test/support/plant';
import { captivePortal, clearLink, Device, type Link, losesReplies, noSignal } from './support/device';
import { assertDeviceEqualsServer } from './support/invariants';
import { type SiteServer, startSiteServer } from './support/site-server';

let server: SiteServer;
let erin: Device;
const devices: Device[] = [];

async function deviceOf(userId: string) {
  const device = await new Device(server, userId).launch();
  devices.push(device);
  await device.engine.start();
  await device.engine.syncNow();
  return device;
}

beforeEach(async () => {
  server = await startSiteServer();
  erin = await deviceOf('erin');
});
afterEach(async () => {
  for (const device of devices.splice(0)) device.kill();
  await server.close();
});

const eventually = (check: () => void) => vi.waitFor(check, { timeout: 20_000, interval: 10 });
const seals = ({ engine }: Device) => engine.records.get('stockLevel', 'seal~main')?.onHand;
const onlyFor =
  (path: string, link: Link): Link =>
  (request, forward) =>
    (request.url.endsWith(path) ? link : clearLink)(request, forward);
const manyParts = (count: number, name = 'Bearing') =>
  Array.from({ length: count }, (_, index) =>
    put('part', { id: `p${index}`, code: `P${index}`, name, unitCost: '1.00', uom: 'each', tagValues: [] }),
  );

describe('with no signal', () => {
  test('work and its photo survive a kill, and go once there is a signal', async () => {
    await erin.useLink(noSignal);
    const photo = change('attachment.create', {
      id: newId(),
      parentId: 'job1',
      storageKey: erin.takePhoto(),
    });
    await erin.does(...tickMandatory(), photo, complete());
    await erin.engine.syncNow();

    await erin.launch();
    expect(erin.engine.records.get('workOrder', 'job1')?.status).toBe('completed');
    expect(erin.engine.pending[0]).toMatchObject({ attempts: 1, lastError: { code: 'unreachable' } });
    await erin.useLink(clearLink);
    expect(erin.engine.status).toMatchObject({ state: 'synced', unsent: 0 });
    expect((await server.stored()).all('attachment')).toMatchObject([{ uploaded: true }]);
  });

  test('waits grow, and the timer alone gets the work through', async () => {
    await erin.useLink(noSignal);
    await erin.does(tick('job1~0'));
    const waits = [];
    for (let round = 0; round < 7; round += 1) {
      waits.push(...erin.timers.values());
      await erin.engine.syncNow();
    }
    expect(waits).toEqual([750, 1500, 3000, 6000, 12_000, 22_500, 22_500]);
    erin.link = clearLink;
    erin.fireTimers();
    await eventually(() => expect(erin.engine.status.state).toBe('synced'));
  });

  test('a captive portal gives no receipt, and a lost reply counts once', async () => {
    await erin.useLink(captivePortal);
    await erin.does(usePart('issue', '1'));
    await erin.engine.syncNow();
    expect(erin.engine.status).toMatchObject({
      state: 'offline',
      unsent: 1,
      problem: { code: 'notOurServer' },
    });
    await erin.useLink(losesReplies);
    expect(seals(erin)).toBe('2');
    await erin.useLink(clearLink);
    expect([seals(erin), erin.deliveries]).toEqual(['2', []]);
  });

  test('a photo that cannot go keeps only its own change waiting', async () => {
    await erin.useLink(onlyFor('/attachments', noSignal));
    await erin.does(logRequest({ photoKeys: [erin.takePhoto()] }), tick('job1~0'));
    await erin.engine.syncNow();
    expect(erin.engine.pending).toMatchObject([{ entity: 'workRequest', delivery: 'unsent' }]);
    expect((await server.stored()).all('workRequest')).toEqual([]);
  });

  test('a tick writes as little with 1,000 changes queued as with none, and they all arrive', async () => {
    await erin.useLink(noSignal);
    const written = async (intent: object) => {
      const before = erin.disk.charactersWritten;
      await erin.does(intent);
      return erin.disk.charactersWritten - before;
    };
    const first = await written(tick('job1~0'));
    for (let count = 0; count < 1000; count += 1) await erin.does(tick('job1~2', count % 2 === 1));
    expect(await written(tick('job1~1'))).toBeLessThan(first + 10);
    await erin.useLink(clearLink);
    expect(erin.deliveries).toEqual([]);
    expect((await server.stored()).list('task', 'parent', 'job1').every(({ done }) => done)).toBe(true);
  });

  test('a 401 keeps the queue for the next sign-in', async () => {
    await server.expireTokens('erin');
    await erin.does(logTime(30));
    await erin.engine.syncNow();
    expect(erin.token).toBeUndefined();
    await (await erin.launch()).engine.start();
    expect((await server.stored()).all('timeEntry')).toHaveLength(1);
  });
});

describe('a refusal', () => {
  let issue: string;
  const issued = usePart('issue', '3');
  beforeEach(async () => {
    await erin.useLink(noSignal);
    [issue] = (await erin.does(issued, ...tickMandatory(), complete(), tick('job2~0'))) as [string];
    await server.push('eddie', usePart('issue', '1', 'seal', 'job2'));
    await erin.useLink(clearLink);
  });

  test('holds only what depends on it, also after a restart, and is reported without its payload', async () => {
    await erin.launch();
    expect(erin.deliveries).toEqual(['refused', 'held']);
    expect(erin.engine.pending[0]?.lastError?.message).toContain('2 available');
    expect([erin.engine.deliveryOf('job1'), erin.engine.deliveryOf('job2')]).toEqual(['refused', undefined]);
    expect(erin.failures).toEqual([{ code: 'insufficient_stock', entity: 'partLine', op: 'create' }]);
  });

  test('once retried, takes what it held with it', async () => {
    const receipt = { id: newId(), partId: 'seal', storeId: 'main', type: 'receipt', qty: '1' } as const;
    await server.push('stan', change('transaction.create', { ...receipt, signature: signature() }));
    await erin.engine.retry(issue);
    await erin.engine.syncNow();
    expect((await server.stored()).all('workHistory')).toMatchObject([{ cost: '30.00' }]);
  });

  test.each([
    [
      'fixed',
      '20.00',
      () => erin.engine.amend(issue, { ...issued, payload: { ...issued.payload, qty: '2' } } as Intent),
    ],
    ['discarded', '0.00', () => erin.engine.discard(issue)],
  ])('once %s, needs the completion signed again', async (_how, cost, mend) => {
    await mend();
    await erin.engine.syncNow();
    expect(erin.engine.pending).toMatchObject([{ lastError: { code: 'sign_again' } }]);
    expect(await erin.engine.retry(erin.engine.pending[0]!.id)).toMatchObject({ ok: false });
    expect(erin.engine.records.get('workOrder', 'job1')?.status).toBe('in_progress');
    await erin.does(complete());
    await erin.engine.syncNow();
    expect(erin.deliveries).toEqual([]);
    expect((await server.stored()).all('workHistory')).toMatchObject([{ cost }]);
  });
});

describe('live updates', () => {
  test('bring a new job once, and leave other records as they were', async () => {
    const tasks = erin.engine.records.list('task', 'parent', 'job1');
    const job = { id: newId(), assetId: 'pump', description: 'Grease', assigneeIds: ['erin'] };
    await server.push('sam', change('workOrder.create', { ...job, signature: signature() }));
    await eventually(() => expect(erin.newJobs).toMatchObject([{ id: job.id }]));
    await erin.engine.syncNow();
    expect(erin.newJobs).toHaveLength(1);
    expect(erin.engine.records.list('task', 'parent', 'job1')).toBe(tasks);
    expect(erin.timers.size).toBe(0);
  });

  test('spare a pull after a push, unless the nudge never comes', async () => {
    const asked: string[] = [];
    let nudges!: ReadableStreamDefaultController<Uint8Array>;
    await erin.useLink(async ({ url, init }, forward) => {
      asked.push(init.method ?? 'GET');
      if (!url.endsWith('/events')) return forward(url, init);
      const body = new ReadableStream({ start: (controller) => void (nudges = controller) });
      return new Response(body, { headers: { 'content-type': 'text/event-stream' } });
    });
    const { epoch } = await server.push('sam');
    nudges.enqueue(Buffer.from(`event: nudge\ndata: ${JSON.stringify({ epoch, version: 0 })}\n\n`));
    await erin.engine.syncNow();

    asked.length = 0;
    await erin.does(tick('job1~0'));
    await eventually(() => expect([...erin.timers.values()]).toContain(nudgeWaitMs));
    expect([asked, erin.deliveries]).toEqual([['POST'], ['unsent']]);
    erin.fireTimers();
    await eventually(() => expect(erin.deliveries).toEqual([]));
  });

  test('empty the copy on a change of role', async () => {
    await server.write(riverside.id, [user('erin', 'Erin Walsh', 'requester')]);
    await erin.engine.syncNow();
    await (await erin.launch()).engine.loadRest();
    expect(erin.engine.records.all('workOrder')).toEqual([]);
    assertDeviceEqualsServer(erin, await server.stored());
  });
});

describe('a restored server', () => {
  test('gets recent work again, even where it rests on work that a colleague sends later', async () => {
    const sam = await deviceOf('sam');
    const restore = await server.backup();
    const id = newId();
    await sam.does(
      change('workOrder.create', { id, assetId: 'pump', description: 'Grease', signature: signature() }),
    );
    await sam.engine.syncNow();
    await sam.useLink(noSignal);
    await erin.engine.syncNow();
    await erin.does(logTime(30, id), logRequest({ photoKeys: [erin.takePhoto()] }));
    await erin.engine.syncNow();

    async function signsInAgain(device) {
      await device.useLink(clearLink);
      await device.engine.syncNow();
      expect(device.token).toBeUndefined();
      await device.launch();
      await device.engine.syncNow();
    }
    await restore();
    await signsInAgain(erin);
    expect(erin.deliveries).toEqual(['refused']);
    await signsInAgain(sam);
    await erin.engine.syncNow();
    const stored = await server.stored();
    expect([erin.deliveries, stored.all('timeEntry').length, stored.all('workRequest').length]).toEqual([
      [],
      1,
      1,
    ]);
  });

  test('can be sent a photo for a week, after which the device lets it go', async () => {
    await erin.does(logRequest({ photoKeys: [erin.takePhoto()] }));
    await erin.engine.syncNow();
    await (await erin.launch()).engine.start();
    expect(erin.files.size).toBe(1);
    erin.clockErrorMs = 8 * dayMs;
    await (await erin.launch()).engine.start();
    expect(erin.files.size).toBe(0);
  });
});

describe('storage', () => {
  test('keeps a big table in small values, reads it late, and rewrites only what changed', async () => {
    await server.write(riverside.id, manyParts(5000, 'é'.repeat(400)));
    await erin.engine.syncNow();
    await erin.launch();
    expect([erin.engine.holds('workOrder'), erin.engine.holds('part')]).toEqual([true, false]);
    await erin.engine.start();
    expect(erin.engine.records.all('part')).toHaveLength(5002);

    const before = erin.disk.charactersWritten;
    await server.write(riverside.id, manyParts(1));
    await erin.engine.syncNow();
    expect(erin.disk.charactersWritten - before).toBeLessThan(5000);
    await (await erin.launch()).engine.loadRest();
    assertDeviceEqualsServer(erin, await server.stored());
  });

  test('judges a tick before the big tables are read, and a part only after', async () => {
    const { engine } = await erin.launch();
    expect(await engine.check(tick('job1~1') as Intent)).toBeUndefined();
    expect(engine.holds('stockLevel')).toBe(false);
    expect(await engine.check(usePart('issue', '9999') as Intent)).toMatchObject({
      code: 'insufficient_stock',
    });
  });

  test('when full straight after a start, reads the big tables before it gives them up', async () => {
    const { engine } = await erin.launch();
    await engine.withRoom(async () => {
      if (!engine.status.storageTrouble) throw new StorageError('full', 'No room');
    });
    await engine.syncNow();
    assertDeviceEqualsServer(erin, await server.stored());
  });

  test('when full, gives up the copy for the queue, and then refuses rather than pretend', async () => {
    await erin.useLink(noSignal);
    erin.disk.capacity = erin.disk.used;
    await erin.does(tick('job1~0'));
    expect(erin.engine.status).toMatchObject({ state: 'attention', storageTrouble: 'full' });

    erin.disk.capacity = erin.disk.used;
    const verdict = await erin.engine.submit(tick('job1~1') as Intent);
    expect(verdict).toMatchObject({ ok: false, refusal: { code: 'storage_full' } });
    expect(erin.engine.records.get('task', 'job1~1')?.done).toBe(false);

    erin.disk.capacity = Infinity;
    await (await erin.launch()).useLink(clearLink);
    expect(erin.engine.records.get('task', 'job1~0')?.done).toBe(true);
    assertDeviceEqualsServer(erin, await server.stored());
  });

  test('that cannot be read never passes for empty', async () => {
    await erin.useLink(noSignal);
    await erin.does(tick('job1~0'));
    erin.disk.unreadable = /^queue/;
    await expect(erin.launch()).rejects.toThrow('Unreadable');

    erin.disk.unreadable = /^copy/;
    await erin.launch();
    expect([erin.engine.holds('workOrder'), erin.deliveries]).toEqual([false, ['unsent']]);
    await erin.useLink(clearLink);
    assertDeviceEqualsServer(erin, await server.stored());
  });
});

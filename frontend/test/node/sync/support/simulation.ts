import assert from 'node:assert/strict';
import { setImmediate as breathe } from 'node:timers/promises';
import { type Entity, findHistory, type Intent, minuteMs } from '@millwright/domain';
import { captivePortal, clearLink, Device, type Link, losesReplies, noSignal } from './device';
import { assertCostsEqualLines, assertDeviceEqualsServer, assertStockEqualsLedger } from './invariants';
import { type Dice, diceFor, randomWork } from './random-work';
import { type SiteServer, startSiteServer } from './site-server';

const steps = 50;

const repeats: Link = async ({ url, init }, forward) => {
  if (init.method === 'POST') await (await forward(url, init)).text();
  return forward(url, init);
};

const flaky =
  (dice: Dice): Link =>
  (request, forward) =>
    dice.pick([
      clearLink,
      clearLink,
      clearLink,
      noSignal,
      losesReplies,
      losesReplies,
      repeats,
      captivePortal,
    ])!(request, forward);

/** The record that a change makes, which shows on the server whether it was applied. */
interface Promised {
  device: Device;
  entity: Entity;
  id: string;
  discarded?: boolean;
}

class Run {
  private readonly devices: Device[];
  private readonly promised = new Map<string, Promised>();
  private restore?: () => Promise<unknown>;

  constructor(
    private readonly server: SiteServer,
    private readonly dice: Dice,
  ) {
    const fifth = dice.pick(['rita', 'sofia', 'erin'])!;
    this.devices = ['erin', 'eddie', 'sam', 'stan', fifth].map((userId) => new Device(server, userId));
  }

  async play() {
    const { dice, devices } = this;
    for (const device of devices) {
      await (await device.launch()).engine.start();
      device.link = dice.pick([clearLink, flaky(dice), flaky(dice), noSignal])!;
    }
    for (let step = 0; step < steps; step += 1) {
      const device = dice.pick(devices)!;
      if (!device.isRunning) void (await device.launch()).engine.start();
      await (dice.roll(10) < 6 ? this.work(device) : this.mishap(device));
      if (dice.roll(3) > 0) await breathe();
      if (device.engine.holds('stockLevel')) assertStockEqualsLedger(device.engine.records);
    }
    await this.settle();
    await this.audit();
  }

  stop() {
    for (const device of this.devices) device.kill();
  }

  private async work(device: Device) {
    const intents = randomWork(device, this.dice) as Intent[];
    const refused = device.engine.pending.filter(({ entity }) => entity === 'workHistory');
    const verdict = await device.engine.submit(intents);
    // Signing a job again takes the place of its refused completion.
    const signedAgain = intents.flatMap(({ payload }) =>
      'workOrderId' in payload ? payload.workOrderId : [],
    );
    for (const { id, workId = '', delivery } of refused) {
      if (delivery === 'refused' && signedAgain.includes(workId)) this.promised.delete(id);
    }
    if (!verdict.ok) return;
    intents.forEach(({ entity, op, payload }, index) => {
      const leavesRecord = op === 'create' && entity !== 'timer';
      if (leavesRecord && 'id' in payload)
        this.promised.set(verdict.changeIds[index]!, { device, entity, id: payload.id });
    });
  }

  private async mend(device: Device) {
    const change = this.dice.pick(device.engine.pending.filter(({ delivery }) => delivery === 'refused'));
    if (!change) return;
    if (this.dice.roll(2)) return void (await device.engine.retry(change.id));
    const verdict = await device.engine.discard(change.id);
    const promise = this.promised.get(change.id);
    if (promise && verdict.ok) promise.discarded = true;
    // Killed midway, it may or may not have gone, and the user wanted it gone.
    else if (!device.isRunning) this.promised.delete(change.id);
  }

  private async mishap(device: Device) {
    const { dice, server } = this;
    const mishaps = [
      () => void device.useLink(dice.pick([clearLink, flaky(dice)])!),
      () => void device.useLink(dice.pick([noSignal, losesReplies, flaky(dice)])!),
      () => device.engine.syncNow(),
      () => this.devices.forEach((each) => each.fireTimers()),
      () => this.mend(device),
      () => this.mend(device),
      () => device.kill(),
      () => (device.writesToLive = dice.roll(8)),
      () => (device.clockErrorMs = (dice.roll(361) - 180) * minuteMs),
      () => server.expireTokens(device.userId),
      () => server.restart(),
      async () => (this.restore && dice.roll(3) ? this.restore() : (this.restore = await server.backup())),
    ];
    await dice.pick(mishaps)!();
  }

  private async settle() {
    for (const device of this.devices) {
      device.link = clearLink;
      await device.launch();
    }
    await this.syncUntilStill();
  }

  private async syncUntilStill() {
    const picture = () =>
      this.devices.map(({ engine, token }) => [engine.revision, engine.pending.length, token]).join();
    for (let before; before !== picture();) {
      before = picture();
      for (const device of this.devices) {
        await device.engine.syncNow();
        if (!device.isRunning) await (await device.launch()).engine.syncNow();
      }
    }
  }

  private async audit() {
    const stored = await this.server.stored();
    assertStockEqualsLedger(stored);
    assertCostsEqualLines(stored);

    for (const [changeId, { device, entity, id, discarded }] of this.promised) {
      const isThere = Boolean(entity === 'workHistory' ? findHistory(stored, id) : stored.get(entity, id));
      const isShownWaiting = device.engine.pending.some((change) => change.id === changeId);
      if (isShownWaiting || discarded) assert(!isThere, `a ${entity} was both applied and refused`);
      else assert(isThere, `a ${entity} was lost`);
    }

    for (const device of this.devices) {
      assert(!device.deliveries.includes('unsent'), `${device.userId} still has unsent changes`);
      const unexpected = device.failures.filter((failure) =>
        /unexpected|replay|copy_|tidy|server/.test(JSON.stringify(failure)),
      );
      assert.deepEqual(unexpected, []);
      for (const { id } of [...device.engine.pending].reverse()) await device.engine.discard(id);
    }
    await this.syncUntilStill();
    const final = await this.server.stored();
    for (const device of this.devices) {
      assertDeviceEqualsServer(device, final);
      await device.engine.stop();
      await (await device.launch()).engine.loadRest();
      assertDeviceEqualsServer(device, final);
    }
  }
}

/** One seeded day at a site. `tamper` may put a fault between every device and the server. */
export async function simulate(seed: number, tamper = (server: SiteServer) => server) {
  const server = await startSiteServer();
  const run = new Run(tamper(server), diceFor(seed));
  try {
    await run.play();
  } finally {
    run.stop();
    await server.close();
  }
}

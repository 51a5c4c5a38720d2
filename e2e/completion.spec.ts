import type { startStandIn } from '../backend/test/support/stand-in';
import {
  approve,
  change,
  complete,
  directHistory,
  logTime,
  newId,
  tickMandatory,
  usePart,
} from '../domain/test/support/intents';
import { job } from '../domain/test/support/plant';
import { CompletionScreens, completeJob } from './support/completion-screens';
import { expect, signingPin, test } from './support/fixtures';
import { JobScreen } from './support/job-screen';

type Server = Awaited<ReturnType<typeof startStandIn>>;

const storedJob = async (server: Server) => (await server.records('riv')).get('workOrder', 'job1')!;
const histories = async (server: Server) =>
  (await server.records('riv'))
    .list('workHistory', 'parent', 'pump')
    .filter(({ workOrderId }) => workOrderId);
const ago = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();
const startTimer = (minutesAgo: number) =>
  change('timer.create', { id: newId(), parentId: 'job1', startAt: ago(minutesAgo) });

/** An approved repair, so that the pump has used the seal before and has wording to offer. */
async function repairPumpOnce(server: Server) {
  const id = newId();
  const partLines = [{ id: newId(), action: 'issue', qty: '1', partId: 'seal', storeId: 'main' }];
  await server.push(
    'eddie',
    directHistory({ id, partLines, cause: 'Seal worn', actionTaken: 'Replaced seal' }),
  );
  await server.push('sam', approve((await server.records('riv')).get('workHistory', id)!));
}

for (const offline of [false, true]) {
  test(`a job takes 8 taps and no typing, ${offline ? 'in airplane mode' : 'online'}`, async ({
    phone,
    server,
  }) => {
    await repairPumpOnce(server);
    await server.write('riv', job('job3', 'WO-1044', { description: 'Grease the bearings', priority: 3 }));
    const erin = await phone('erin', { path: '/work' });
    const { page } = erin;
    const [work, screens] = [new JobScreen(page), new CompletionScreens(page)];
    await expect(page.getByRole('button', { name: 'WO-1042' })).toBeVisible();
    if (offline) await erin.airplaneMode();
    erin.showBarcode('TAG-PUMP');
    const inputs = await page.evaluateHandle(() => {
      const counts = { pointerdown: 0, keydown: 0 };
      for (const type of ['pointerdown', 'keydown'] as const)
        addEventListener(type, () => counts[type]++, true);
      return counts;
    });

    await work.openFromList('WO-1042');
    await work.start();
    for (const task of ['Isolate and lock off', 'Fit new seal', 'Wipe down the baseplate'])
      await work.tick(task);
    await work.useSuggestion('Mechanical seal 35 mm');
    await work.complete();
    await screens.expectScreen('Review and sign');
    await expect(screens.text('P-101 Feed pump confirmed')).toBeVisible();
    await expect(screens.part('warning-banner')).toContainText('Isolate at panel MCC-4 first.');
    await expect(screens.part('review-cost')).toContainText('10.67');
    await erin.screenshot('review');
    await screens.sign();
    expect(await inputs.jsonValue()).toEqual({ pointerdown: 8, keydown: 0 });

    await expect(screens.part('delivery-steps')).toContainText('Saved on this device');
    if (offline) {
      await expect(screens.part('delivery-steps')).toContainText('Waiting for a signal');
      expect(await histories(server)).toEqual([]);
      await erin.airplaneMode(false);
    }
    await screens.expectReceived();
    await expect(page.getByRole('button', { name: 'Grease the bearings' })).toBeVisible();
    await erin.screenshot('done');
    expect(await histories(server)).toMatchObject([
      {
        status: 'pending_approval',
        cost: '10.67',
        flags: [],
        signatures: [{ method: 'passkey', confirmation: { method: 'camera' } }],
      },
    ]);

    await page.goBack();
    await expect(work.hero).toContainText('Completed');
  });
}

test('acceptance check 2: another asset’s tag is "Wrong asset", and the job stays in progress', async ({
  phone,
  server,
}) => {
  await server.push('erin', ...tickMandatory());
  const erin = await phone('erin', { path: '/job/job1', size: { width: 320, height: 640 } });
  const { page } = erin;
  const screens = new CompletionScreens(page);
  erin.showBarcode('TAG-STANDBY');
  await new JobScreen(page).complete();

  const alert = page.getByRole('alert').filter({ hasText: 'Wrong asset' });
  await expect(alert).toContainText('This is P-102 Standby pump.You need P-101 Feed pump, Basement.');
  await expect(alert).toBeInViewport();
  await expect(page.locator('body')).not.toContainText('TAG-');
  await erin.screenshot('wrong-320');
  await erin.expectAccessible();
  for (const [tag, words] of [
    ['TAG-LINE', 'L1 Line 1, which the job’s asset is part of'],
    ['036000291452', 'the spare part Mechanical seal 35 mm'],
    ['TAG-HOURS', 'the meter AC-1-HRS Run hours'],
    ['P-101', 'the asset’s code'],
    ['TAG-SEPARATOR', 'not recognised'],
  ] as const) {
    await erin.typeTag(tag);
    await expect(alert).toContainText(words);
  }
  expect((await storedJob(server)).status).toBe('in_progress');
  expect(await histories(server)).toEqual([]);

  await erin.typeTag('04a21b3c4d5e6f');
  await expect(screens.text('No time is logged')).toBeVisible();
  await erin.screenshot('review-320');
  await erin.expectAccessible();
  await screens.sign();
  await screens.expectReceived();
  await erin.screenshot('done-320');
  expect((await histories(server))[0]?.flags).toEqual(['typed_tag', 'no_time']);
});

test('acceptance check 3: a cancelled fingerprint saves nothing, and the draft outlives a restart', async ({
  phone,
  server,
}) => {
  await repairPumpOnce(server);
  await server.push('erin', ...tickMandatory(), startTimer(30));
  const erin = await phone('erin', { path: '/job/job1' });
  const screens = new CompletionScreens(erin.page);
  await new JobScreen(erin.page).complete();
  await erin.typeTag('TAG-PUMP');
  await screens.field('Action taken').fill('Fitted a new se');
  await screens.button('Use cause: Seal worn').click();

  await erin.refuseFingerprint();
  await screens.button('Sign and complete').click();
  await expect(screens.text(/Nothing was saved/i)).toBeVisible();
  await erin.synced();
  expect(await histories(server)).toEqual([]);
  expect((await server.records('riv')).get('timer', 'erin')).toBeDefined();

  await erin.goto('/job/job1');
  await new JobScreen(erin.page).complete();
  await expect(screens.field('Cause')).toHaveValue('Seal worn');
  await expect(screens.field('Action taken')).toHaveValue('Fitted a new se');

  await erin.refuseFingerprint(false);
  await erin.airplaneMode();
  await screens.button('Sign and complete').dblclick();
  await screens.expectScreen('Job complete');
  await erin.goto('/job/job1/review');
  await expect(screens.part('delivery-steps')).toContainText('Waiting for a signal');
  await erin.airplaneMode(false);
  await screens.expectReceived();
  expect(await histories(server)).toMatchObject([
    { cause: 'Seal worn', signatures: [{ userId: 'erin' }], flags: ['typed_tag'] },
  ]);
  expect((await server.records('riv')).list('timeEntry', 'parent', 'job1')).toHaveLength(1);
});

test('with no camera, a reader’s scan lasts 10 minutes; a PIN signs; a down asset needs its downtime', async ({
  phone,
  server,
}) => {
  await server.push(
    'erin',
    ...tickMandatory(),
    logTime(30),
    change('asset.update', { id: 'pump', status: 'down' }),
  );
  const erin = await phone('erin', { path: '/job/job1', signing: 'pin', size: 'tablet' });
  const { page } = erin;
  const screens = new CompletionScreens(page);
  await page.evaluate(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  await new JobScreen(page).complete();
  await expect(screens.text('This device has no camera')).toBeVisible();
  await erin.screenshot('confirm-tablet');
  await page.keyboard.type(']C1TAG-PUMP\n');
  await expect(screens.text('P-101 Feed pump confirmed')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await erin.restart();
  await expect(screens.text('The scan has run out')).toBeVisible();
  await screens.button('Scan the asset').click();
  await erin.typeTag('tag-pump');

  await expect(screens.part('review-figures')).toContainText('DowntimeNot chosen');
  await screens.button('Sign and complete').click();
  await expect(page.getByRole('alert')).toContainText(/downtime/i);
  await erin.screenshot('review-tablet');
  await page.getByRole('radio', { name: 'Same as job' }).click();
  await page.getByRole('radio', { name: 'Running again' }).click();
  await screens.button('Sign and complete').click();
  await page.getByRole('dialog').getByLabel('Signing PIN').fill(signingPin);
  await screens.button('Sign').click();
  await screens.expectReceived();
  expect(await histories(server)).toMatchObject([{ downtimeMinutes: 30, signatures: [{ method: 'pin' }] }]);
  expect((await server.records('riv')).get('asset', 'pump')?.status).toBe('active');
});

test('an override is asked for, declined, and granted after a colleague has completed; a supervisor gives their own', async ({
  phone,
  server,
}) => {
  await server.push('erin', ...tickMandatory(), ...tickMandatory('job2'));
  const [erin, sam] = await Promise.all([
    phone('erin', { path: '/job/job1/confirm' }),
    phone('sam', { path: '/job/job1' }),
  ]);
  const [hers, his] = [new CompletionScreens(erin.page), new CompletionScreens(sam.page)];
  const ask = async (reason: string) => {
    await hers.button('Tag damaged? Ask a supervisor').click();
    await hers.giveReason(reason, 'Send request');
    await expect(hers.text('Waiting for a supervisor')).toBeVisible();
  };

  await ask('Tag is painted over');
  await expect(his.text('Erin Walsh asks to complete without a scan')).toBeVisible();
  await sam.screenshot('override-asked');
  await his.button('Decline').click();
  await his.giveReason('Try the NFC tag', 'Sign and decline');
  await expect(hers.text('Try the NFC tag')).toBeVisible();
  await erin.screenshot('override-declined');

  await server.push('eddie', complete());
  await expect(his.text('Completed, awaiting approval')).toBeVisible();
  await ask('Both tags are gone');
  await his.button('Grant override').click();
  await his.giveReason('Seen it myself', 'Sign and grant');
  await expect(hers.text('Scan overridden by Sam Patel')).toBeVisible();
  await hers.sign('Sign your part');
  await hers.expectReceived();
  expect((await histories(server))[0]?.signatures).toMatchObject([
    { userId: 'eddie' },
    { confirmation: { method: 'override', by: 'sam', reason: 'Seen it myself' } },
  ]);

  await sam.goto('/job/job2/confirm');
  await his.button('Tag damaged? Override the scan').click();
  await his.giveReason('Tag is missing', 'Continue to review');
  await his.sign();
  await his.button('View history').click();
  await expect(his.text('another supervisor must decide it')).toBeVisible();
  await expect(his.button('Approve')).toBeHidden();
});

test('a long timer is checked, and a colleague’s completion leaves one’s own part to sign', async ({
  phone,
  server,
}) => {
  await server.push('erin', ...tickMandatory(), startTimer(13 * 60));
  const erin = await phone('erin', { path: '/job/job1/confirm' });
  const screens = new CompletionScreens(erin.page);
  await erin.typeTag('TAG-PUMP');
  await screens.button('Sign and complete').click();
  await new JobScreen(erin.page).saveSheet('Stop and save');
  await erin.synced();
  expect(await histories(server)).toEqual([]);

  await server.push('eddie', logTime(45), complete());
  await expect(screens.text('Already completed by Eddie Okafor')).toBeVisible();
  await screens.sign('Sign your part');
  await screens.expectReceived();
  expect(await histories(server)).toMatchObject([{ signatures: [{ userId: 'eddie' }, { userId: 'erin' }] }]);
});

test('a completion held by a refused part says why, and is signed again with no new scan', async ({
  phone,
  server,
}) => {
  await server.push('erin', ...tickMandatory());
  const erin = await phone('erin', { path: '/job/job1' });
  await erin.airplaneMode();
  await new JobScreen(erin.page).issuePart('Mechanical seal 35 mm', 3);
  const screens = await completeJob(erin);
  await server.push('eddie', usePart('issue', '1', 'seal', 'job2'));
  await erin.airplaneMode(false);
  await screens.expectScreen('Not accepted yet');
  await expect(erin.page.getByRole('alert')).toContainText('2 available');
  await erin.screenshot('done-refused');

  await erin.page.clock.setSystemTime(Date.now() + 60 * 60_000);
  await erin.goto('/sync');
  await erin.page.getByRole('button', { name: 'Discard' }).first().click();
  await erin.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(erin.page.getByRole('dialog')).toBeHidden();
  await erin.page.getByRole('button', { name: /sign/i }).click();
  await expect(screens.text('No new scan is needed')).toBeVisible();
  await screens.sign();
  await screens.expectReceived();
  expect(await histories(server)).toMatchObject([{ partsCost: '0.00' }]);
});

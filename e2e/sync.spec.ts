import { usePart } from '../domain/test/support/intents';
import { emailOf, password, riverside } from '../domain/test/support/plant';
import { expect, type Phone, photoFile, test } from './support/fixtures';
import { JobScreen } from './support/job-screen';

const items = ({ page }: Phone) => page.getByTestId('sync-item');

async function tickMandatoryTasks({ page }: Phone) {
  const job = new JobScreen(page);
  await job.tick('Isolate and lock off');
  await job.tick('Fit new seal');
  return job;
}

async function completeJob(phone: Phone) {
  const { page } = phone;
  await new JobScreen(page).complete();
  await phone.typeTag('TAG-PUMP');
  await page.getByRole('button', { name: 'Sign and complete' }).click();
  await expect(page.getByRole('heading', { name: 'Job complete' })).toBeVisible();
}

async function openJobOffline(phone: Phone) {
  await phone.airplaneMode();
  await phone.goto('/job/job1');
  return tickMandatoryTasks(phone);
}

test('a job completed in airplane mode with a photo uploads on reconnect', async ({ phone, server }) => {
  const erin = await phone('erin');
  const { page } = erin;
  await openJobOffline(erin);
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photos' }).click();
  await (await chooser).setFiles(await photoFile());
  await expect(page.getByLabel('Photo 1').first()).toBeVisible();
  await completeJob(erin);

  await erin.goto('/sync');
  await expect(items(erin).filter({ hasText: 'Tick: Fit new seal' })).toContainText('Unsent');
  await expect(items(erin).filter({ hasText: 'Attach' })).toBeVisible();
  await expect(items(erin).filter({ hasText: 'Complete job' })).toContainText('WO-1042');
  await erin.screenshot('sync-offline');

  await erin.airplaneMode(false);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  const stored = await server.records(riverside.id);
  expect(stored.all('attachment')).toMatchObject([{ uploaded: true, parentId: 'job1' }]);
  expect(stored.all('workHistory')).toMatchObject([{ status: 'pending_approval' }]);
});

test('two engineers who complete one job offline make one history', async ({ phone, server }) => {
  const [erin, eddie] = [await phone('erin'), await phone('eddie')];
  await (await openJobOffline(erin)).addMinutes(30);
  const job = await openJobOffline(eddie);
  await job.addMinutes(30);
  await job.addMinutes(15);
  for (const engineer of [erin, eddie]) await completeJob(engineer);
  for (const engineer of [erin, eddie]) {
    await engineer.airplaneMode(false);
    await engineer.synced();
  }

  expect((await server.records(riverside.id)).all('workHistory')).toMatchObject([{ cost: '50.00' }]);
  for (const { page } of [erin, eddie]) {
    await page.getByRole('button', { name: 'View history' }).click();
    await page.waitForURL('/history/*');
    await expect(page.getByTestId('history-cost').filter({ visible: true }).last()).toContainText('50.00');
  }
});

test('a refused issue is fixed, and its held completion signed again with no new scan', async ({
  phone,
  server,
}) => {
  const erin = await phone('erin');
  const { page } = erin;
  await (await openJobOffline(erin)).issuePart('Mechanical seal 35 mm', '3');
  await completeJob(erin);
  await server.push('eddie', usePart('issue', '1', 'seal', 'job2'));
  await erin.airplaneMode(false);

  await page.getByRole('button', { name: 'Open Sync status' }).click();
  await expect(items(erin)).toContainText([/Refused.*2 available/, /Complete job.*Held/]);
  await erin.expectAccessible();
  await erin.screenshot('sync-refused');

  await page.getByRole('button', { name: /^Fix/ }).click();
  const quantity = page.getByRole('textbox', { name: 'Quantity' });
  await expect(quantity).toHaveValue('3');
  await quantity.fill('2');
  await erin.screenshot('sync-fix');
  await page.getByRole('button', { name: 'Send again' }).click();
  await page.getByRole('button', { name: /^Review and sign/ }).click();
  await page.getByRole('button', { name: 'Sign and complete' }).click();
  await expect(page.getByRole('heading', { name: 'Job complete' })).toBeVisible();
  await erin.synced();
  expect((await server.records(riverside.id)).all('workHistory')).toMatchObject([{ cost: '20.00' }]);
});

test('after a 401, the next user of a tablet neither sees nor sends what waits', async ({
  phone,
  server,
}) => {
  const tablet = await phone('erin', { size: 'tablet', signing: 'none' });
  const { page } = tablet;
  const ticked = async () => (await server.records(riverside.id)).all('task').filter(({ done }) => done);
  const signIn = async (userId: string) => {
    await tablet.signIn(emailOf(userId), password);
    await page.getByRole('button', { name: 'Not now' }).click();
  };
  await openJobOffline(tablet);
  await tablet.goto('/sync');
  await expect(items(tablet)).toHaveCount(2);
  await tablet.screenshot('sync-tablet');
  await server.expireTokens('erin');
  await tablet.airplaneMode(false);

  await signIn('eddie');
  await tablet.goto('/sync');
  await expect(page.getByText('Up to date')).toBeVisible();
  await expect(items(tablet)).toHaveCount(0);
  expect(await ticked()).toEqual([]);

  await server.expireTokens('eddie');
  await page.getByRole('button', { name: 'Sync now' }).click();
  await signIn('erin');
  await tablet.synced();
  expect(await ticked()).toMatchObject([{ doneBy: 'erin' }, { doneBy: 'erin' }]);
});

test('a second tab is told that the app is open elsewhere, and can take over', async ({ phone }) => {
  const { page } = await phone('erin', { signing: 'none' });
  const second = await page.context().newPage();
  await second.goto('/sync');
  await second.getByRole('button', { name: /here/i }).click();
  await expect(second.getByText('Everything is sent')).toBeVisible();
  await expect(page.getByRole('button', { name: /here/i })).toBeVisible();
});

test('a device that is slow to start is not told that the app is open elsewhere', async ({ phone }) => {
  const { page } = await phone('erin', { signing: 'none' });
  // On a busy main thread, the browser's answer about a lock is heard after any timer that is due.
  await page.addInitScript(() => {
    const request = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = async (...asked) => {
      await new Promise((resolve) => setTimeout(resolve, 1500));
      return request(...asked);
    };
  });
  await page.goto('/sync');
  await expect(page.getByText('Everything is sent')).toBeVisible();
});

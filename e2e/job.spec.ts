import {
  change,
  complete,
  directHistory,
  logRequest,
  newId,
  signature,
  tick,
  tickMandatory,
} from '../domain/test/support/intents';
import { job } from '../domain/test/support/plant';
import { CompletionScreens } from './support/completion-screens';
import { expect, photoFile, test } from './support/fixtures';
import { JobScreen } from './support/job-screen';
import { uploadPhoto } from './support/upload';

const seal = 'Mechanical seal 35 mm';
const hoursAgo = (hours: number) => new Date(Date.now() - hours * 3_600_000).toISOString();
const sealLine = (action: 'issue' | 'reserve') => ({
  id: newId(),
  action,
  qty: '1',
  partId: 'seal',
  storeId: 'main',
});

test('acceptance check 11: an account with no assignments is told so, and can join a job', async ({
  phone,
  server,
}) => {
  await uploadPhoto(server, 'rita', 'puddle');
  await server.push('rita', logRequest({ id: 'leak', photoKeys: ['puddle'] }));
  await server.push(
    'sam',
    change('workRequest.update', {
      id: 'leak',
      status: 'accepted',
      assigneeIds: ['eddie'],
      signature: signature(),
    }),
  );
  const nina = await phone('nina', { path: '/work' });
  const { page } = nina;
  const screen = new JobScreen(page);
  await expect(page.getByText('No open work assigned')).toBeVisible();

  await screen.button('Scan a tag').click();
  await nina.typeTag('TAG-PUMP');
  await page.getByTestId('asset-open-work').getByRole('button', { name: 'Water on the floor' }).click();
  await expect(screen.hero).toContainText('Assigned to Eddie Okafor');
  await expect(page.getByText('Reported by Rita Gomez')).toBeVisible();
  await expect(screen.button('Photo 1').getByTestId('attachment-photo')).toBeVisible();
  await screen.button('Join job').click();
  await page.getByRole('link', { name: 'Work', exact: true }).click();
  await expect(page.getByText('1 shown · 1 total')).toBeVisible();
});

test('acceptance check 1: Complete names the missing mandatory task, and scrolls to it', async ({
  phone,
  server,
}) => {
  const optional = Array.from({ length: 40 }, (_, index) => ({
    text: `Check bolt ${index}`,
    mandatory: false,
  }));
  const steps = [
    { text: 'Isolate and lock off', mandatory: true },
    ...optional,
    { text: 'Refit the guard', mandatory: true },
  ];
  await server.write('riv', job('long', 'WO-2000', {}, steps));
  await server.push('erin', tick('long~0'));
  const { page } = await phone('erin', { path: '/job/long' });
  const screen = new JobScreen(page);

  await expect(page.getByText('1 mandatory task left')).toBeVisible();
  await screen.complete();
  await expect(page.getByRole('alert')).toHaveText('Finish first: Refit the guard');
  await expect(screen.task('Refit the guard')).toBeInViewport();
  await expect(page.getByTestId('warning-banner')).toBeInViewport();
  await expect(page).toHaveURL(/job\/long$/);

  await screen.task('Refit the guard').press('Space');
  await expect(screen.task('Refit the guard')).toBeChecked();
  await screen.complete();
  await expect(page.getByRole('heading', { name: 'Confirm the asset' })).toBeFocused();
  await expect(page).toHaveURL(/job\/long\/confirm$/);
});

test('a finger’s tap presses once and its swipe not at all, and a very long list of tasks unfolds', async ({
  phone,
  server,
}) => {
  const steps = Array.from({ length: 60 }, (_, index) => ({ text: `Step ${index + 1}.`, mandatory: false }));
  await server.write('riv', job('long', 'WO-2000', {}, steps));
  const erin = await phone('erin', { path: '/work', signing: 'none' });
  const { page } = erin;
  const screen = new JobScreen(page);
  const clicks = await page.evaluateHandle(() => {
    const heard = { count: 0 };
    addEventListener('click', () => heard.count++, true);
    return heard;
  });
  await page.getByRole('button', { name: 'WO-2000' }).tap();
  await expect(page.getByRole('checkbox')).toHaveCount(20);
  await screen.task('Step 1.').tap();
  await expect(screen.task('Step 1.')).toBeChecked();
  await erin.swipeUp(screen.task('Step 2.'), 300);
  await expect(screen.hero).not.toBeInViewport();
  expect(await clicks.jsonValue()).toEqual({ count: 2 });

  await screen.tick('Step 20.');
  await expect(page.getByRole('checkbox')).toHaveCount(40);
  await page.getByRole('button', { name: 'Show all 60 tasks' }).click();
  await screen.tick('Step 60.');
});

test('acceptance check 4: an issue beyond what is available is refused', async ({ phone, server }) => {
  await server.push('erin', directHistory({ id: 'later', partLines: [sealLine('reserve')] }));
  const erin = await phone('erin', { path: '/job/job1' });
  const screen = new JobScreen(erin.page);

  await screen.choosePart(seal, 3);
  await screen.button('Issue').click();
  await expect(screen.sheet.getByRole('alert')).toContainText('2 available');
  await erin.screenshot('part-sheet');
  await erin.expectAccessible();
  await screen.field('Quantity').fill('1,234');
  await screen.button('Issue').click();
  await expect(screen.sheet).toContainText('Type 1234 for the whole number');
  await screen.field('Quantity').fill('2');
  await screen.saveSheet('Issue');

  await screen.button(`Issue or return ${seal}`).click();
  await screen.sheet.getByRole('radio', { name: 'Return' }).click();
  await screen.saveSheet('Return');
  await screen.button('Add part').click();
  await screen.button('Non-stock item').click();
  await screen.field('Description').fill('Hose clip');
  await screen.field('Cost each (GBP)').fill('1,5');
  await screen.saveSheet('Add item');
  await expect(screen.parts).toContainText(/£10\.00.*Hose clip.*£1\.50/);

  await erin.synced();
  expect((await server.records('riv')).get('stockLevel', 'seal~main')).toMatchObject({
    onHand: '2',
    reserved: '1',
  });

  await erin.goto('/history/later');
  await screen.button(`Issue or return ${seal}`).click();
  await screen.saveSheet('Issue');
  await expect(erin.page.getByTestId('history-cost')).toContainText('£10.00');
  await expect(screen.parts).toBeHidden();
  await erin.synced();
  expect((await server.records('riv')).get('stockLevel', 'seal~main')).toMatchObject({
    onHand: '1',
    reserved: '0',
  });
});

test('with no signal, killing the app at each step of a job loses nothing', async ({ phone, server }) => {
  await server.push('eddie', directHistory({ partLines: [sealLine('issue')] }));
  const erin = await phone('erin', { path: '/work' });
  const { page } = erin;
  const [screen, screens] = [new JobScreen(page), new CompletionScreens(page)];
  async function survives(check: () => Promise<void>) {
    await check();
    await erin.restart();
    await check();
  }
  async function halfType(field: string, text: string) {
    await screen.field(field).fill(text);
    await survives(() => expect(screen.field(field)).toHaveValue(text));
  }

  await screen.openFromList('WO-1042');
  await expect(page.getByRole('button', { name: `Issue 1 ${seal}` })).toBeInViewport();
  await erin.screenshot('job-open');
  await erin.airplaneMode();
  await screen.start();
  await survives(() => expect(screen.timer).toContainText('Running'));
  for (let beat = 0; beat < 2; beat++)
    await expect(screen.timer).not.toHaveText((await screen.timer.textContent())!);
  for (const task of ['Isolate and lock off', 'Fit new seal', 'Wipe down the baseplate']) {
    await screen.task(task).click();
    await survives(() => expect(screen.task(task)).toBeChecked());
  }
  await screen.useSuggestion(seal);
  await screen.button('Undo').click();
  await expect(screen.parts).toContainText('All returned');
  await erin.expectAccessible();
  await screen.useSuggestion(seal);
  await survives(() => expect(screen.parts).toContainText('£10.00'));

  await screen.button('Notes and photos: Fit new seal').click();
  const chooser = page.waitForEvent('filechooser');
  await screen.sheet.getByRole('button', { name: 'Choose photos' }).click();
  await (await chooser).setFiles(photoFile({ width: 1200, height: 900 }));
  await expect(screen.sheet.getByRole('button', { name: 'Photo 1', exact: true })).toBeVisible();
  await halfType('Your note', 'Shaft is sco');
  await screen.field('Your note').fill('Shaft is scored');
  await screen.saveSheet('Close');
  await expect(screen.task('Fit new seal')).toContainText(/1 photo.*Shaft is scored/);

  await screen.timer.click();
  await expect(screen.timer).toContainText('Paused');
  await screen.addTask('Top up the oiler');
  await screen.downtime.click();
  await screen.button('Mark asset down').click();
  await screen.sheet.getByRole('radio', { name: 'Other' }).click();
  await screen.field('Downtime in minutes').fill('10081');
  await screen.button('Save downtime').click();
  await expect(screen.sheet.getByRole('alert')).toContainText('0 to 10,080');
  await erin.screenshot('downtime-sheet');
  await halfType('Downtime in minutes', '45');
  await screen.saveSheet('Save downtime');
  await screen.choosePart('Compressor oil', 1);
  await halfType('Quantity', '0,5');
  await screen.saveSheet('Issue');
  await screen.button('Enter time').click();
  await halfType('Minutes', '20');
  await screen.saveSheet('Save time');
  await screen.button('Leave a handover note').click();
  await halfType('Handover note', 'Guard is still off');
  await screen.saveSheet('Leave note');
  await erin.screenshot('job-foot');

  await screen.complete();
  await survives(() => screens.expectScreen('Confirm the asset'));
  await erin.typeTag('TAG-PUMP');
  await screen.field('Cause').fill('Ran dr');
  await halfType('Action taken', 'Fitted a new se');
  await screens.sign();
  await survives(() => expect(screens.part('delivery-steps')).toContainText('Waiting for a signal'));

  await screens.button('Job sheet PDF').click();
  const photo = page.frameLocator('#print-frame').locator('figure', { hasText: 'Fit new seal · Erin Walsh' });
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 800);

  await erin.airplaneMode(false);
  await erin.synced();
  const records = await server.records('riv');
  const done = records.get('workOrder', 'job1')!;
  expect(done).toMatchObject({ status: 'completed', downtimeMinutes: 45, acknowledgedBy: ['erin'] });
  expect(records.get('workHistory', done.historyId!)).toMatchObject({
    cause: 'Ran dr',
    actionTaken: 'Fitted a new se',
    notes: 'Shaft is scored\nGuard is still off',
    partsCost: '11.01',
  });
  expect(records.get('asset', 'pump')?.status).toBe('down');
  expect(records.list('task', 'parent', 'job1').filter((task) => !task.done)).toMatchObject([
    { text: 'Top up the oiler' },
  ]);
  expect(records.list('attachment', 'parent', 'job1')).toMatchObject([{ taskId: 'job1~1', uploaded: true }]);
  expect(records.list('timeEntry', 'parent', 'job1')).toHaveLength(2);
  expect(records.get('stockLevel', 'seal~main')?.onHand).toBe('1');
});

test('time: a forgotten timer, overlaps, switching jobs and the crew', async ({ phone, server }) => {
  await server.push('erin', change('timer.create', { id: newId(), parentId: 'job1', startAt: hoursAgo(30) }));
  const erin = await phone('erin', { path: '/job/job1', size: { width: 320, height: 640 } });
  const { page } = erin;
  const screen = new JobScreen(page);
  async function typeSpan(from: string, to: string) {
    await screen.sheet.getByLabel('Start', { exact: true }).fill(`2026-03-02T${from}`);
    await screen.sheet.getByLabel('End', { exact: true }).fill(`2026-03-02T${to}`);
  }

  await screen.timer.click();
  await expect(page.getByRole('dialog', { name: 'Check your timer' })).toBeVisible();
  await typeSpan('09:00', '10:00');
  await screen.saveSheet('Stop and save');
  await expect(screen.timer).toContainText('1:00:00');
  await erin.screenshot('job-320');

  await screen.button('Enter time').click();
  await screen.sheet.getByRole('radio', { name: 'Start and end' }).click();
  await typeSpan('09:30', '10:30');
  await screen.button('Save time').click();
  await expect(screen.sheet.getByRole('alert')).toContainText('You already have time logged');
  await typeSpan('10:00', '10:30');
  await screen.saveSheet('Save time');
  await screen.addMinutes(15);
  await expect(screen.time).toContainText('1 h 45 min in all');
  await page.getByRole('button', { name: /^Correct .*10:30/ }).click();
  await screen.saveSheet('Remove time');
  await expect(screen.time).toContainText('1 h 15 min in all');

  await server.push('eddie', change('timer.create', { id: newId(), parentId: 'job1', startAt: hoursAgo(2) }));
  await expect(screen.time).toContainText(/Eddie Okafor.*2:00:\d\d/);
  await erin.screenshot('time-320');
  await erin.expectAccessible();

  await screen.start();
  await erin.goto('/job/job2');
  await screen.start();
  await expect(page.getByText('Stopped your timer on WO-1042 at 1 min')).toBeVisible();
  await erin.synced();
  const records = await server.records('riv');
  expect(records.get('timer', 'erin')?.parentId).toBe('job2');
  expect(records.list('timeEntry', 'parent', 'job1').filter(({ overlaps }) => overlaps)).toEqual([]);
});

test('the list filters, and on a tablet follows its jobs to their end', async ({ phone, server }) => {
  await server.write(
    'riv',
    job('late', 'WO-900', { description: 'Tension belt', dueAt: hoursAgo(50), priority: 4 }),
  );
  const erin = await phone('erin', { path: '/work', size: 'tablet' });
  const { page } = erin;
  const screen = new JobScreen(page);
  const rows = page.getByRole('button', { name: /WO-\d+/ });
  await expect(rows).toHaveText([/WO-900.*Overdue/, /WO-1042/, /WO-1043/]);
  await erin.restart();
  await expect(screen.hero).toContainText('Tension belt');

  await page.getByRole('button', { name: /^Due date/ }).click();
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await expect(page.getByText('1 shown · 3 total')).toBeVisible();
  await page.getByRole('radio', { name: 'In progress' }).click();
  await screen.button('Clear filters').click();
  await page.getByRole('searchbox').fill('standby');
  await expect(rows).toHaveText([/WO-1043/]);
  await page.getByRole('searchbox').clear();

  await screen.openFromList('WO-1042');
  await page.waitForURL(/job1/);
  await erin.restart();
  await expect(page.getByRole('heading', { name: 'WO-1042' })).toBeVisible();
  await screen.start();
  await erin.screenshot('work-tablet');
  await erin.expectAccessible();
  await erin.synced();
  await server.push('eddie', ...tickMandatory(), complete());
  await expect(page.getByText('Completed, awaiting approval')).toBeVisible();
  await expect(screen.timer).toContainText('Logged');
  await expect(screen.button('View history')).toBeVisible();
  await expect(page.getByText('2 shown · 2 total')).toBeVisible();

  await screen.openFromList('WO-1043');
  const cancel = {
    id: 'job2',
    status: 'cancelled',
    cancelReason: 'Pump replaced',
    signature: signature(),
  } as const;
  await server.push('sam', change('workOrder.update', cancel));
  await expect(page.getByRole('status').filter({ hasText: 'cancelled' })).toContainText('Pump replaced');

  await erin.goto('/job/unknown');
  await expect(page.getByText('This job is not on this device')).toBeVisible();
});

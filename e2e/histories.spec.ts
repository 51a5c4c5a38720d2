import { importedHistory } from '../domain/src';
import {
  change,
  complete,
  directHistory,
  logTime,
  newId,
  tickMandatory,
  usePart,
} from '../domain/test/support/intents';
import { put } from '../domain/test/support/plant';
import { CompletionScreens, completeJob } from './support/completion-screens';
import { expect, test } from './support/fixtures';
import { JobScreen } from './support/job-screen';
import { uploadPhoto } from './support/upload';

const fiftyPoundsOfWork = () => [
  ...tickMandatory(),
  logTime(30),
  logTime(30, 'job1', '2027-01-04T10:00:00.000Z'),
  usePart('issue', '1'),
];

test('acceptance check 9: a rejected history returns its job to the engineer, with the reason', async ({
  phone,
  server,
}) => {
  await server.push('erin', ...fiftyPoundsOfWork());
  const [erin, sam] = await Promise.all([
    phone('erin', { path: '/job/job1' }),
    phone('sam', { path: '/approvals', size: 'tablet' }),
  ]);
  const [work, his] = [new JobScreen(erin.page), new CompletionScreens(sam.page)];
  const hers = await completeJob(erin);

  await his.part('history-row').click();
  await expect(his.part('history-flags')).toContainText('tag was typed');
  await sam.screenshot('approvals-tablet');
  await sam.expectAccessible();
  await his.button('Reject').click();
  await his.button('Sign and reject').click();
  await expect(sam.page.getByRole('dialog').getByRole('alert')).toContainText('Give a reason.');
  await his.giveReason('Photo missing', 'Sign and reject');

  await hers.button('Open the job').click();
  await expect(work.hero).toContainText(/in progress|returned/i);
  await expect(erin.page.getByRole('alert')).toContainText(/Sent back.*Photo missing/);
  expect((await server.records('riv')).get('workOrder', 'job1')?.status).toBe('in_progress');

  await work.addMinutes(15);
  await completeJob(erin);
  await expect(his.text('Re-submitted by Erin Walsh')).toBeVisible();
  await server.push('eddie', logTime(30));
  await expect(his.text('from £60.00 to £80.00')).toBeVisible();
  await expect(his.button('Approve')).toBeHidden();
  await his.button('I have read the change').click();
  await his.button('Approve').click();
  await expect(his.text('Nothing to approve')).toBeVisible();
  await expect(hers.part('delivery-steps')).toContainText('Approved by Sam Patel');
  expect((await server.records('riv')).get('assetSummary', 'pump')).toMatchObject({
    historyCount: 1,
    labourCost: '70.00',
  });

  await server.push('erin', logTime(15, 'job1', '2027-01-04T12:00:00.000Z'));
  await expect(his.part('history-row')).toContainText('Not signed');
  await erin.goto('/job/job1');
  await hers.button('View your recorded work').click();
  await expect(hers.text('arrived after the original was closed')).toBeVisible();
  await erin.screenshot('supplement');
  await hers.button('Review and sign').click();
  await erin.screenshot('supplement-form');
  await hers.button('Sign and save').click();
  await expect(his.part('history-row')).toContainText('Awaiting approval');
  await his.part('history-row').click();
  await sam.screenshot('supplement-tablet');
  await his.button('Approve').click();
  await expect(hers.text('Approved by Sam Patel')).toBeVisible();
  await hers.button('Open the original').click();
  await expect(hers.part('history-cost')).toContainText('£80.00');
  expect((await server.records('riv')).get('assetSummary', 'pump')?.labourCost).toBe('80.00');
});

test('acceptance check 10: two half hours at 40 and a 10.00 part cost 50.00, on screen and on the job sheet', async ({
  phone,
  server,
}) => {
  const photos = ['shaft', 'unreachable'];
  for (const storageKey of photos) await uploadPhoto(server, 'erin', storageKey);
  server.fail('portal', { path: '/attachments/unreachable', times: Infinity });
  await server.push(
    'eddie',
    change('workOrder.update', { id: 'job1', downtimeMinutes: 45 }, { at: '2027-01-04T09:00:00.000Z' }),
  );
  await server.push(
    'erin',
    ...fiftyPoundsOfWork(),
    change('task.update', { id: 'job1~1', note: 'Shaft <b>scored</b> & polished' }),
    ...photos.map((storageKey) =>
      change('attachment.create', {
        id: newId(),
        parentId: 'job1',
        storageKey,
        name: 'shaft.jpg',
        mime: 'image/jpeg',
        sizeBytes: 1000,
      }),
    ),
    complete({ id: 'done1', downtimeMinutes: 60, cause: 'Seal worn', actionTaken: 'Replaced seal' }),
  );
  const sam = await phone('sam', { path: '/history/done1' });
  const { page } = sam;
  const screens = new CompletionScreens(page);
  await expect(screens.part('history-cost')).toContainText('£50.00');
  await expect(screens.part('history-flags')).toContainText('45 min from Eddie Okafor, 1 h from Erin Walsh');
  await sam.screenshot('history');
  await page.setViewportSize({ width: 320, height: 2200 });
  await sam.screenshot('history-320');

  await screens.button('Job sheet PDF').click();
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 688, height: 1016 });
  await paper.setContent((await page.locator('#print-frame').getAttribute('srcdoc'))!);
  for (const words of [
    'WO-1042',
    'P-101 Feed pump',
    '£50.00',
    'Shaft <b>scored</b> & polished',
    'Camera scan',
    'Signed by Erin Walsh',
    'This photo was not on the device',
  ]) {
    await expect(paper.locator('body')).toContainText(words);
  }
  await expect(paper.locator('body')).not.toContainText('TAG-');
  await expect(paper.locator('figure img')).toHaveJSProperty('naturalWidth', 800);
  if (process.env.SCREENSHOTS)
    await paper.screenshot({ path: `${process.env.SCREENSHOTS}/job-sheet.png`, fullPage: true });
  await paper.close();

  await screens.button('Use this fix').click();
  await expect(screens.field('Action taken')).toHaveValue('Replaced seal');
});

test('histories are paged and filtered, and honest offline', async ({ phone, server }) => {
  const past = Array.from({ length: 120 }, (_, day) =>
    importedHistory({
      id: `old-${day}`,
      assetId: day % 2 ? 'compressor' : 'pump',
      description: `Old repair ${day}`,
      completedAt: new Date(Date.UTC(2025, 0, 1 + day, 12)).toISOString(),
      downtimeMinutes: 0,
      cost: '12.50',
      planned: false,
    }),
  );
  await server.write(
    'riv',
    past.map((history) => put('workHistory', history)),
  );
  await server.push('eddie', directHistory());
  await server.push('erin', ...tickMandatory());
  const erin = await phone('erin', { path: '/histories' });
  const { page } = erin;
  const screens = new CompletionScreens(page);
  const rows = screens.part('history-row');
  await expect(screens.text('Old repair 119')).toBeVisible();
  await erin.screenshot('histories');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(screens.text('121 shown')).toBeVisible({ timeout: 500 });
  }).toPass();

  await screens.button('Filters').click();
  await page.getByLabel('From', { exact: true }).fill('2025-01-01');
  await page.getByLabel('To', { exact: true }).fill('2025-01-04');
  await page.getByRole('button', { name: /^Asset/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Compressor' }).click();
  await page.getByRole('radio', { name: 'Approved' }).click();
  await erin.screenshot('filters');
  await screens.button('Show histories').click();
  await expect(rows).toHaveCount(2);
  await rows.filter({ hasText: 'Old repair 3' }).click();
  await expect(screens.text('Imported from earlier records')).toBeVisible();
  await erin.screenshot('imported');

  await erin.airplaneMode();
  await erin.goto('/job/job1');
  await completeJob(erin);
  await erin.goto('/histories');
  await expect(screens.text('These are the histories on this device')).toBeVisible();
  await expect(rows.filter({ hasText: 'WO-1042' })).toContainText('Not sent yet');
  await screens.button('Filters').click();
  await page.getByRole('button', { name: /^Engineer:/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Eddie Okafor' }).click();
  await page.getByRole('radio', { name: 'Direct history' }).click();
  await screens.button('Show histories').click();
  await expect(rows).toHaveText([/Leak at drive end/]);
});

import type { Page } from '@playwright/test';

import { change, signature } from '../domain/test/support/intents';
import { expect, photoFile, test } from './support/fixtures';

async function enterReading(page: Page, value: string) {
  await page.getByLabel('New value (h)').fill(value);
  await page.getByRole('button', { name: 'Sign and save' }).click();
}

test('acceptance check 5: a reading past the trigger raises a job and moves the trigger on', async ({
  phone,
  server,
}) => {
  const erin = await phone('erin', { path: '/scan' });
  const { page } = erin;
  await erin.typeTag('TAG-HOURS');
  await expect(page.getByTestId('meter-last')).toContainText('900 h');

  await enterReading(page, '10100');
  await expect(page.getByRole('dialog', { name: 'Is 10,100 h right?' })).toBeVisible();
  await page.getByRole('button', { name: 'Correct it' }).click();
  await enterReading(page, '1010');

  await expect(page.getByText(/raised WO-\d+/)).toBeVisible();
  await expect(page.getByRole('button', { name: /500 h service/ })).toBeVisible();
  await expect(page.getByTestId('meter-next')).toContainText('1,500 h');
  await erin.screenshot('meter');
  const records = await server.records('riv');
  expect(records.list('workOrder', 'parent', 'compressor')).toMatchObject([{ origin: 'meter' }]);
  expect(records.get('meter', 'hours')).toMatchObject({ lastValue: '1010', nextTriggerAt: '1500' });
});

test('acceptance check 6: a lower reading is rejected unless a reset is confirmed', async ({
  phone,
  server,
}) => {
  const erin = await phone('erin', { path: '/meter/hours' });
  const { page } = erin;

  // The refusal comes before the prompt, so it shows even though no fingerprint would be accepted.
  await erin.refuseFingerprint();
  await enterReading(page, '850');
  await expect(page.getByRole('alert')).toContainText('850 is below the last reading of 900 h');
  expect((await server.records('riv')).all('meterReading')).toEqual([]);

  await erin.refuseFingerprint(false);
  await page.getByRole('button', { name: 'The meter was reset or replaced' }).click();
  await enterReading(page, '20');
  await expect(page.getByText('No job was triggered.')).toBeVisible();
  await expect(page.getByTestId('meter-next')).toContainText('120 h');
});

test('acceptance check 7: a request with two photos shows as submitted, with both viewable', async ({
  phone,
  server,
}) => {
  const rita = await phone('rita', { path: '/request/new' });
  const { page } = rita;
  const submit = page.getByRole('button', { name: 'Sign and submit' });

  await submit.click();
  await expect(page.getByRole('alert')).toHaveText([/Choose the asset/, /Say what is wrong/]);
  await page.getByRole('button', { name: /^Asset:/ }).click();
  await page.getByRole('searchbox').fill('feed');
  await page.getByRole('button', { name: /P-101 Feed pump/ }).click();
  await page.getByLabel('Description').fill('Water on the floor');
  await expect(page.getByRole('alert')).toHaveCount(0);
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photos' }).click();
  await (await chooser).setFiles([photoFile(), photoFile()]);
  await expect(page.getByText('2 of 5')).toBeVisible();
  await rita.screenshot('request-form');
  await submit.click();

  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();
  await rita.synced();
  const [request] = (await server.records('riv')).all('workRequest');
  expect(request).toMatchObject({ status: 'submitted', photoKeys: [expect.any(String), expect.any(String)] });
  await rita.screenshot('request');

  const otherDevice = await phone('rita', { path: '/requests', signing: 'none' });
  await otherDevice.page.getByRole('button', { name: /Water on the floor/ }).click();
  for (const name of ['Photo 1', 'Photo 2']) {
    const photo = otherDevice.page.getByRole('button', { name, exact: true }).locator('img');
    await expect
      .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
      .toBeGreaterThan(0);
  }

  const declined = { id: request!.id, status: 'declined', declineReason: 'Only condensation' } as const;
  await server.push('sam', change('workRequest.update', { ...declined, signature: signature() }));
  await expect(page.getByText('Only condensation')).toBeVisible();
});

test('a failed inspection keeps its draft, and offers a request that is already filled in', async ({
  phone,
  server,
}) => {
  const rita = await phone('rita', {
    path: '/inspection/new?assetId=pump',
    size: { width: 320, height: 640 },
  });
  const { page } = rita;
  const answer = (check: string, name: string) =>
    page.getByRole('radiogroup', { name: check }).getByRole('radio', { name });
  const save = page.getByRole('button', { name: 'Sign and save' });

  await answer('Guards are in place', 'Fail').click();
  await page.getByLabel('Note: Guards are in place').fill('Coupling guard loose');
  await save.click();
  await expect(page.getByText('1 check still needs an answer.')).toBeVisible();
  await rita.screenshot('inspection-form');
  await rita.expectAccessible();

  await rita.restart();
  await expect(page.getByLabel('Note: Guards are in place')).toHaveValue('Coupling guard loose');
  await answer('No leaks under the machine', 'Pass').click();
  await save.click();
  await page.getByRole('button', { name: 'Raise a work request' }).click();
  await expect(page.getByLabel('Description')).toHaveValue(/Guards are in place: Coupling guard loose/);
  await page.getByRole('button', { name: 'Sign and submit' }).click();
  await page.getByRole('button', { name: 'View asset' }).click();
  await expect(page.getByTestId('timeline-entry').filter({ hasText: 'Inspection failed' })).toContainText(
    'Coupling guard loose',
  );

  await rita.synced();
  const records = await server.records('riv');
  expect(records.all('workRequest')).toMatchObject([
    { assetId: 'pump', inspectionId: records.all('inspection')[0]?.id },
  ]);
});

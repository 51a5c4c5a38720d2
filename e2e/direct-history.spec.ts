import { directHistory, newId, reject } from '../domain/test/support/intents';
import { expect, photoFile, test } from './support/fixtures';
import { JobScreen } from './support/job-screen';

const seal = 'Mechanical seal 35 mm';
const historyUrl = /history\/[\da-f-]{36}$/;

test('acceptance check 8: a direct history saved in airplane mode is sent on reconnecting', async ({
  phone,
  server,
}) => {
  const erin = await phone('erin', { path: '/history/new?assetId=pump' });
  const { page } = erin;
  const form = new JobScreen(page);
  await erin.airplaneMode();

  await form.button('Sign and save').click();
  await expect(page.getByRole('alert')).toContainText('Describe the work');
  await form.field('What was done').fill('Leak at drive end');
  await form.addTask('Nip up the gland');
  await form.tick('Nip up the gland');
  await form.choosePart(seal, 2);
  await form.sheet.getByRole('radio', { name: 'Reserve' }).click();
  await form.saveSheet('Reserve');
  await form.choosePart(seal, 4);
  await form.button('Issue').click();
  await expect(form.sheet.getByRole('alert')).toContainText('3 available');
  await form.field('Quantity').fill('1');
  await form.saveSheet('Issue');
  await form.addMinutes(30);
  const chooser = page.waitForEvent('filechooser');
  await form.button('Choose photos').click();
  await (await chooser).setFiles(await photoFile());
  await expect(form.button('Photo 1')).toBeVisible();
  await erin.expectAccessible();

  await erin.restart();
  await expect(form.field('What was done')).toHaveValue('Leak at drive end');
  await expect(form.parts).toContainText('1 reserved');
  await erin.screenshot('direct-history');
  await form.button('Sign and save').click();
  await expect(page).toHaveURL(historyUrl);
  await erin.goto('/sync');
  await expect(page.getByTestId('sync-item').filter({ hasText: 'Leak at drive end' })).toBeVisible();
  expect((await server.records('riv')).all('workHistory')).toEqual([]);

  await erin.airplaneMode(false);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  const records = await server.records('riv');
  expect(records.all('workHistory')).toMatchObject([
    { type: 'direct', status: 'pending_approval', cost: '30.00' },
  ]);
  expect(records.all('attachment')).toMatchObject([{ uploaded: true }]);
  expect(records.get('stockLevel', 'seal~main')).toMatchObject({ onHand: '2', reserved: '1' });
});

test('a rejected direct history comes back, and its fix can be used again', async ({ phone, server }) => {
  const id = newId();
  const stored = async () => (await server.records('riv')).get('workHistory', id)!;
  const tasks = [{ id: newId(), text: 'Swap the seal', done: true }];
  const partLines = [{ id: newId(), action: 'issue', qty: '1', partId: 'seal', storeId: 'main' }];
  await server.push('erin', directHistory({ id, cause: 'Seal worn', tasks, partLines }));
  await server.push('sam', reject(await stored(), 'No time logged'));
  const erin = await phone('erin', { path: '/work' });
  const { page } = erin;
  const form = new JobScreen(page);

  const returned = page.getByRole('button', { name: /Leak at drive end.*Returned.*No time logged/ });
  await expect(returned).toBeVisible();
  await erin.screenshot('work-list');
  await returned.click();
  await expect(form.field('Cause')).toHaveValue('Seal worn');
  await form.addMinutes(15);
  await form.button('Sign and re-submit').click();
  await expect(page).toHaveURL(historyUrl);
  await erin.synced();
  expect(await stored()).toMatchObject({ status: 'pending_approval', cost: '20.00' });

  await erin.goto('/history/new');
  await form.field('What was done').fill('Half a thought');
  await form.addMinutes(15);
  await expect(form.time).toContainText('15 min in all');
  await erin.goto(`/history/new?assetId=pump&from=${id}`);
  await expect(page.getByRole('status').filter({ hasText: 'unsaved' })).toContainText('Half a thought');
  await form.button('Discard it and start this one').click();
  await expect(form.field('What was done')).toHaveValue('Leak at drive end');
  await expect(form.task('Swap the seal')).not.toBeChecked();
  await expect(form.time).toContainText('No time logged');
  await form.useSuggestion(seal);
  await expect(form.parts).toContainText('£10.00');
  await form.button('Undo').click();
  await expect(form.parts).not.toContainText('£10.00');
});

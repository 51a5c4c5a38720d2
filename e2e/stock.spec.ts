import { stockLevelId } from '../domain/src';
import { put, stock } from '../domain/test/support/plant';
import { expect, test } from './support/fixtures';

test('a storeperson scans a part, is refused an over-issue, issues, receives and returns', async ({
  phone,
  server,
}) => {
  const stan = await phone('stan', { path: '/parts' });
  const { page } = stan;
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const quantity = page.getByRole('textbox', { name: /^Quantity/ });

  await expect(button(/Compressor oil/)).toContainText('20.5 litre');
  await stan.screenshot('parts');
  await page.getByRole('searchbox').fill('seal');
  await expect(button(/Compressor oil/)).toBeHidden();
  await button('Scan a part').click();
  await stan.typeTag('036000291452');
  await button('Issue, receive or return').click();

  // The refusal comes before the prompt, so it shows even though no fingerprint would be accepted.
  await stan.refuseFingerprint();
  await quantity.fill('4');
  await button('Sign and save').click();
  await expect(page.getByRole('alert')).toContainText('3 available');
  await stan.screenshot('transaction-refused');
  await stan.expectAccessible();

  await stan.refuseFingerprint(false);
  await quantity.fill('2');
  await button(/^Job/).click();
  await button(/WO-1042/).click();
  await button('Back').click();
  await button('Issue, receive or return').click();
  await expect(quantity).toHaveValue('2');
  await button('Sign and save').click();
  await expect(page.getByText('Issued 2 each: Mechanical seal 35 mm')).toBeVisible();
  await expect(quantity).toHaveValue('');

  await stan.goto('/transaction/new');
  await button('Sign and save').click();
  await expect(page.getByText('Choose a part.')).toBeVisible();
  await button(/^Part:/).click();
  await button('Scan a part').click();
  await stan.typeTag('036000291452');
  await page.getByRole('radio', { name: 'Receipt' }).click();
  await quantity.fill('10');
  await page.setViewportSize({ width: 1280, height: 800 });
  await button('Sign and save').click();
  await expect(page.getByText('Received 10 each: Mechanical seal 35 mm')).toBeVisible();
  await stan.screenshot('transaction-tablet');
  await stan.synced();

  await stan.goto('/part/seal');
  await expect(page.getByText('Main store · WO-1042 · you')).toBeVisible();
  await expect(page.getByText('11 each')).toHaveCount(2);
  await stan.screenshot('part-tablet');
  await page.setViewportSize({ width: 390, height: 844 });
  await stan.screenshot('part');

  const records = await server.records('riv');
  expect(records.list('stockLevel', 'parent', 'seal')).toMatchObject([{ onHand: '11', reserved: '0' }]);
  expect(records.list('partLine', 'parent', 'job1')).toMatchObject([
    { action: 'issue', qty: '2', userId: 'stan' },
  ]);

  await server.write('riv', [
    put('store', { id: 'van', code: 'VAN', name: 'Van' }),
    ...stock('seal', 'van', '40'),
  ]);
  await expect(page.getByRole('heading', { name: 'Van' })).toBeVisible();
  await button('Issue, receive or return').click();
  await expect(page.getByRole('radio', { name: 'Van' })).toBeChecked();
  await expect(page.getByText('40 each available')).toBeVisible();
  await page.getByRole('radio', { name: 'Main store' }).click();
  await expect(page.getByText('11 each available')).toBeVisible();
  await page.getByRole('radio', { name: 'Return' }).click();
  await button(/^Job/).click();
  await button(/WO-1042/).click();
  await quantity.fill('3');
  await button('Sign and save').click();
  await expect(page.getByRole('alert')).toContainText(/\b2\b/);
  await quantity.fill('1');
  await button('Sign and save').click();
  await expect(page.getByText('Returned 1 each: Mechanical seal 35 mm')).toBeVisible();
  await stan.synced();
  const returned = await server.records('riv');
  expect(returned.get('stockLevel', stockLevelId('seal', 'main'))?.onHand).toBe('12');
  expect(returned.get('stockLevel', stockLevelId('seal', 'van'))?.onHand).toBe('40');
});

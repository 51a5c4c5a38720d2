import { emailOf, password } from '../domain/test/support/plant';
import { expect, type Phone, signingPin, test } from './support/fixtures';

async function saveReading({ page }: Phone, value: string) {
  await page.getByLabel('New value (h)').fill(value);
  await page.getByRole('button', { name: 'Sign and save' }).click();
}

async function givePin({ page }: Phone, pin: string) {
  await page.getByLabel('Signing PIN', { exact: true }).fill(pin);
  await page.getByRole('button', { name: 'Sign', exact: true }).click();
}

test('five wrong PINs sign the user out, a reload takes none back, and the draft is kept', async ({
  phone,
  server,
}) => {
  const erin = await phone('erin', { path: '/meter/hours', signing: 'pin' });
  const { page } = erin;

  await saveReading(erin, '910');
  for (const left of [4, 3]) {
    await givePin(erin, '0000');
    await expect(page.getByText(`${left} tries left`)).toBeVisible();
  }
  await erin.expectAccessible();
  await erin.restart();
  await page.getByRole('button', { name: 'Sign and save' }).click();
  for (const words of ['2 tries left', 'One more wrong try', 'Too many wrong PINs']) {
    await givePin(erin, '0000');
    await expect(page.getByText(words)).toBeVisible();
  }
  expect((await server.records('riv')).all('meterReading')).toEqual([]);

  await erin.signIn(emailOf('erin'), password);
  await erin.answerSigningOffer('pin');
  await erin.goto('/meter/hours');
  await page.getByRole('button', { name: 'Sign and save' }).click();
  await givePin(erin, signingPin);
  await expect(page.getByTestId('meter-last')).toContainText('910 h');
});

test('someone who skipped set-up does it on first signing, and needs the password to replace the PIN', async ({
  phone,
}) => {
  const erin = await phone('erin', { path: '/meter/hours', signing: 'none' });
  const { page } = erin;
  async function choosePin(pin: string) {
    await page.getByLabel('Signing PIN', { exact: true }).fill(pin);
    await page.getByLabel('Repeat PIN').fill(pin);
    await page.getByRole('button', { name: 'Save PIN' }).click();
  }

  await saveReading(erin, '910');
  await choosePin('1111');
  await expect(page.getByTestId('meter-last')).toContainText('910 h');

  await erin.goto('/more');
  await page.getByRole('button', { name: /With a signing PIN/ }).click();
  await page.getByLabel('Password').fill('not the password');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
  await choosePin('2222');
  await expect(page.getByText('Signing is set up')).toBeVisible();

  await erin.goto('/meter/hours');
  await saveReading(erin, '920');
  await givePin(erin, '1111');
  await expect(page.getByText('4 tries left')).toBeVisible();
  await givePin(erin, '2222');
  await expect(page.getByTestId('meter-last')).toContainText('920 h');
});

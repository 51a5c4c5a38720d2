import { createServer, type AddressInfo } from 'node:net';

import type { Page } from '@playwright/test';

import { change, complete, newId, tickMandatory } from '../domain/test/support/intents';
import { emailOf, job, password } from '../domain/test/support/plant';
import { expect, test } from './support/fixtures';

const navigation = (page: Page) => page.getByRole('navigation', { name: 'Main' });
const link = (page: Page, name: string) => navigation(page).getByRole('link', { name });
const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name, level: 1 });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const home = (page: Page) => heading(page, /^Good /);

const linkNames = (page: Page) =>
  navigation(page)
    .getByRole('link')
    .evaluateAll((links) => links.map(({ ariaLabel }) => ariaLabel));

async function signOut(page: Page) {
  await link(page, 'More').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(heading(page, 'Sign in')).toBeVisible();
}

/** An address at which nothing listens any more. */
async function closedAddress() {
  const listener = createServer();
  await new Promise<void>((resolve) => listener.listen(0, '127.0.0.1', resolve));
  const { port } = listener.address() as AddressInfo;
  await new Promise((resolve) => listener.close(resolve));
  return `127.0.0.1:${port}`;
}

test('sign-in names each mistake beside its field, then opens the link that was followed', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ path: '/job/job1' });
  const { page } = phone;
  const address = page.getByLabel('Server address');
  await expect(address).toHaveValue(server.apiUrl);

  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText([/Enter your e-mail address/, /Enter your password/]);
  await phone.expectAccessible();

  await phone.signIn(emailOf('erin'), 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(page.getByLabel('Password', { exact: true })).toHaveAttribute('aria-invalid', 'true');

  await address.fill(await closedAddress());
  await phone.signIn(emailOf('erin'), password);
  await expect(page.getByRole('alert')).toContainText(/reach/i);
  await expect(address).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByLabel('E-mail')).toHaveValue(emailOf('erin'));

  await address.fill(server.url);
  await button(page, 'Sign in').click();
  await phone.answerSigningOffer('fingerprint');
  await expect(heading(page, 'WO-1042')).toBeVisible();

  await button(page, /^Back$/).click();
  await expect(home(page)).toBeVisible();
});

test('each role gets its own dock, and a link to another role’s screen is refused', async ({ phone }) => {
  const rita = await phone('rita', { path: '/job/job1', signing: 'none' });
  const { page } = rita;
  await expect(
    page.getByText('You are signed in as Requester, which does not include My work orders.'),
  ).toBeVisible();
  expect(await linkNames(page)).toEqual(['Home', 'Requests', 'Scan', 'Assets', 'More']);

  await button(page, 'Go to Home').click();
  await expect(button(page, /^Work request/)).toBeVisible();
  await expect(button(page, /^Direct history/)).toHaveCount(0);

  await rita.goto('/no/such/screen');
  await expect(page.getByText('There is no such screen')).toBeVisible();

  await signOut(page);
  await rita.signIn(emailOf('stan'), password);
  await rita.answerSigningOffer('none');
  await expect(home(page)).toBeVisible();
  expect(await linkNames(page)).toEqual(['Home', 'Parts', 'Scan', 'Stock', 'More']);

  await signOut(page);
  await rita.signIn(emailOf('erin'), password);
  await rita.answerSigningOffer('none');
  for (const path of ['/approvals', '/job/new', '/job/job1/plan']) {
    await rita.goto(path);
    await expect(heading(page, 'Not available for your role')).toBeVisible();
  }
});

test('Home follows the server: counts, the running timer and new work', async ({ phone, server }) => {
  const erin = await phone('erin', { signing: 'none' });
  const { page } = erin;
  await expect(page.getByTestId('home-open-jobs')).toHaveText(/Open jobs2/);
  await expect(page.getByTestId('home-approvals')).toHaveText(/Approvals0/);
  await expect(page.getByTestId('sync-pill')).toHaveText('Synced');

  await server.push('erin', ...tickMandatory(), complete());
  await expect(page.getByTestId('home-open-jobs')).toHaveText(/Open jobs1/);
  await expect(page.getByTestId('home-approvals')).toHaveText(/Approvals1/);

  await server.write('riv', job('job9', 'WO-1099', { dueAt: '2020-01-01T00:00:00.000Z' }));
  await expect(page.getByRole('status')).toContainText('WO-1099');
  await expect(page.getByTestId('home-open-jobs')).toHaveText(/Open jobs2.*1 overdue/);

  await server.push(
    'erin',
    change('timer.create', { id: newId(), parentId: 'job2', startAt: new Date().toISOString() }),
  );
  await expect(page.getByTestId('home-working-now')).toHaveText(/WO-1043.*0:00:\d\d/);
  await page.getByTestId('home-working-now').click();
  await expect(heading(page, 'WO-1043')).toBeVisible();
});

test('the app reloads with no network, and keeps unsent work through an ended session', async ({
  phone,
  server,
}) => {
  const erin = await phone('erin', { signing: 'none' });
  const { page } = erin;
  await expect(page.getByTestId('sync-pill')).toHaveText('Synced');
  await erin.airplaneMode();

  await erin.goto('/job/job1');
  await page.getByRole('checkbox', { name: /^Isolate and lock off/ }).click();
  await link(page, 'Home').click();
  await expect(page.getByTestId('home-unsynced')).toHaveText(/Unsynced1/);
  await erin.restart();
  await expect(page.getByTestId('sync-pill')).toHaveText('Offline · saved here');
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ family, status }) => `${family} ${status}`)))
    .toEqual(['ionicons loaded']);

  await link(page, 'More').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toContainText('1 change has not been sent');
  await erin.expectAccessible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  server.fail('401');
  await erin.airplaneMode(false);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await erin.signIn(emailOf('erin'), password);
  await erin.answerSigningOffer('none');
  await erin.synced();
  expect((await server.records('riv')).get('task', 'job1~0')?.done).toBe(true);
});

test('going back finds the list as it was left, and a covered screen is out of reach', async ({
  phone,
  server,
}) => {
  await server.write(
    'riv',
    Array.from({ length: 60 }, (_, n) =>
      job(`bulk${n}`, `WO-${2000 + n}`, { description: `Grease bearing ${n}` }),
    ).flat(),
  );
  const { page } = await phone('erin', { path: '/work', signing: 'none' });
  await page.getByRole('searchbox').fill('grease');
  await button(page, /WO-2001/).hover();
  await page.mouse.wheel(0, 2000);
  const row = button(page, /WO-2024/);
  await row.scrollIntoViewIfNeeded();
  const before = await row.boundingBox();

  await row.click();
  await expect(heading(page, 'WO-2024')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveCount(0);
  await expect(link(page, 'Work')).toHaveAttribute('aria-current', 'page');

  // The covered list is put to rest after a moment, which React does by hiding it.
  await expect(page.locator('[style*="display: none !important"]').first()).toBeAttached();
  await button(page, /^Back$/).click();
  await expect(page.getByRole('searchbox')).toHaveValue('grease');
  await expect.poll(() => row.boundingBox()).toEqual(before);

  await page.getByRole('searchbox').fill('grease bearing');
  await expect(button(page, /WO-2000/)).toBeInViewport();
});

test('a tablet has a sidebar that collapses, and a second tab takes over', async ({ phone }) => {
  const sam = await phone('sam', { size: 'tablet', signing: 'none' });
  const { page } = sam;
  await link(page, 'Planning').click();
  await expect(link(page, 'Planning')).toHaveAttribute('aria-current', 'page');
  await link(page, 'More').click();
  await expect(page.getByText('Sam Patel', { exact: true })).toBeVisible();
  await sam.expectAccessible();

  await button(page, 'Collapse the sidebar').click();
  expect((await navigation(page).boundingBox())?.width).toBeLessThan(70);
  await link(page, 'Home').click();
  await expect(home(page)).toBeVisible();

  const second = await page.context().newPage();
  await second.goto('/');
  await button(second, 'Use it here').click();
  await expect(home(second)).toBeVisible();
  await expect(page.getByText('Open in another tab')).toBeVisible();
});

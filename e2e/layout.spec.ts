import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { change } from '../domain/test/support/intents';
import { put } from '../domain/test/support/plant';
import { seedBusySite } from './support/busy-site';
import { CompletionScreens } from './support/completion-screens';
import { expect, test } from './support/fixtures';
import { JobScreen } from './support/job-screen';

/** Every route that has a file, such as `/job/[id]/review`. */
const routes = readdirSync(new URL('../frontend/app', import.meta.url), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|sign-in/.test(file))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\(tabs\)\/|\/?index|\.tsx/g, '')}`);

const heading = (page: Page) => page.getByRole('heading', { level: 1 });

test('every screen, for every role, is accessible and fits a phone, however long its codes', async ({
  phone,
  server,
}) => {
  const ids: Record<string, string> = {
    ...(await seedBusySite(server)),
    asset: 'pump',
    job: 'job1',
    meter: 'hours',
    part: 'seal',
  };
  const records = await server.records('riv');
  for (const entity of ['asset', 'part', 'meter'] as const) {
    const lengthened = records
      .all(entity)
      .map((one) => put(entity, { ...one, code: one.code.padEnd(60, 'W') }));
    await server.write('riv', lengthened);
  }
  const pathOf = (route: string) =>
    route === '/job/[id]/done' ? '/job/job3/done' : route.replace('[id]', ids[route.split('/')[1]!]!);

  async function tour(userId: string) {
    const device = await phone(userId, { signing: 'none' });
    const { page } = device;
    let refused = 0;
    for (const route of routes) {
      await test.step(`${userId} at ${route}`, async () => {
        const previous = await heading(page).elementHandle();
        await device.visit(pathOf(route));
        await expect
          .poll(() => heading(page).evaluateAll((shown, old) => shown.map((one) => one === old), previous))
          .toEqual([false]);
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        // It is the same screen each time, so the first is enough.
        if ((await heading(page).textContent()) === 'Not available for your role' && refused++ > 0) return;
        await device.expectAccessible();
        await device.expectNoOverflow();
      });
    }
    return refused;
  }

  const refused = await Promise.all(['sam', 'erin', 'rita', 'stan'].map(tour));
  expect(refused).toEqual([0, 4, 18, 22]);
});

test('a job is completed at 320 dp with 200% text, with room to scroll and its warnings in view', async ({
  phone,
  server,
}) => {
  await server.push('eddie', change('asset.update', { id: 'pump', status: 'down' }));
  const size = { width: 320, height: 568 };
  const erin = await phone('erin', { path: '/job/job1', size, fontScale: 2 });
  const { page } = erin;
  const job = new JobScreen(page);
  const screens = new CompletionScreens(page);

  async function expectRoom(title: string) {
    await screens.expectScreen(title);
    expect((await screens.part('screen-content').boundingBox())?.height).toBeGreaterThan(size.height / 2);
    await expect(screens.part('warning-banner')).toBeInViewport({ ratio: 1 });
    const cutShort = await screens
      .part('warning-banner')
      .or(heading(page))
      .or(page.getByRole('navigation'))
      .evaluateAll((bars) =>
        bars
          .flatMap((bar) => [bar, ...bar.querySelectorAll('[dir=auto]')])
          .filter((text) => !text.closest('[aria-hidden=true]'))
          .filter((text) => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 2)
          .map((text) => text.textContent),
      );
    expect(cutShort).toEqual([]);
    await erin.expectNoOverflow();
  }

  await expect(screens.text('Isolate and lock off')).toHaveCSS('font-size', '32px');
  await job.tick('Isolate and lock off');
  await job.tick('Fit new seal');
  await expectRoom('WO-1042');
  await job.button('Related work').click();
  await expectRoom('P-101 Feed pump');
  await job.button('Back').click();
  await job.complete();
  await expectRoom('Confirm the asset');
  await erin.typeTag('TAG-PUMP');
  await expectRoom('Review and sign');
  await page.getByRole('radio', { name: /^Since reported/ }).click();

  // A keyboard or a turn of the phone must not replace the button in the middle of a signing.
  const sign = await screens.button('Sign and complete').elementHandle();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(screens.text('Goes to a supervisor for approval')).toBeVisible();
  await sign!.click();
  await screens.expectReceived();

  await erin.screenshot('done-still-down');
  await screens.button('Mark running').click();
  await expect.poll(async () => (await server.records('riv')).get('asset', 'pump')?.status).toBe('active');
});

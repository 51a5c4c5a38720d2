import type { Page } from '@playwright/test';

import { dayMs, importedHistory, shift, SummaryBuilder } from '../domain/src';
import { change, complete, logRequest, newId, tickMandatory } from '../domain/test/support/intents';
import { put, riverside } from '../domain/test/support/plant';
import { expect, test } from './support/fixtures';

/** The pump's past: a repair every ten days, of which the newest is number 1 and number 130 is a bearing. */
function pastRepairs(count: number) {
  const now = new Date().toISOString();
  const histories = Array.from({ length: count }, (_, index) =>
    importedHistory({
      id: `past-${index + 1}`,
      assetId: 'pump',
      description: `Repair ${index + 1}`,
      cause: index === 129 ? 'Bearing <b>collapsed</b>' : 'Seal worn',
      actionTaken: 'Replaced it',
      completedAt: shift(now, -(index * 10 + 2) * dayMs),
      downtimeMinutes: 45,
      cost: '10.00',
      planned: false,
    }),
  );
  const summary = new SummaryBuilder(riverside.timeZone);
  for (const history of histories) summary.addHistory(history);
  return [
    ...histories.map((history) => put('workHistory', history)),
    put('assetSummary', summary.build('pump')),
  ];
}

const rows = (page: Page) => page.getByTestId('timeline-entry').filter({ visible: true });

async function scrollTo(page: Page, text: string) {
  const target = page.getByText(text, { exact: true });
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(target).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('a scan with no signal shows the dangers, the people, the open work and the last fix', async ({
  phone,
  server,
}) => {
  await server.write('riv', pastRepairs(143));
  await server.push(
    'eddie',
    change('timer.create', { id: newId(), parentId: 'job1', startAt: new Date().toISOString() }),
  );
  const erin = await phone('erin', { path: '/scan' });
  const { page } = erin;

  for (const tag of ['NO-SUCH-TAG', 'TAG-SEPARATOR']) {
    await erin.typeTag(tag);
    await expect(page.getByRole('alert')).toContainText('Tag not recognised');
    await expect(page.getByRole('alert')).toContainText(tag);
  }

  await erin.airplaneMode();
  await erin.restart();
  await erin.typeTag('04a21b3c4d5e6f');
  await expect(page.getByRole('heading', { name: 'P-101 Feed pump' })).toBeVisible();
  await expect(page.getByText('Isolate at panel MCC-4 first.')).toBeInViewport();
  await expect(page.getByTestId('asset-working').getByText('Eddie Okafor')).toBeInViewport();
  await expect(page.getByTestId('asset-open-work').getByText('WO-1042 · yours')).toBeInViewport();
  await expect(page.getByTestId('asset-last-fix').getByText('Seal worn → Replaced it')).toBeInViewport();
  await erin.screenshot('asset');
  await expect(page.getByTestId('asset-cost')).toContainText('1,430.00');
  await expect(page.getByTestId('asset-between-failures')).toContainText('10 days');
  await expect(page.getByText(/As of \d\d:\d\d · latest 20 of 143/)).toBeVisible();

  await page.getByRole('button', { name: 'Mark down' }).click();
  await expect(page.getByTestId('asset-status')).toContainText('Down');
  await erin.airplaneMode(false);
  await erin.synced();
  expect((await server.records('riv')).get('asset', 'pump')?.status).toBe('down');

  await page.getByRole('button', { name: 'Back' }).click();
  await erin.typeTag('ac-1');
  await expect(page.getByText('100 h until the next service')).toBeVisible();
  await expect(page.getByText('No history for this asset')).toBeVisible();
});

test("the history pages, searches, opens from a figure, prints and takes in a colleague's completion", async ({
  phone,
  server,
}) => {
  await server.write('riv', pastRepairs(143));
  const nina = await phone('nina', { path: '/asset/pump' });
  const { page } = nina;

  await page.getByTestId('asset-repairs').click();
  await expect(page.getByText('9 matches')).toBeInViewport();
  await nina.screenshot('asset-history');
  await page.getByRole('button', { name: 'Remove filter: Repairs' }).click();
  await page.getByRole('button', { name: /Remove filter: From/ }).click();

  await server.push(
    'eddie',
    ...tickMandatory(),
    complete({ cause: 'Shaft scored', actionTaken: 'Fitted a sleeve' }),
  );
  await expect(rows(page).filter({ hasText: 'Shaft scored → Fitted a sleeve' })).toContainText(
    'Awaiting approval',
  );
  await expect(page.getByTestId('asset-open-work')).toContainText('Nothing is outstanding');

  await page.getByRole('button', { name: 'Share history as a PDF' }).click();
  const printed = page.locator('iframe#print-frame');
  await expect(printed).toHaveAttribute('srcdoc', /Repair 143/);
  expect(await printed.getAttribute('srcdoc')).not.toContain('<b>collapsed');

  await page.getByRole('searchbox').fill('bearing');
  await expect(rows(page)).toHaveText([/Repair 130/]);
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByText('144 histories')).toBeVisible();
  await scrollTo(page, 'Repair 143');
  expect(await rows(page).count()).toBeLessThan(60);
});

test('assets are browsed beside their detail on a tablet, and read at 320 dp', async ({ phone, server }) => {
  await server.write('riv', pastRepairs(4));
  const sam = await phone('sam', { path: '/equipment', size: 'tablet' });
  const { page } = sam;

  await page.getByRole('button', { name: /L1 Line 1.*Hall A/ }).click();
  await expect(page.getByTestId('asset-open-work')).toContainText('2 jobs are open on its components');
  await page.getByRole('radio', { name: 'With components' }).click();
  await expect(page.getByTestId('asset-open-work')).toContainText('WO-1043 · P-102 Standby pump');
  await page.getByRole('button', { name: '2 components of L1 Line 1' }).click();
  await page.getByRole('button', { name: /P-101 Feed pump.*Basement/ }).click();
  await expect(page.getByTestId('asset-cost')).toContainText('40.00');
  await sam.screenshot('equipment-tablet');
  await sam.expectAccessible();

  await page.setViewportSize({ width: 320, height: 640 });
  await sam.goto('/asset/pump');
  await expect(page.getByTestId('asset-cost')).toBeVisible();
  await sam.screenshot('asset-320');
  await sam.expectAccessible();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);

  await page.getByRole('button', { name: 'Use this fix' }).click();
  await expect(page.getByLabel('Action taken')).toHaveValue('Replaced it');
});

test('a requester sees the warnings and their own requests, and no jobs or costs', async ({
  phone,
  server,
}) => {
  await server.write('riv', pastRepairs(4));
  await server.push('rita', logRequest());
  await server.push('erin', logRequest({ description: 'Coupling rattles' }));
  const rita = await phone('rita', { path: '/scan' });
  await rita.typeTag('TAG-PUMP');

  const screen = rita.page.getByTestId('asset-screen');
  await expect(screen).toContainText('Isolate at panel MCC-4 first.');
  await expect(rows(rita.page)).toHaveText([/Water on the floor/]);
  await expect(screen).not.toContainText(/WO-1042|Repair|£|Coupling rattles|Mark down|Direct history/);
  await rita.screenshot('asset-requester');
});

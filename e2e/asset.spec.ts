import type { Page } from '@playwright/test';

import { dayMs, importedHistory, shift, SummaryBuilder } from '../domain/src';
import {
  change,
  complete,
  directHistory,
  logRequest,
  newId,
  tickMandatory,
} from '../domain/test/support/intents';
import { put, riverside } from '../domain/test/support/plant';
import { filmDimLabel } from './support/dim-label';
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

const daysAgo = (days: number) => new Date(Date.now() - days * dayMs).toISOString().slice(0, 10);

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

  await page.getByTestId('asset-last-fix').getByText('Seal worn → Replaced it').click();
  await expect(page.getByText('show once there is a signal')).toBeVisible();
  await erin.screenshot('history-offline');
  await page.getByRole('button', { name: 'Use this fix' }).click();
  await expect(page.getByRole('textbox', { name: 'Cause' })).toHaveValue('Seal worn');
  await page.goBack();
  await expect(page.getByText('show once there is a signal')).toBeVisible();
  await page.goBack();

  await page.getByRole('button', { name: 'Mark down' }).click();
  await expect(page.getByTestId('asset-status')).toContainText('Down');
  await erin.airplaneMode(false);
  await erin.synced();
  expect((await server.records('riv')).get('asset', 'pump')?.status).toBe('down');

  await page.getByRole('button', { name: 'Back' }).click();
  await erin.typeTag('ac-1');
  await expect(page.getByText('100 h until the next service')).toBeVisible();
  await expect(page.getByText('No history for this asset')).toBeVisible();

  const starts = { id: 'starts', code: 'AC-1-STARTS', assetId: 'compressor', name: 'Starts', unit: 'starts' };
  await server.write('riv', [put('meter', { ...starts, tagValues: [], lastValue: '0' })]);
  await expect(page.getByText('No readings yet')).toBeVisible();
  await page.getByRole('button', { name: 'Meter', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Meter reading', level: 1 })).toBeVisible();
  await erin.screenshot('meters');
  await page.getByRole('searchbox', { name: 'Search meter or asset' }).fill('hours');
  await expect(page.getByRole('button', { name: 'Starts' })).toBeHidden();
  await page.getByRole('button', { name: 'Run hours' }).click();
  await expect(page.getByLabel('New value (h)')).toBeVisible();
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

  await server.push('erin', directHistory({ assetId: 'line', description: 'Conveyor jam' }));
  const sheet = page.getByRole('dialog');
  async function filterBy(choose: () => Promise<void>) {
    await page.getByRole('button', { name: 'Filter', exact: true }).click();
    await choose();
    await nina.screenshot('asset-filter');
    await sheet.getByRole('button', { name: 'Show results' }).click();
  }
  await filterBy(() => sheet.getByRole('radio', { name: 'Parent' }).click());
  await expect(rows(page).first()).toContainText('Conveyor jam');
  await filterBy(async () => {
    await sheet.getByRole('radio', { name: 'This asset' }).click();
    await sheet.getByRole('radio', { name: 'Jobs' }).click();
    await sheet.getByRole('button', { name: /^Engineer/ }).click();
    await sheet.getByRole('button', { name: 'Eddie Okafor' }).click();
  });
  await expect(rows(page)).toHaveText([/Shaft scored/]);
  await page.getByRole('button', { name: 'Remove filter: Eddie Okafor' }).click();
  await page.getByRole('button', { name: 'Remove filter: Jobs' }).click();
  await filterBy(async () => {
    await sheet.getByLabel('From', { exact: true }).fill(daysAgo(25));
    await sheet.getByLabel('To', { exact: true }).fill(daysAgo(5));
  });
  await expect(rows(page)).toHaveText([/Repair 2/, /Repair 3/]);
  await expect(rows(page).last()).toBeInViewport();
  await nina.screenshot('asset-filtered');
  for (const end of ['From', 'To']) await page.getByRole('button', { name: `Remove filter: ${end}` }).click();

  await server.push('nina', logRequest());
  await expect(rows(page).filter({ hasText: 'Requested by you' })).toBeVisible();
  await page.getByRole('button', { name: 'Share history as a PDF' }).click();
  const printed = page.locator('iframe#print-frame');
  await expect(printed).toHaveAttribute('srcdoc', /Repair 143/);
  expect(await printed.getAttribute('srcdoc')).not.toContain('<b>collapsed');
  expect(await printed.getAttribute('srcdoc')).toContain('Requested by Nina Novak');

  await page.getByRole('searchbox').fill('bearing');
  await expect(rows(page)).toHaveText([/Repair 130/]);
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByText('144 histories')).toBeVisible();
  await scrollTo(page, 'Repair 143');
  expect(await rows(page).count()).toBeLessThan(60);
});

test('a long history scrolls to its end row by row, and lets go of what is far above', async ({
  phone,
  server,
}) => {
  await server.write('riv', pastRepairs(1200));
  const { page } = await phone('erin', { path: '/asset/pump' });
  await expect(page.getByText('1,200 histories')).toBeVisible();

  const skipped = await page.getByTestId('asset-open-work').evaluate(async (inList) => {
    let list = inList;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
    const { top, bottom, height } = list.getBoundingClientRect();
    const numbers = new Set<number>();
    while (!numbers.has(1200)) {
      await new Promise(requestAnimationFrame);
      let isFull = numbers.size === 0;
      for (const words of list.querySelectorAll('[data-testid=timeline-entry] [dir]')) {
        const [, number] = /^Repair (\d+)$/.exec(words.textContent!) ?? [];
        const box = words.getBoundingClientRect();
        isFull ||= Math.abs(box.bottom - bottom) < 100;
        if (number && box.bottom > top && box.top < bottom) numbers.add(Number(number));
      }
      if (isFull) list.scrollTop += height * 0.7;
    }
    return Array.from({ length: 1200 }, (_, index) => index + 1).filter((number) => !numbers.has(number));
  });
  expect(skipped).toEqual([]);

  await page.getByRole('button', { name: 'Back to the newest work' }).click();
  await expect(rows(page).getByText('Repair 1', { exact: true })).toBeVisible();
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
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);

  await page.getByRole('button', { name: 'Use this fix' }).click();
  await expect(page.getByLabel('Action taken')).toHaveValue('Replaced it');

  await page.getByRole('button', { name: 'Scan asset tag' }).click();
  await sam.typeTag('036000291452');
  await expect(page.getByRole('alert')).toContainText('That tag is on a part');
  await sam.screenshot('picker-scan');
  sam.showBarcode('TAG-HOURS');
  await page.getByRole('button', { name: 'Scan instead' }).click();
  await expect(page.getByRole('button', { name: /^Asset.*AC-1 Compressor/ })).toBeVisible();
});

test('a requester sees the warnings and their own requests, and no jobs or costs; a storeperson scans parts', async ({
  phone,
  server,
  cameraFile,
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

  const stan = await phone('stan', { path: '/scan' });
  await stan.typeTag('TAG-PUMP');
  await expect(stan.page.getByText('This is P-101 Feed pump')).toBeVisible();
  await stan.screenshot('scan-storeperson');

  await stan.page.context().grantPermissions(['camera']);
  const slowCamera = await stan.page.evaluateHandle(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    const camera = { start: () => {}, stream: undefined as MediaStream | undefined };
    const started = new Promise<void>((resolve) => (camera.start = resolve));
    navigator.mediaDevices.getUserMedia = (wanted) =>
      started.then(async () => (camera.stream = await open(wanted)));
    return camera;
  });
  await stan.page.getByRole('button', { name: 'Scan instead' }).click();
  await stan.page.locator('video').waitFor();
  await stan.page.getByRole('button', { name: 'Enter code' }).click();
  await slowCamera.evaluate(({ start }) => start());
  await expect.poll(() => slowCamera.evaluate(({ stream }) => stream?.active)).toBe(false);

  filmDimLabel(cameraFile, '036000291452');
  await stan.page.getByRole('button', { name: 'Scan instead' }).click();
  await expect(stan.page.getByRole('heading', { name: 'Mechanical seal 35 mm' }).first()).toBeVisible();
});

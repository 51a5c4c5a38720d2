import type { Page } from '@playwright/test';

import { change, signature } from '../domain/test/support/intents';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

const request = (description: string) =>
  change('workRequest.create', {
    id: crypto.randomUUID(),
    assetId: 'pump',
    description,
    priority: 2,
    photoKeys: [],
    signature: signature(),
  });

test('a supervisor creates, assigns and cancels a job, and decides requests', async ({ phone, server }) => {
  await server.push('rita', request('Guard rattles'), request('Paint is dull'));
  await server.push('erin', change('override.create', { workOrderId: 'job1', reason: 'Tag is missing' }));
  const sam = await phone('sam', { path: '/planning' });
  const { page } = sam;
  const stored = async (entity: 'workOrder' | 'workRequest', text: string) =>
    (await server.records('riv')).all(entity).find(({ description }) => description === text);

  await button(page, 'New job').click();
  await button(page, 'Sign and create').click();
  await expect(page.getByText('Say what needs doing')).toBeVisible();
  await expect(page.getByText(/Choose the asset/)).toBeInViewport();
  await button(page, /^Asset/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Feed pump/ })
    .first()
    .click();
  await button(page, /^SOP/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /500 h service/ })
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Description' }).fill('Service the pump');
  await page.getByLabel('Due date', { exact: true }).fill('2031-01-15');
  await sam.screenshot('new-job');
  await button(page, 'Sign and create').click();
  await expect(page.getByRole('checkbox', { name: /^Change oil and filter/ })).toBeVisible();
  await expect
    .poll(() => stored('workOrder', 'Service the pump'))
    .toMatchObject({ assigneeIds: [], dueAt: expect.stringContaining('2031-01-15') });

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Unassigned 1' }).click();
  await expect(button(page, /WO-1042/)).toBeHidden();
  await button(page, /Service the pump.*Unassigned/).click();
  await button(page, 'Sign and save').click();
  await expect(page.getByRole('alert')).toContainText('Change the assignees');
  await button(page, 'Nina Novak').click();
  await page.getByRole('radio', { name: 'P1 Urgent' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await sam.screenshot('plan-job');
  await button(page, 'Sign and save').click();
  await expect(page.getByText('Every job has someone on it')).toBeVisible();
  await page.getByRole('radio', { name: 'Open 3' }).click();
  await expect(button(page, /Service the pump.*Nina Novak/)).toBeVisible();
  await sam.screenshot('planning');

  await button(page, /Service the pump/).click();
  await button(page, 'Cancel job').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Pump is being replaced');
  await button(page, 'Sign and cancel job').click();
  await expect
    .poll(() => stored('workOrder', 'Service the pump'))
    .toMatchObject({
      status: 'cancelled',
      cancelReason: 'Pump is being replaced',
      assigneeIds: ['nina'],
      priority: 1,
    });

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Requests 2' }).click();
  await button(page, /Guard rattles/).click();
  await button(page, 'Eddie Okafor').click();
  await sam.screenshot('request-decision');
  await button(page, 'Sign and accept').click();
  await expect
    .poll(() => stored('workOrder', 'Guard rattles'))
    .toMatchObject({ assigneeIds: ['eddie'], priority: 2 });

  await button(page, 'Back').click();
  await button(page, /Paint is dull/).click();
  await button(page, 'Decline').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Cosmetic only');
  await button(page, 'Sign and decline').click();
  await expect
    .poll(() => stored('workRequest', 'Paint is dull'))
    .toMatchObject({ status: 'declined', declineReason: 'Cosmetic only' });

  await button(page, 'Back').click();
  await expect(page.getByText('No requests to decide')).toBeVisible();
  await page.setViewportSize({ width: 1280, height: 800 });
  await sam.visit('/');
  await expect(button(page, /to answer|to assign/)).toHaveCount(0);
  await sam.screenshot('home-supervisor-tablet');
  await button(page, /1 scan override to decide/).click();
  await expect(page.getByRole('radio', { name: 'Overrides 1' })).toBeChecked();
  await sam.screenshot('planning-tablet');
  await button(page, /Override asked by Erin Walsh/).click();
  await expect(page.getByText(/Tag is missing/)).toBeVisible();
});

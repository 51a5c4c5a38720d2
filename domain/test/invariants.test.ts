import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  compare,
  costOf,
  linesOf,
  linesParentOf,
  sum,
  toMoney,
  totalMinutes,
  type WorkHistory,
} from '../src';
import { recordSchemas } from '../src/schemas';
import {
  approve,
  change,
  complete,
  directHistory,
  logTime,
  newId,
  reject,
  signature,
  tick,
  usePart,
} from './support/intents';
import { TestSite } from './support/site';

const step = fc.record({
  user: fc.constantFrom('erin', 'eddie', 'sam'),
  action: fc.constantFrom(
    'time',
    'time',
    'issue',
    'issue',
    'return',
    'reserve',
    'receipt',
    'untick',
    'complete',
    'complete',
    'direct',
    'approve',
    'approve',
    'reject',
    'cancel',
    'reprice',
  ),
  amount: fc.integer({ min: 1, max: 9 }),
  pick: fc.nat(20),
});
type Step = typeof step extends fc.Arbitrary<infer Drawn> ? Drawn : never;

/** Returns the minutes that the step logged. */
function take(site: TestSite, { user, action, amount, pick }: Step) {
  const histories = site.all('workHistory');
  const history = histories[pick % Math.max(1, histories.length)];
  const parentId = pick % 2 && history ? history.id : 'job1';
  const qty = String(amount / 2);

  if (action === 'time') return site.try(user, logTime(amount * 7, parentId)) ? 0 : amount * 7;
  if (action === 'issue' || action === 'return' || action === 'reserve')
    site.try(user, usePart(action, qty, 'oil', parentId));
  if (action === 'receipt')
    site.try(
      'stan',
      change('transaction.create', {
        id: newId(),
        partId: 'oil',
        storeId: 'main',
        type: 'receipt',
        qty,
        jobId: pick % 2 ? 'job1' : undefined,
        signature: signature(),
      }),
    );
  if (action === 'untick') site.try(user, tick('job1~0', false));
  if (action === 'complete')
    for (const made of [tick('job1~0'), tick('job1~1'), complete({ downtimeMinutes: amount })])
      site.try(user, made);
  if (action === 'direct')
    site.try(user, directHistory(history?.status === 'rejected' ? { id: history.id } : {}));
  if (action === 'approve' && history) site.try('sofia', approve(history));
  if (action === 'reject' && history) site.try('sofia', reject(history));
  if (action === 'cancel' && amount > 6)
    site.try(
      'sofia',
      change('workOrder.update', {
        id: 'job1',
        status: 'cancelled',
        cancelReason: 'Gone',
        signature: signature(),
      }),
    );
  if (action === 'reprice') site.edit('part', 'oil', { unitCost: `${amount}.07` });
  return 0;
}

function expectStockToAddUp(site: TestSite) {
  const { onHand, reserved } = site.get('stockLevel', 'oil~main');
  const ledger = site.all('transaction').filter(({ partId }) => partId === 'oil');
  expect(sum(ledger.map(({ type, qty }) => (type === 'issue' ? `-${qty}` : qty))).toFixed()).toBe(onHand);
  expect(sum(site.all('partLine').map(({ held }) => held ?? 0)).toFixed()).toBe(reserved);
  expect(compare(onHand, reserved)).toBeGreaterThanOrEqual(0);
}

function expectCostsToAddUp(site: TestSite) {
  for (const history of site.all('workHistory')) {
    const { timeEntries, partLines } = linesOf(site.records, linesParentOf(history));
    expect(history).toMatchObject(costOf(timeEntries, partLines));
    recordSchemas.workHistory.parse(history);
  }
  const { labourCost = 0, partsCost = 0 } = site.records.get('assetSummary', 'pump') ?? {};
  const approved = site.all('workHistory').filter(({ status }) => status === 'approved');
  expect(toMoney(sum([labourCost, partsCost]))).toBe(toMoney(sum(approved.map(({ cost }) => cost))));
}

test('in any order of work, stock and costs add up, no minute is lost or doubled, and approved work stands still', () => {
  const holds = fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), (steps) => {
    const site = new TestSite();
    const approved = new Map<string, [WorkHistory, object]>();
    let minutes = 0;

    for (const next of steps) {
      minutes += take(site, next);
      for (const history of site.all('workHistory')) {
        if (history.status === 'approved' && !approved.has(history.id))
          approved.set(history.id, [history, linesOf(site.records, linesParentOf(history))]);
      }
    }

    expectStockToAddUp(site);
    expectCostsToAddUp(site);
    const stillOnJob = site.job.historyId ? [] : site.records.list('timeEntry', 'parent', 'job1');
    expect(totalMinutes([...site.all('workHistory'), ...stillOnJob])).toBe(minutes);
    for (const [id, [history, lines]] of approved) {
      expect(site.get('workHistory', id)).toBe(history);
      expect(linesOf(site.records, linesParentOf(history))).toEqual(lines);
    }
  });
  fc.assert(holds, { seed: 3, numRuns: 400 });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  assetsInScope,
  dayMs,
  figuresOf,
  importedHistory,
  shift,
  SummaryBuilder,
  timelineEntry,
  timelineMatcher,
  type WorkHistory,
} from '../src';
import { TestSite } from './support/site';

const now = '2027-01-06T12:00:00.000Z';
const zone = 'America/Chicago';

const past = (daysAgo: number, rest: Partial<WorkHistory> = {}) => ({
  ...importedHistory({
    id: `h${daysAgo}`,
    assetId: 'pump',
    description: 'Leak',
    completedAt: shift(now, -daysAgo * dayMs),
    downtimeMinutes: 0,
    cost: '10.00',
    planned: false,
  }),
  ...rest,
});
const summarise = (histories: WorkHistory[]) =>
  histories.reduce((builder, history) => builder.addHistory(history), new SummaryBuilder(zone)).build('pump');
const figures = (...histories: WorkHistory[]) => figuresOf([summarise(histories)], [], now, zone);

test('three repairs in 90 days raise the flag; planned work and older repairs do not count', () => {
  expect(figures(past(1), past(89), past(90), past(5, { planned: true }))).toMatchObject({
    recentRepairs: 2,
    repeatFailure: false,
  });
  expect(figures(past(1), past(30), past(89))).toMatchObject({ recentRepairs: 3, repeatFailure: true });
});

test('the means need enough repairs', () => {
  expect(figures(past(0, { downtimeMinutes: 30 }), past(10))).toMatchObject({
    meanMinutesBetweenFailures: undefined,
    meanMinutesToRepair: undefined,
  });
  expect(figures(past(0, { downtimeMinutes: 30 }), past(10, { minutes: 90 }), past(40))).toMatchObject({
    meanMinutesBetweenFailures: 20 * 24 * 60,
    meanMinutesToRepair: 60,
  });
});

test("downtime falls in the site's month, and imported totals stand apart", () => {
  const result = figures(past(0, { completedAt: '2027-01-01T03:00:00.000Z', downtimeMinutes: 95 }));
  expect(result.downtimeByMonth.slice(-2)).toEqual([
    { month: '2026-12', minutes: 95 },
    { month: '2027-01', minutes: 0 },
  ]);
  expect(result).toMatchObject({ cost: '10.00', importedCost: '10.00', labourCost: '0.00' });
});

test('a summary is the same in any order, and however it is split', () => {
  const history = fc.record({
    daysAgo: fc.nat(900),
    downtimeMinutes: fc.nat(200),
    planned: fc.boolean(),
    cause: fc.constantFrom(...'abcdefg'),
  });
  const agrees = fc.property(fc.array(history, { maxLength: 40 }), fc.nat(40), (drawn, cut) => {
    const histories = drawn.map(({ daysAgo, ...rest }, index) => past(daysAgo, { ...rest, id: `h${index}` }));
    const halves = [summarise(histories.slice(cut).reverse()), summarise(histories.slice(0, cut))];
    expect(figuresOf(halves, [], now, zone)).toEqual(figures(...histories));
  });
  fc.assert(agrees, { seed: 2 });
});

test('a scope is the asset, all below it, or its parent', () => {
  const site = new TestSite();
  const scope = (id: string, name: 'asset' | 'components' | 'parent') =>
    assetsInScope(site.get('asset', id), name, (parent) => site.records.list('asset', 'parent', parent));
  expect([
    scope('line', 'asset'),
    scope('line', 'components'),
    scope('pump', 'parent'),
    scope('line', 'parent'),
  ]).toEqual([['line'], ['line', 'pump', 'standby'], ['line'], []]);
});

test('a search needs every word, in any case and without accents', () => {
  const entry = timelineEntry(
    'workHistory',
    past(1, { cause: 'Joint usé', parts: [{ name: 'Gasket', qty: '1' }] }),
  );
  expect(['USE gasket', 'leak', 'leak belt'].map((q) => timelineMatcher({ q }, zone)(entry))).toEqual([
    true,
    true,
    false,
  ]);
});

import { expect, test } from 'vitest';

import { isLargeJump } from '../src';
import { readMeter } from './support/intents';
import { TestSite } from './support/site';

const on = (day: string) => ({ readAt: `${day}T08:00:00.000Z` });
const read = (value: string, rest = {}) => readMeter(value, { ...on('2027-01-06'), ...rest });
const meterJobs = (site: TestSite) => site.all('workOrder').filter(({ origin }) => origin === 'meter');

test.each([
  ['999.9', 0, '1000'],
  ['1000', 1, '1500'],
  ['1010', 1, '1500'],
  ['1500', 1, '2000'],
  ['2600', 1, '3000'],
])('a reading of %s raises %i job and leaves the next trigger at %s', (value, jobs, nextTriggerAt) => {
  const site = new TestSite().do('erin', read(value));
  expect(meterJobs(site)).toHaveLength(jobs);
  expect(site.get('meter', 'hours')).toMatchObject({ lastValue: value, nextTriggerAt });
});

test("the job takes the meter's SOP, priority 3 and a week, and is unassigned", () => {
  const site = new TestSite().do('erin', read('1010', { id: 'reading' }));
  const [job] = meterJobs(site);
  expect(job).toMatchObject({
    assetId: 'compressor',
    sopId: 'service-sop',
    priority: 3,
    assigneeIds: [],
    dueAt: '2027-01-13T12:00:00.000Z',
  });
  expect(site.records.list('task', 'parent', job!.id)).toMatchObject([
    { text: 'Change oil and filter', mandatory: true },
  ]);
  expect(site.get('meterReading', 'reading').workOrderId).toBe(job!.id);
});

test('a jump of more than two intervals is worth a question', () => {
  const meter = new TestSite().get('meter', 'hours');
  expect([isLargeJump(meter, '1900'), isLargeJump(meter, '1901')]).toEqual([false, true]);
});

test('a lower reading needs a reset, which keeps the usage that was left', () => {
  const site = new TestSite();
  expect(site.try('erin', read('850'))?.code).toBe('reading_below_last');
  expect(site.do('erin', read('20', { reset: true })).get('meter', 'hours')).toMatchObject({
    lastValue: '20',
    nextTriggerAt: '120',
  });
  expect(meterJobs(site)).toEqual([]);
});

test('an earlier reading must fit between its neighbours, and changes nothing else', () => {
  const site = new TestSite().do('erin', read('980', on('2026-05-10')));
  expect(site.try('erin', read('990', on('2026-05-05')))).toMatchObject({
    code: 'reading_above_later',
    details: { bound: '980' },
  });
  expect(site.try('erin', read('890', on('2026-05-05')))).toMatchObject({
    code: 'reading_below_earlier',
    details: { bound: '900' },
  });
  site.do('erin', read('950', on('2026-05-05')));
  expect(site.all('meterReading')).toHaveLength(2);
  expect(site.get('meter', 'hours')).toMatchObject({ lastValue: '980', nextTriggerAt: '1000' });
});

test('an earlier reading is not bounded by a later reset', () => {
  const site = new TestSite().do(
    'erin',
    read('20', { ...on('2026-05-10'), reset: true }),
    read('1050', on('2026-05-05')),
  );
  expect(meterJobs(site)).toEqual([]);
});

test('a date more than a day ahead is refused', () => {
  const codes = ['2027-01-07', '2027-01-08'].map(
    (day) => new TestSite().try('erin', read('950', on(day)))?.code,
  );
  expect(codes).toEqual([undefined, 'reading_in_future']);
});

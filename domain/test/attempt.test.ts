import { expect, test } from 'vitest';

import { blankHistory, isScanFresh, minuteMs, shift, signatureStands, type TrailStep } from '../src';

const at = '2027-01-04T09:00:00.000Z';

test('a scan lasts 10 minutes, whichever way the clock moves', () => {
  const ages = [0, 10 * minuteMs, 10 * minuteMs + 1, -11 * minuteMs];
  expect(ages.map((age) => isScanFresh(at, shift(at, age)))).toEqual([true, true, false, false]);
});

test.each([
  ['erin submitted', true],
  ['eddie submitted', false],
  ['eddie submitted, erin cosigned', true],
  ['erin submitted, eddie amended, sam approved', true],
  ['erin submitted, erin amended', false],
  ['erin submitted, sam rejected, eddie resubmitted', false],
])('after "%s", whether the signature of erin stands is %s', (steps, stands) => {
  const trail = steps.split(', ').map((step) => {
    const [userId, event] = step.split(' ');
    return { userId, event, at, cost: '0.00' } as TrailStep;
  });
  const history = blankHistory({
    id: 'h',
    type: 'workOrder',
    assetId: 'pump',
    description: '',
    completedAt: at,
    trail,
  });
  expect(signatureStands(history, 'erin')).toBe(stands);
});

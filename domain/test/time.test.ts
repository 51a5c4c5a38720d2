import { describe, expect, test } from 'vitest';

import { endOfSiteDay, fromSiteClock, minutesOf, overlappingEntries, shift, siteDay } from '../src';
import { approve, change, complete, logTime, newId, signature, tickMandatory } from './support/intents';
import { TestSite, today } from './support/site';

const start = (id: string, time: string, parentId = 'job1') =>
  change('timer.create', { id, parentId, startAt: today(time) });
const stop = (id: string, from: string, to: string) =>
  change('timer.delete', { id, parentId: 'job1', startAt: today(from), endAt: today(to) });
const completeAt = (time: string) => ({ ...complete(), at: today(time) });
const downtime = (minutes: number, time = '09:00') =>
  change('workOrder.update', { id: 'job1', downtimeMinutes: minutes }, { at: today(time) });

describe('timers', () => {
  test('starting acknowledges the warnings, and starting another job stops the first', () => {
    const site = new TestSite().do('erin', start('a', '09:00'), start('b', '09:20', 'job2'));
    expect(site.job).toMatchObject({ status: 'in_progress', acknowledgedBy: ['erin'] });
    expect(site.all('timeEntry')).toMatchObject([{ id: 'a', parentId: 'job1', minutes: 20 }]);
    expect(site.all('timer')).toMatchObject([{ id: 'erin', parentId: 'job2' }]);
  });

  test('starts that arrive out of order give the same result', () => {
    const site = new TestSite().do('erin', start('b', '09:20', 'job2'), start('a', '09:00'));
    expect(site.all('timeEntry')).toMatchObject([{ id: 'a', minutes: 20 }]);
    expect(site.all('timer')).toMatchObject([{ entryId: 'b' }]);
  });

  test("completing stops the crew's timers, and an owner's own stop then replaces the guess", () => {
    const site = new TestSite()
      .do('eddie', start('a', '09:00'))
      .do('erin', ...tickMandatory(), completeAt('09:30'));
    expect(site.all('timer')).toEqual([]);
    expect(site.history.minutes).toBe(30);
    expect(site.do('eddie', stop('a', '09:00', '09:45')).history.minutes).toBe(45);
    expect(site.do('eddie', stop('a', '09:00', '09:50')).history.minutes).toBe(45);
  });

  test("a completion that was made before a colleague's timer began leaves it running", () => {
    const site = new TestSite()
      .do('eddie', start('a', '10:00'))
      .do('erin', ...tickMandatory(), completeAt('09:30'));
    expect(site.all('timer')).toMatchObject([{ entryId: 'a' }]);
    expect(site.all('timeEntry')).toEqual([]);
  });

  test('after approval only the rest of that timer goes on a supplement', () => {
    const site = new TestSite()
      .do('eddie', start('a', '09:00'))
      .do('erin', ...tickMandatory(), completeAt('09:30'));
    site
      .do('sam', approve(site.history))
      .do('eddie', stop('a', '09:00', '09:45'), stop('a', '09:00', '09:45'));
    expect([site.history.minutes, site.supplements[0]?.minutes]).toEqual([30, 15]);
  });

  test('a phone two hours fast logs 30 minutes as 30, whoever stops it', () => {
    const started = () =>
      Object.assign(new TestSite(), { now: today('09:00') }).do('eddie', start('a', '11:00'));
    const halfAnHourOn = { now: today('09:30') };
    expect(
      Object.assign(started(), halfAnHourOn)
        .do('eddie', stop('a', '11:00', '11:30'))
        .get('timeEntry', 'a').minutes,
    ).toBe(30);
    expect(
      Object.assign(started(), halfAnHourOn).do('erin', ...tickMandatory(), complete()).history.minutes,
    ).toBe(30);
  });

  test('a clock put back still leaves an entry to correct', () => {
    expect(
      new TestSite().do('erin', start('a', '09:00'), stop('a', '09:00', '08:10')).get('timeEntry', 'a')
        .minutes,
    ).toBe(1);
  });
});

describe('entries', () => {
  test.each([
    [20, 1],
    [89, 1],
    [90, 2],
  ])('%i seconds are %i minutes', (seconds, minutes) => {
    expect(minutesOf({ startAt: today('09:00'), endAt: shift(today('09:00'), seconds * 1000) })).toBe(
      minutes,
    );
  });

  test('the end must be after the start, and within the limit', () => {
    const codes = [0, -5, 10_080, 10_081].map(
      (minutes) => new TestSite().try('erin', logTime(minutes))?.code,
    );
    expect(codes).toEqual(['end_before_start', 'end_before_start', undefined, 'time_too_long']);
  });

  test("a person's overlap is found for the form, and kept and flagged when it arrives", () => {
    const site = new TestSite().do('erin', logTime(60, 'job2', today('09:00')));
    const span = { startAt: today('09:30'), endAt: today('10:30') };
    expect(overlappingEntries(site.records, 'erin', span)).toHaveLength(1);
    expect(overlappingEntries(site.records, 'eddie', span)).toEqual([]);
    expect(overlappingEntries(site.records, 'erin', { ...span, startAt: today('10:00') })).toEqual([]);

    site.do('erin', logTime(60, 'job1', span.startAt), ...tickMandatory(), complete());
    expect(site.history).toMatchObject({ minutes: 60, flags: ['time_overlap'] });
  });

  test('no time, and over twelve hours, are flagged', () => {
    const flags = (...time: ReturnType<typeof logTime>[]) =>
      new TestSite().do('erin', ...time, ...tickMandatory(), complete()).history.flags;
    expect([flags(), flags(logTime(720)), flags(logTime(721))]).toEqual([['no_time'], [], ['long_time']]);
  });

  test('only its owner corrects or removes an entry', () => {
    const site = new TestSite().do('erin', stop('a', '09:00', '09:30'));
    const correct = change('timeEntry.update', { id: 'a', startAt: today('09:00'), endAt: today('09:45') });
    const remove = change('timeEntry.delete', { id: 'a' });
    expect([site.try('eddie', correct)?.code, site.try('sam', remove)?.code]).toEqual([
      'not_yours',
      'not_yours',
    ]);
    expect(site.do('erin', correct).get('timeEntry', 'a')).toMatchObject({
      minutes: 45,
      overlaps: undefined,
    });
    expect(site.do('erin', remove).all('timeEntry')).toEqual([]);
  });
});

describe("the site's clock", () => {
  test('00:30 to 02:30 is three hours on the night that London goes back', () => {
    const [startAt, endAt] = ['00:30', '02:30'].map((time) =>
      fromSiteClock(`2027-10-31T${time}`, 'Europe/London'),
    );
    expect(minutesOf({ startAt: startAt!, endAt: endAt! })).toBe(180);
  });

  test('a repeated time is the first, and a skipped one moves forward', () => {
    expect(fromSiteClock('2027-10-31T01:30', 'Europe/London')).toBe('2027-10-31T00:30:00.000Z');
    expect(fromSiteClock('2027-03-28T01:30', 'Europe/London')).toBe('2027-03-28T01:30:00.000Z');
  });

  test("days are the site's", () => {
    expect(siteDay('2027-01-16T05:59:59.000Z', 'America/Chicago')).toBe('2027-01-15');
    expect(endOfSiteDay('2027-01-15', 'America/Chicago')).toBe('2027-01-16T05:59:59.999Z');
  });

  test('a due date alone is the end of that day', () => {
    const planned = change('workOrder.create', {
      id: newId(),
      assetId: 'pump',
      description: 'Align',
      dueAt: '2027-07-01',
      signature: signature(),
    });
    expect(new TestSite().do('sam', planned).get('workOrder', planned.payload.id).dueAt).toBe(
      '2027-07-01T22:59:59.999Z',
    );
  });
});

describe('downtime', () => {
  test('two who each enter 60 make 60', () => {
    const site = new TestSite()
      .do('erin', ...tickMandatory(), logTime(5), complete({ downtimeMinutes: 60 }))
      .do('eddie', complete({ downtimeMinutes: 60 }));
    expect(site.history).toMatchObject({ downtimeMinutes: 60, flags: [] });
  });

  test('the later figure stands, whichever arrives first, and the approver sees both', () => {
    const site = new TestSite()
      .do('eddie', downtime(45, '10:00'))
      .do('erin', ...tickMandatory(), logTime(5), {
        ...complete({ downtimeMinutes: 60 }),
        at: today('09:30'),
      });
    expect(site.history).toMatchObject({
      downtimeMinutes: 45,
      flags: ['downtime_differs'],
      downtimeEntries: [{ minutes: 60 }, { minutes: 45 }],
    });
  });

  test('it is whole minutes from 0 to 10,080, never clamped', () => {
    expect(
      [0, 10_080].map((minutes) => new TestSite().do('erin', downtime(minutes)).job.downtimeMinutes),
    ).toEqual([0, 10_080]);
    for (const minutes of [-1, 1.5, 10_081]) {
      expect(new TestSite().try('erin', downtime(minutes))?.message).toBe(
        'downtimeMinutes: must be whole minutes from 0 to 10080',
      );
    }
  });
});

import { describe, expect, it } from 'vitest';

import { byUrgency, clashesWith, elapsedMinutes, latestFreeSpan, MemoryRecords, minutesOf } from '../src';
import { job, put } from './support/plant';

const at = (time: string) => `2027-01-04T${time}:00.000Z`;
const span = (from: string, to: string) => ({ startAt: at(from), endAt: at(to) });

function logged(spans: ReturnType<typeof span>[], timerFrom?: string) {
  const records = new MemoryRecords(true);
  const erins = { parentId: 'job1', userId: 'erin', labourRate: '40.00' };
  records.write(
    spans.map((one, index) =>
      put('timeEntry', { id: `e${index}`, ...erins, ...one, minutes: minutesOf(one) }),
    ),
  );
  if (timerFrom) {
    const timer = {
      id: 'erin',
      entryId: 'running',
      parentId: 'job2',
      startAt: at(timerFrom),
      clockLeadMs: 0,
    };
    records.write([put('timer', timer)]);
  }
  return records;
}

describe('time on a job', () => {
  it('counts people side by side once, and breaks not at all', () => {
    expect(elapsedMinutes([span('11:00', '11:15'), span('09:00', '10:00'), span('09:30', '09:45')])).toBe(75);
    expect(elapsedMinutes([])).toBe(0);
  });

  it('finds a clash with own entries and an own running timer only', () => {
    const records = logged([span('09:00', '10:00')], '11:00');
    expect(clashesWith(records, 'erin', span('09:30', '10:30'))).toMatchObject([span('09:00', '10:00')]);
    expect(clashesWith(records, 'erin', span('11:30', '12:00'))).toMatchObject([{ parentId: 'job2' }]);
    expect(clashesWith(records, 'erin', span('10:00', '11:00'))).toEqual([]);
    expect(clashesWith(records, 'erin', { id: 'running', ...span('11:00', '12:00') })).toEqual([]);
    expect(clashesWith(records, 'eddie', span('09:30', '11:30'))).toEqual([]);
  });

  it('puts a bare duration in the latest gap that holds it', () => {
    const records = logged([span('09:00', '10:00'), span('10:20', '11:00')], '11:00');
    expect(latestFreeSpan(records, 'erin', 15, at('11:30'))).toEqual(span('10:05', '10:20'));
    expect(latestFreeSpan(records, 'erin', 30, at('11:30'))).toEqual(span('08:30', '09:00'));
    expect(latestFreeSpan(records, 'eddie', 30, at('11:30'))).toEqual(span('11:00', '11:30'));
  });
});

it('orders jobs: under way, overdue, then by priority and due date', () => {
  const records = new MemoryRecords(true);
  records.write([
    ...job('later', 'WO-1', { priority: 2, dueAt: at('18:00') }),
    ...job('sooner', 'WO-2', { priority: 2, dueAt: at('17:00') }),
    ...job('urgent', 'WO-3', { priority: 1, dueAt: at('19:00') }),
    ...job('overdue', 'WO-4', { priority: 4, dueAt: at('08:00') }),
    ...job('started', 'WO-5', { priority: 4, dueAt: at('20:00'), status: 'in_progress' }),
  ]);
  const ordered = [...records.all('workOrder')].sort(byUrgency(at('12:00')));
  expect(ordered.map(({ id }) => id)).toEqual(['started', 'overdue', 'urgent', 'sooner', 'later']);
});

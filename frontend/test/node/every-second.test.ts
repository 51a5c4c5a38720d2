import { afterEach, expect, test, vi } from 'vitest';

import { everySecond } from '@/src/features/work/every-second';

afterEach(() => void vi.useRealTimers());

test('timers that start apart beat together, and the beat ends with the last of them', () => {
  vi.useFakeTimers({ now: 250 });
  const first: number[] = [];
  const second: number[] = [];
  const stopFirst = everySecond((now) => first.push(now));
  vi.advanceTimersByTime(400);
  const stopSecond = everySecond((now) => second.push(now));
  vi.advanceTimersByTime(1600);
  stopFirst();
  vi.advanceTimersByTime(1000);
  stopSecond();

  expect(first).toEqual([250, 1250, 2250]);
  expect(second).toEqual([650, 1250, 2250, 3250]);
  expect(vi.getTimerCount()).toBe(0);
});

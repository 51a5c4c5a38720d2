import {
  fairStart,
  minutesOf,
  totalMinutes,
  type Instant,
  type RecordReader,
  type TimeEntry,
} from '@millwright/domain';

export type CountedTime = Pick<TimeEntry, 'userId' | 'minutes' | 'labourRate'> & { running: boolean };

/** The time on a piece of work if it were signed now: its entries, and its timers as they would be logged. */
export function timeIfSigned(
  records: RecordReader,
  workId: string,
  signerId: string,
  now: Instant,
): CountedTime[] {
  const running = records.list('timer', 'parent', workId).map((timer) => ({
    userId: timer.id,
    minutes: minutesOf({ startAt: timer.id === signerId ? timer.startAt : fairStart(timer), endAt: now }),
    labourRate: records.get('user', timer.id)?.labourRate ?? '0.00',
    running: true,
  }));
  return [
    ...records.list('timeEntry', 'parent', workId).map((entry) => ({ ...entry, running: false })),
    ...running,
  ];
}

export function timeByPerson(time: readonly CountedTime[]): Omit<CountedTime, 'labourRate'>[] {
  return [...new Set(time.map(({ userId }) => userId))].map((userId) => {
    const theirs = time.filter((entry) => entry.userId === userId);
    return { userId, minutes: totalMinutes(theirs), running: theirs.some(({ running }) => running) };
  });
}

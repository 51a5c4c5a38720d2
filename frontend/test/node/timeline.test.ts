import { blankHistory, newestEntryFirst, timelineEntry, type WorkHistory } from '@millwright/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeTimeline } from '@/src/features/assets/timeline/merge-timeline';
import { timelineItems } from '@/src/features/assets/timeline/timeline-items';

const everything = () => true;

const history = (id: string, completedAt: string, rest: Partial<WorkHistory> = {}) =>
  timelineEntry(
    'workHistory',
    blankHistory({ id, type: 'direct', assetId: 'pump', description: id, completedAt, ...rest }),
  );

const onDay = (day: number) => `2026-03-${String(day).padStart(2, '0')}T09:00:00.000Z`;

describe('merging the timeline', () => {
  test('gives an unbroken start of the true order, whatever the device holds and however many rows share a time', () => {
    const rows = fc.array(
      fc.record({ day: fc.integer({ min: 1, max: 4 }), where: fc.constantFrom('server', 'both', 'unsent') }),
    );
    fc.assert(
      fc.property(rows, fc.integer({ min: 1, max: 12 }), (drawn, loaded) => {
        const all = drawn
          .map(({ day, where }, index) => ({ ...history(`h${index}`, onDay(day)), where }))
          .sort(newestEntryFirst);
        const stored = all.filter(({ where }) => where !== 'unsent');
        const held = all.filter(({ where }) => where !== 'server');
        const run = { entries: stored.slice(0, loaded), complete: loaded >= stored.length };

        const { entries, beyond } = mergeTimeline(run, held, everything);

        expect(entries).toEqual(all.slice(0, entries.length));
        expect(entries).toEqual(expect.arrayContaining(run.entries));
        expect(beyond).toEqual(held.filter((entry) => !entries.includes(entry)));
      }),
      { seed: 4 },
    );
  });

  test("the device's copy decides whether a row matches", () => {
    const run = { entries: [history('h', onDay(1))], complete: true };
    const held = [history('h', onDay(1), { status: 'approved' })];
    const pending = mergeTimeline(
      run,
      held,
      (entry) => 'status' in entry && entry.status === 'pending_approval',
    );
    expect(pending.entries).toEqual([]);
  });

  test("an unsent completion and a colleague's completion of the same job are one row", () => {
    const job = { type: 'workOrder', workOrderId: 'job1' } as const;
    const run = { entries: [history('theirs', onDay(1), job)], complete: true };
    expect(mergeTimeline(run, [history('mine', onDay(2), job)], everything).entries).toHaveLength(1);
  });
});

describe('the rows of the timeline', () => {
  test("are grouped by the site's months, with a mark where rows may be missing", () => {
    const entries = [
      history('july', '2026-06-30T23:30:00.000Z'),
      history('june', '2026-06-30T22:30:00.000Z'),
    ];
    const items = timelineItems({ entries, beyond: [history('march', onDay(1))] }, 'Europe/London');
    expect(items.map(({ key }) => key)).toEqual([
      '2026-07',
      'work july',
      '2026-06',
      'work june',
      'gap',
      '2026-03',
      'work march',
    ]);
  });

  test('fold a request into the history of its job', () => {
    const request = timelineEntry('workRequest', {
      id: 'leak',
      assetId: 'pump',
      description: 'Water on the floor',
      priority: 2,
      photoKeys: [],
      status: 'accepted',
      createdBy: 'rita',
      createdAt: onDay(1),
      signature: { method: 'device', at: onDay(1), userId: 'rita' },
    });
    const fixed = history('fixed', onDay(2), { requestId: 'leak' });
    expect(timelineItems({ entries: [fixed, request], beyond: [] }, 'UTC')).toMatchObject([
      { type: 'month' },
      { entry: fixed, request, first: true, last: true },
    ]);
  });
});

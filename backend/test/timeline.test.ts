import {
  type AssetWorkResponse,
  importedHistory,
  newestEntryFirst,
  type TimelineEntry,
  timelineEntities,
  timelineEntry,
  type TimelineFilter,
  timelineMatcher,
} from '@millwright/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { directHistory, logRequest, usePart } from '../../domain/test/support/intents';
import { put, riverside } from '../../domain/test/support/plant';
import { type StandIn, startStandIn } from './support/stand-in';

let server: StandIn;

beforeAll(async () => {
  const past = Array.from({ length: 30 }, (_, n) =>
    importedHistory({
      id: `${['a', 'B', '-', '_'][n % 4]}${n}`,
      assetId: ['line', 'pump', 'standby'][n % 3]!,
      description: n % 2 ? 'Séal leak' : '100% load',
      completedAt: `2025-06-0${1 + (n % 2)}T23:30:00.000Z`,
      downtimeMinutes: n % 5,
      cost: '1.00',
      planned: n % 7 === 0,
    }),
  );
  server = await startStandIn({ records: past.map((history) => put('workHistory', history)) });
  await server.push('erin', directHistory({ partLines: [usePart('issue', '1').payload] }), logRequest());
  await server.push('eddie', directHistory({ assetId: 'standby' }));
});
afterAll(() => server.close());

test.each<TimelineFilter>([
  {},
  { q: 'LEAK seal' },
  { q: '%' },
  { kind: 'job' },
  { kind: 'request' },
  { engineerId: 'erin' },
  { status: 'pending_approval' },
  { only: 'downtime' },
  { partId: 'seal' },
  { from: '2025-06-03', to: '2025-06-03' },
])('pages of %j match what a device finds, with equal times and work arriving', async (filter) => {
  const records = await server.records();
  const expected = timelineEntities
    .flatMap((entity) => records.all(entity).map((record) => timelineEntry(entity, record)))
    .filter(timelineMatcher(filter, riverside.timeZone))
    .sort(newestEntryFirst);

  const paged: TimelineEntry[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const query = new URLSearchParams({ ...filter, scope: 'components', limit: '1', cursor });
    const page: AssetWorkResponse = await server.get('sam', `/assets/line/work?${query}`);
    if (cursor === '') await server.push('nina', directHistory());
    paged.push(...page.timeline);
    cursor = page.cursor;
  }
  expect(expected.length).toBeGreaterThan(0);
  expect(paged).toEqual(expected);
});

test('histories filter across the site', async () => {
  const count = async (query: string) => (await server.get('sam', `/histories?${query}`)).items.length;
  expect(
    await Promise.all(
      ['engineerId=eddie', 'type=workOrder', 'status=approved', 'status=rejected'].map(count),
    ),
  ).toEqual([1, 5, 30, 0]);
});

test.each([
  '/histories?assetId=&engineerId=&from=&to=&status=&type=&cursor=',
  '/assets/pump/work?cursor=&q=&scope=',
])('blank filters are ignored in %s', async (path) => {
  expect(await server.get('sam', path)).toEqual(await server.get('sam', path.split('?')[0]!));
});

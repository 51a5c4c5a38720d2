import { dayMs, type PullResponse, toInstant } from '@millwright/domain';
import { pullResponse } from '@millwright/domain/schemas';
import { afterEach, beforeEach, expect, test } from 'vitest';

import {
  approve,
  change,
  complete,
  logRequest,
  logTime,
  newId,
  signature,
  tick,
  tickMandatory,
  usePart,
} from '../../domain/test/support/intents';
import { asset, job, user } from '../../domain/test/support/plant';
import { tidyUp } from '../src/housekeeping';
import { nudgesOf } from './support/events';
import { type StandIn, startStandIn } from './support/stand-in';

let server: StandIn;
beforeEach(async () => void (server = await startStandIn()));
afterEach(() => server.close());

const pull = async (userId: string, cursor = '') =>
  pullResponse.parse(await server.get(userId, `/sync?cursor=${cursor}`));
const outcomes = async (userId: string, ...changes: unknown[]) =>
  (await server.push(userId, ...changes)).results.map(({ status, error }) => error?.code ?? status);

test('a completion needs its tasks, tag and signature, counts once, and retires after approval', async () => {
  const { cursor } = await pull('erin');
  expect(await outcomes('erin', complete())).toEqual(['tasks_missing']);
  const work = [...tickMandatory(), logTime(60), usePart('issue', '1')];
  const done = { ...complete(), dependsOn: work.map(({ id }) => id) };
  expect(await outcomes('erin', done)).toEqual(['held']);
  const wrongTag = complete({ scan: { value: 'TAG-LINE', method: 'camera' } });
  expect(
    (await outcomes('erin', ...work, wrongTag, complete({ signature: undefined }), done)).slice(4),
  ).toEqual(['wrong_asset', 'signature_required', 'applied']);
  expect(await outcomes('erin', ...work, done, done)).toEqual(Array(6).fill('applied'));

  const page = await pull('erin', cursor);
  expect(page.applied).toEqual([...work, done].map(({ id }) => id));
  expect(page.records).toMatchObject({ workHistory: [{ cost: '50.00' }], stockLevel: [{ onHand: '2' }] });

  await server.push('sam', approve(page.records.workHistory![0]!));
  await tidyUp(server.store, toInstant(Date.now() + 8 * dayMs));
  const { removed } = await pull('erin', page.cursor);
  expect([removed.workOrder, removed.task?.length]).toEqual([['job1'], 3]);
  expect((await pull('erin')).records.workHistory).toBeUndefined();
  expect(await server.get('sam', `/histories/${done.payload.id}`)).toMatchObject({
    status: 'approved',
    timeEntries: [{ minutes: 60 }],
  });
});

test('a malformed change is refused alone, and new jobs are numbered past imported ones', async () => {
  await server.write('hil', job('far', 'WO-2000', { assetId: 'separator' }));
  const ids = [newId(), newId()];
  const plans = ids.map((id) =>
    change('workOrder.create', {
      id,
      assetId: 'pump',
      description: 'Grease',
      sopId: 'seal-sop',
      signature: signature(),
    }),
  );
  expect(
    await outcomes('sam', null, { ...tick('job1~0'), at: 'noon' }, plans[0], tick(`${ids[0]}~0`), plans[1]),
  ).toEqual(['invalid', 'invalid', 'applied', 'applied', 'applied']);
  const records = await server.records();
  expect(ids.map((id) => records.get('workOrder', id)?.number)).toEqual(['WO-2001', 'WO-2002']);
});

test('a fresh pull sends own jobs first, and its pages include what changed meanwhile', async () => {
  await server.write(
    'riv',
    Array.from({ length: 4200 }, (_, n) => asset(`a${n}`, `A-${n}`, 'Fan')),
  );
  const pages: PullResponse[] = [await pull('eddie')];
  expect(pages[0]).toMatchObject({
    afresh: true,
    records: { workOrder: [{ id: 'job1' }], asset: [{ id: 'pump' }] },
  });
  await server.write('riv', [{ entity: 'task', id: 'job1~2', record: undefined }]);
  while (pages.at(-1)!.more) pages.push(await pull('eddie', pages.at(-1)!.cursor));
  expect(new Set(pages.flatMap(({ records }) => records.asset ?? []).map(({ id }) => id)).size).toBe(4204);
  expect(pages.flatMap(({ removed }) => removed.task ?? [])).toEqual(['job1~2']);
});

test('a cursor of another role, site or epoch starts afresh, and a push from an old epoch waits', async () => {
  const { cursor, epoch } = await pull('erin');
  for (const [userId, afresh] of Object.entries({ erin: false, rita: true, hugo: true }))
    expect((await pull(userId, cursor)).afresh).toBe(afresh);
  await (
    await server.backup()
  )();
  expect((await pull('erin', cursor)).afresh).toBe(true);
  expect((await server.request('erin', 'POST', '/sync', { changes: [tick('job1~0')], epoch })).status).toBe(
    412,
  );
});

test("nudges carry each role's own view, and end with a change of role or a sign-out", async () => {
  const [eddie, rita] = [
    nudgesOf(await server.request('eddie', 'GET', '/events')),
    nudgesOf(await server.request('rita', 'GET', '/events')),
  ];
  await Promise.all([eddie.next(), rita.next()]);
  await server.push('erin', tick('job1~0'), logRequest());
  expect(Object.keys((await eddie.next()).value!.page!.records).sort()).toEqual([
    'task',
    'workOrder',
    'workRequest',
  ]);
  const { records, removed } = (await rita.next()).value!.page!;
  expect([records, removed]).toEqual([{}, {}]);

  await server.request('rita', 'POST', '/auth/logout');
  expect((await rita.next()).done).toBe(true);
  await server.write('riv', [user('eddie', 'Eddie Okafor', 'requester')]);
  expect((await eddie.next()).done).toBe(true);
});

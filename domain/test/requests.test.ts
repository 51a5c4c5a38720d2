import { expect, test } from 'vitest';

import { applyChange, type Change, MemoryRecords, viewOf } from '../src';
import {
  approve,
  change,
  complete,
  directHistory,
  logRequest,
  newId,
  readMeter,
  signature,
  tick,
} from './support/intents';
import { put, riverside } from './support/plant';
import { TestSite } from './support/site';

const upload = (id: string, userId: string) =>
  put('upload', {
    id,
    userId,
    name: 'a.jpg',
    mime: 'image/jpeg',
    sizeBytes: 9,
    at: '2027-01-06T08:00:00.000Z',
  });
const requested = () =>
  new TestSite(upload('photo', 'rita')).do('rita', logRequest({ id: 'request', photoKeys: ['photo'] }));
const decide = (status: 'accepted' | 'declined', rest = {}) =>
  change('workRequest.update', { id: 'request', status, signature: signature(), ...rest });
const inspect = (...answers: object[]) =>
  change('inspection.create', {
    id: 'inspection',
    assetId: 'pump',
    sopId: 'walk-sop',
    answers: answers as never,
    signature: signature(),
  });

test('accepting makes one job however often it is sent, and the requester learns the outcome', () => {
  const site = requested()
    .do('sam', decide('accepted', { assigneeIds: ['erin'] }))
    .do('sofia', decide('accepted'));
  const jobs = site.all('workOrder').filter(({ origin }) => origin === 'request');
  expect(jobs).toMatchObject([
    { requestId: 'request', priority: 2, assigneeIds: ['erin'], description: 'Water on the floor' },
  ]);
  expect(site.try('sam', decide('declined', { declineReason: 'No' }))?.code).toBe('already_decided');

  site.do('erin', complete({ id: 'history', workOrderId: jobs[0]!.id }));
  site.do('sam', approve(site.get('workHistory', 'history')));
  expect(site.get('workRequest', 'request').outcome).toBe('done');
});

test('declining needs a reason', () => {
  const site = requested();
  expect(site.try('sam', decide('declined'))?.code).toBe('reason_required');
  expect(
    site.do('sam', decide('declined', { declineReason: 'Condensation' })).get('workRequest', 'request')
      .declineReason,
  ).toBe('Condensation');
});

test('a request takes at most five photos, each of them uploaded by its author', () => {
  const site = new TestSite(upload('own', 'rita'), upload('other', 'erin'));
  const codes = [Array(6).fill('own'), ['absent'], ['other'], Array(5).fill('own')].map(
    (photoKeys) => site.try('rita', logRequest({ photoKeys }))?.code,
  );
  expect(codes).toEqual(['invalid', 'upload_missing', 'upload_missing', undefined]);
});

test('an inspection keeps its steps as they were asked', () => {
  const site = new TestSite();
  expect(site.try('rita', inspect({ stepIndex: 0, result: 'pass' }))?.message).toContain(
    'No leaks under the machine',
  );
  site
    .do(
      'rita',
      inspect(
        { stepIndex: 0, result: 'pass' },
        { stepIndex: 1, result: 'fail', text: 'No leaks', note: 'Drips' },
      ),
    )
    .edit('sop', 'walk-sop', { steps: [] });
  expect(site.get('inspection', 'inspection').answers.map(({ text }) => text)).toEqual([
    'Guards are in place',
    'No leaks',
  ]);
});

test('a retired asset takes no new work', () => {
  const site = new TestSite()
    .edit('asset', 'pump', { status: 'retired' })
    .edit('asset', 'compressor', { status: 'retired' });
  const planned = change('workOrder.create', {
    id: newId(),
    assetId: 'pump',
    description: 'Align',
    signature: signature(),
  });
  expect([planned, logRequest(), directHistory()].map((made) => site.try('sam', made)?.code)).toEqual(
    Array(3).fill('asset_retired'),
  );
  expect(site.do('sam', readMeter('1010', { readAt: site.now })).all('workOrder')).toHaveLength(2);
});

test('only active engineers and supervisors are given jobs', () => {
  const site = new TestSite().edit('user', 'nina', { active: false });
  const assign = (id: string) =>
    site.try('sam', change('workOrder.update', { id: 'job1', assigneeIds: [id], signature: signature() }))
      ?.code;
  expect(['rita', 'nina', 'hugo', 'sofia'].map(assign)).toEqual([
    'not_assignable',
    'not_assignable',
    'not_found',
    undefined,
  ]);
});

test('requesters and storepeople receive no rates, and only their part of the work', () => {
  const site = requested().do(
    'erin',
    logRequest({ id: 'theirs' }),
    change('workOrder.update', { id: 'job1', downtimeMinutes: 5 }),
  );
  const [rita, stan] = [site.get('user', 'rita'), site.get('user', 'stan')];
  for (const viewer of [rita, stan])
    expect(viewOf(viewer, 'user', site.get('user', 'erin'))).not.toHaveProperty('labourRate');
  expect(site.all('workRequest').filter((request) => viewOf(rita, 'workRequest', request))).toMatchObject([
    { id: 'request' },
  ]);
  expect(site.all('sop').filter((sop) => viewOf(rita, 'sop', sop))).toMatchObject([{ id: 'walk-sop' }]);
  expect(viewOf(rita, 'workOrder', site.job)).toBeUndefined();
  expect(viewOf(stan, 'workOrder', site.job)).toMatchObject({ number: 'WO-1042' });
  expect(viewOf(stan, 'workOrder', site.job)).not.toHaveProperty('downtimeEntries');
});

test('a device that lacks the records leaves the decision to the server', () => {
  const actor = {
    user: { id: 'erin', role: 'engineer' as const },
    site: riverside,
    now: '2027-01-06T12:00:00.000Z',
  };
  expect(applyChange(new MemoryRecords(false), actor, tick('absent') as Change)).toEqual({ writes: [] });
  expect(applyChange(new MemoryRecords(true), actor, tick('absent') as Change)).toMatchObject({
    refusal: { code: 'not_found' },
  });
});

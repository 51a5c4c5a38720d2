import { describe, expect, test } from 'vitest';

import { findHistory } from '../src';
import {
  approve,
  change,
  complete,
  directHistory,
  logRequest,
  logTime,
  newId,
  readMeter,
  reject,
  signature,
  tick,
  tickMandatory,
  usePart,
} from './support/intents';
import { TestSite } from './support/site';

const ready = () => new TestSite().do('erin', ...tickMandatory());
const noScan = { scan: undefined };
const askOverride = () => change('override.create', { workOrderId: 'job1', reason: 'No tag' });
const grant = () =>
  change('override.update', {
    workOrderId: 'job1',
    status: 'granted',
    reason: 'Tag melted',
    signature: signature(),
  });

describe('signing', () => {
  test('progress needs no signature, and starts the job', () => {
    for (const progress of [
      tick('job1~0'),
      logTime(30),
      usePart('issue', '1'),
      change('workOrder.update', { id: 'job1', downtimeMinutes: 5 }),
    ]) {
      expect(new TestSite().do('erin', progress).job.status).toBe('in_progress');
    }
  });

  test('everything else that commits is refused unsigned', () => {
    const site = ready()
      .do('eddie', directHistory({ id: 'direct' }))
      .do('rita', logRequest({ id: 'request' }));
    const signed = [
      complete(),
      directHistory(),
      approve(site.get('workHistory', 'direct')),
      reject(site.get('workHistory', 'direct')),
      grant(),
      logRequest(),
      readMeter('950', { readAt: site.now }),
      change('inspection.create', {
        id: newId(),
        assetId: 'pump',
        sopId: 'walk-sop',
        answers: [{ stepIndex: 0, result: 'pass' }],
      }),
      change('transaction.create', {
        id: newId(),
        partId: 'seal',
        storeId: 'main',
        type: 'receipt',
        qty: '1',
      }),
      change('workOrder.create', { id: newId(), assetId: 'pump', description: 'Align' }),
      change('workOrder.update', { id: 'job1', assigneeIds: [] }),
      change('workOrder.update', { id: 'job1', status: 'cancelled', cancelReason: 'Duplicate' }),
      change('workRequest.update', { id: 'request', status: 'accepted' }),
    ];
    const codes = signed.map(
      (made) => site.try('sam', { ...made, payload: { ...made.payload, signature: undefined } })?.code,
    );
    expect(codes).toEqual(signed.map(() => 'signature_required'));
  });

  test('the history records who signed, how and when', () => {
    const signed = { method: 'pin', at: '2027-01-06T09:47:00.000Z' };
    expect(ready().do('erin', complete({ signature: signed })).history.signatures).toMatchObject([
      { userId: 'erin', ...signed },
    ]);
  });
});

describe('tasks', () => {
  test('a completion names the mandatory tasks that are missing', () => {
    const site = new TestSite().do('erin', tick('job1~0'));
    expect(site.try('erin', complete())).toMatchObject({
      code: 'tasks_missing',
      details: { tasks: 'Fit new seal' },
    });
    expect(site.all('workHistory')).toEqual([]);
  });

  test('a tick keeps who did it first, and an untick clears that', () => {
    const site = new TestSite().do('erin', tick('job1~0')).do('eddie', tick('job1~0'));
    expect(site.get('task', 'job1~0')).toMatchObject({ done: true, doneBy: 'erin', doneAt: site.now });
    expect(site.do('eddie', tick('job1~0', false)).get('task', 'job1~0')).toMatchObject({
      done: false,
      doneBy: undefined,
    });
  });

  test("a note replaces only its author's own", () => {
    const note = (text: string) => change('task.update', { id: 'job1~0', note: text });
    const site = new TestSite()
      .do('erin', note('Lock 7'))
      .do('eddie', note('Tried dead'))
      .do('erin', note('Lock 8'));
    expect(site.get('task', 'job1~0').note).toBe('Tried dead\nLock 8');
    expect(site.do('erin', note('')).get('task', 'job1~0').note).toBe('Tried dead');
  });

  test('a signed job keeps its mandatory ticks until it is sent back', () => {
    const site = ready().do('erin', complete());
    expect(site.try('eddie', tick('job1~0', false))?.code).toBe('task_signed');
    site.do('sam', reject(site.history)).do('eddie', tick('job1~0', false));
    expect(site.try('erin', complete())?.code).toBe('tasks_missing');
  });
});

describe('the scan check', () => {
  test.each(['TAG-LINE', 'TAG-STANDBY', 'TAG-HOURS', '036000291452', 'P-101', '', ' '])(
    '"%s" is the wrong asset',
    (value) => {
      const site = ready();
      expect(site.try('erin', complete({ scan: { value, method: 'camera' } }))).toMatchObject({
        code: 'wrong_asset',
        details: { asset: 'P-101 Feed pump' },
      });
      expect(site.job.status).toBe('in_progress');
    },
  );

  test('a typed tag passes and is flagged, and the tag is not stored', () => {
    const { history, job } = ready().do('erin', complete({ scan: { value: ' tag-pump ', method: 'typed' } }));
    expect(job.status).toBe('completed');
    expect(history.flags).toContain('typed_tag');
    expect(JSON.stringify(history)).not.toMatch(/tag-pump/i);
  });

  test('only a supervisor overrides inline, and never past a task', () => {
    const override = { ...noScan, overrideReason: 'Tag melted' };
    expect(ready().try('erin', complete(override))?.code).toBe('forbidden');
    expect(new TestSite().try('sam', complete(override))?.code).toBe('tasks_missing');
    expect(ready().do('sam', complete(override)).history.signatures[0]?.confirmation).toMatchObject({
      method: 'override',
      by: 'sam',
      reason: 'Tag melted',
    });
  });

  test('a granted override serves one completion', () => {
    const site = ready().do('erin', askOverride());
    expect(site.try('erin', complete(noScan))?.code).toBe('scan_required');
    expect(site.try('eddie', grant())?.code).toBe('forbidden');

    site.do('sam', grant()).do('erin', complete(noScan));
    expect(site.history.flags).toContain('override');

    site.do('sofia', reject(site.history));
    expect(site.try('erin', complete(noScan))?.code).toBe('scan_required');
  });

  test.each([0, 1, 2])('an override is still to be had when a colleague completes at step %i', (step) => {
    const site = ready();
    const steps = [() => site.do('erin', askOverride()), () => site.do('sam', grant())];
    steps.splice(step, 0, () => site.do('eddie', complete()));
    for (const take of steps) take();

    site.do('erin', complete(noScan));
    expect(site.history.signatures.map(({ confirmation }) => confirmation?.method)).toEqual([
      'camera',
      'override',
    ]);
    expect(site.try('nina', complete(noScan))?.code).toBe('scan_required');
  });

  test('an override lapses when the one who asked scans after all, or the job is approved', () => {
    const site = ready().do('erin', askOverride()).do('sam', grant()).do('erin', complete());
    expect(site.try('eddie', complete(noScan))?.code).toBe('scan_required');

    site.do('eddie', askOverride()).do('sofia', approve(site.history));
    expect(site.try('sam', grant())?.code).toBe('job_closed');
  });
});

describe('a crew', () => {
  test('two who both complete make one history with all their work', () => {
    const site = ready()
      .do('erin', logTime(30), complete({ cause: 'Seal worn' }))
      .do('eddie', ...tickMandatory(), logTime(45), complete({ id: 'second', cause: 'Shaft scored' }));

    expect(site.all('workHistory')).toHaveLength(1);
    expect(site.history).toMatchObject({
      cost: '50.00',
      cause: 'Seal worn\nShaft scored',
      engineerIds: ['erin', 'eddie'],
      flags: [],
    });
    expect(findHistory(site.records, 'second')).toBe(site.history);
  });

  test('work added under a signature is flagged until its author signs too', () => {
    const site = ready().do('erin', logTime(30), complete()).do('eddie', logTime(45));
    expect(site.history).toMatchObject({ cost: '50.00', flags: ['amended'] });
  });

  test('the same completion under a new change id does nothing more', () => {
    const site = ready().do('erin', complete({ id: 'once' }));
    const { history } = site;
    expect(site.do('erin', complete({ id: 'once' })).history).toBe(history);
  });

  test('any engineer may join, and work for a job reassigned meanwhile is kept', () => {
    const site = new TestSite().do('nina', change('workOrder.update', { id: 'job1', join: true }));
    expect(site.job.assigneeIds).toEqual(['erin', 'eddie', 'nina']);

    site.do('sam', change('workOrder.update', { id: 'job1', assigneeIds: ['nina'], signature: signature() }));
    site.do('erin', logTime(30), ...tickMandatory(), complete());
    expect(site.history.cost).toBe('20.00');
    expect(site.job.assigneeIds).toEqual(['nina']);
  });
});

test('completing can mark the asset running again', () => {
  const site = ready().do('erin', change('asset.update', { id: 'pump', status: 'down' }));
  expect(site.get('asset', 'pump')).toMatchObject({ status: 'down', downSince: site.now });
  expect(site.do('erin', complete({ markRunning: true })).get('asset', 'pump')).toMatchObject({
    status: 'active',
    downSince: undefined,
  });
});

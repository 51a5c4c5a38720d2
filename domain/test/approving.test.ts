import { describe, expect, test } from 'vitest';

import { figuresOf } from '../src';
import {
  approve,
  change,
  complete,
  directHistory,
  logTime,
  newId,
  reject,
  signature,
  tick,
  tickMandatory,
  usePart,
} from './support/intents';
import { TestSite, today } from './support/site';

const completed = (rest = {}) =>
  new TestSite().do('erin', ...tickMandatory(), logTime(60), usePart('issue', '1'), complete(rest));

function approved(rest = {}) {
  const site = completed(rest);
  return site.do('sam', approve(site.history));
}

const pumpFigures = (site: TestSite) =>
  figuresOf(
    [site.records.get('assetSummary', 'pump')],
    site.records.list('workHistory', 'parent', 'pump'),
    site.now,
    'Europe/London',
  );

const cancel = () =>
  change('workOrder.update', {
    id: 'job1',
    status: 'cancelled',
    cancelReason: 'Pump replaced',
    signature: signature(),
  });

describe('deciding', () => {
  test('cost is pending until approval, then belongs to the asset', () => {
    expect(pumpFigures(completed())).toMatchObject({ cost: '0.00', pendingCost: '50.00', historyCount: 1 });
    const site = approved();
    expect(pumpFigures(site)).toMatchObject({
      cost: '50.00',
      labourCost: '40.00',
      partsCost: '10.00',
      pendingCost: '0.00',
      historyCount: 1,
    });
    expect(site.job.status).toBe('approved');
  });

  test('a rejected job is re-submitted as the same history, and no stock moves twice', () => {
    const site = completed();
    const { id } = site.history;
    expect(site.try('sam', reject(site.history, ' '))?.code).toBe('reason_required');

    site.do('sam', reject(site.history));
    expect(site.job).toMatchObject({ status: 'in_progress', rejectReason: 'Photo missing' });

    site.do('erin', logTime(15, 'job1', today('09:00')), complete());
    site.do('sam', approve(site.history));
    expect(site.all('workHistory')).toMatchObject([{ id, cost: '60.00' }]);
    expect(site.history.trail.map(({ event, cost }) => `${event} ${cost}`)).toEqual([
      'submitted 50.00',
      'rejected 50.00',
      'resubmitted 60.00',
      'approved 60.00',
    ]);
    expect(pumpFigures(site).cost).toBe('60.00');
    expect(site.seals.onHand).toBe('2');
  });

  test('planned work is a repair only while it names a cause', () => {
    const site = new TestSite().do('erin', ...tickMandatory(), complete({ cause: 'Worn seal' }));
    expect(site.history.planned).toBe(false);
    site.do('sam', reject(site.history)).do('erin', complete({ cause: '' }));
    expect(site.history).toMatchObject({ cause: undefined, planned: true });
  });

  test('a signature made before the rejection does not re-submit the job', () => {
    const site = completed();
    site.do('sam', reject(site.history)).do('eddie', complete({ rejectionsSeen: 0 }));
    expect(site.job.status).toBe('in_progress');
    expect(site.history).toMatchObject({ status: 'rejected', engineerIds: ['erin', 'eddie'] });
  });

  test('no signer may decide', () => {
    const site = completed().do('sam', complete());
    expect(site.try('sam', approve(site.history))?.code).toBe('own_history');
    expect(site.try('eddie', approve(site.history))?.code).toBe('forbidden');
    expect(site.do('sofia', approve(site.history)).history).toMatchObject({
      status: 'approved',
      approvedBy: 'sofia',
    });
  });

  test('a decision on an older revision is refused, and of two the first wins', () => {
    const site = completed();
    const seen = site.history;
    site.do('eddie', logTime(5));
    expect(site.try('sam', approve(seen))?.code).toBe('stale_revision');

    const current = site.history;
    site.do('sam', approve(current));
    expect(site.try('sofia', reject(current))).toMatchObject({
      code: 'already_decided',
      details: { status: 'approved' },
    });
  });

  test('a rejected direct history is edited and re-submitted by its author alone', () => {
    const lines = {
      id: 'direct',
      partLines: [{ id: 'line', action: 'issue', qty: '1', partId: 'seal', storeId: 'main' }],
    };
    const site = new TestSite().do('erin', directHistory(lines));
    expect(site.try('erin', directHistory(lines))?.code).toBe('already_exists');

    site.do('sam', reject(site.get('workHistory', 'direct')));
    expect(site.try('eddie', directHistory(lines))?.code).toBe('not_yours');

    site.do('erin', logTime(15, 'direct'), directHistory({ ...lines, description: 'Leak at gland' }));
    expect(site.get('workHistory', 'direct')).toMatchObject({
      status: 'pending_approval',
      description: 'Leak at gland',
      cost: '20.00',
    });
    expect(site.seals.onHand).toBe('2');
  });
});

describe('work that arrives late', () => {
  test('goes on an unsigned supplement, and the approved history never changes', () => {
    const site = approved();
    const { history } = site;
    site.do(
      'eddie',
      logTime(45),
      usePart('issue', '1'),
      tick('job1~2'),
      change('task.update', { id: 'job1~0', note: 'Lock 7' }),
    );

    expect(site.history).toBe(history);
    expect(site.get('task', 'job1~2').done).toBe(false);
    expect(site.supplements).toMatchObject([
      {
        status: 'pending_approval',
        completedBy: 'eddie',
        workOrderId: 'job1',
        cost: '40.00',
        notes: 'Lock 7',
        flags: ['unsigned'],
      },
    ]);
  });

  test('is signed by a late completion, and adds only the downtime beyond what was approved', () => {
    const site = approved({ downtimeMinutes: 60 }).do(
      'sofia',
      logTime(60),
      complete({ downtimeMinutes: 90 }),
    );
    const [supplement] = site.supplements;
    expect(supplement).toMatchObject({ flags: [], downtimeMinutes: 30, cost: '55.00' });

    expect(site.try('sofia', approve(supplement!))?.code).toBe('own_history');
    site.do('sam', approve(supplement!));
    expect(pumpFigures(site)).toMatchObject({ cost: '105.00', downtimeMinutes: 90 });
    expect(site.job.status).toBe('approved');
  });

  test('is not cut short by downtime on a supplement that was rejected', () => {
    const site = approved().do('eddie', complete({ downtimeMinutes: 900 }));
    site.do('sam', reject(site.supplements[0]!)).do('erin', complete({ downtimeMinutes: 100 }));
    const pending = site.supplements.filter(({ status }) => status === 'pending_approval');
    expect(pending).toMatchObject([{ downtimeMinutes: 100 - site.history.downtimeMinutes }]);
  });

  test('takes over the downtime that a supplement counted until it was rejected', () => {
    const site = approved({ downtimeMinutes: 60 }).do('eddie', complete({ downtimeMinutes: 900 }));
    const mistaken = site.supplements[0]!;
    site.do('erin', complete({ downtimeMinutes: 100 })).do('sam', reject(mistaken));
    site.do('sam', approve(site.supplements.find(({ id }) => id !== mistaken.id)!));
    expect(pumpFigures(site).downtimeMinutes).toBe(100);
  });

  test('its author can lower its downtime', () => {
    const downtime = (downtimeMinutes) => change('workOrder.update', { id: 'job1', downtimeMinutes });
    const site = approved({ downtimeMinutes: 60 }).do('eddie', downtime(900), downtime(90));
    expect(site.supplements).toMatchObject([{ downtimeMinutes: 30 }]);
  });

  test('its author may not approve it, even unsigned', () => {
    const site = approved().do('sofia', logTime(10));
    expect(site.try('sofia', approve(site.supplements[0]!))?.code).toBe('own_history');
  });

  test('makes no supplement when it adds nothing', () => {
    const site = approved({ downtimeMinutes: 60 });
    site.do(
      'eddie',
      ...tickMandatory(),
      change('workOrder.update', { id: 'job1', status: 'in_progress', downtimeMinutes: 60 }),
    );
    expect(site.supplements).toEqual([]);
  });

  test('a late return credits what the job was charged', () => {
    const site = approved().edit('part', 'seal', { unitCost: '99.00' }).do('erin', usePart('return', '1'));
    expect(site.supplements[0]?.cost).toBe('-10.00');
    expect(site.try('erin', usePart('return', '1'))?.code).toBe('return_exceeds_issued');
  });

  test('approved lines cannot be corrected', () => {
    const site = approved();
    expect(site.try('erin', change('timeEntry.delete', { id: site.all('timeEntry')[0]!.id }))?.code).toBe(
      'history_closed',
    );
  });

  test('a job cancelled meanwhile can still be ticked and signed', () => {
    const site = new TestSite().do('sam', cancel()).do('erin', logTime(30), tick('job1~0'));
    expect(site.try('erin', complete())?.code).toBe('tasks_missing');
    site.do('erin', tick('job1~1'), complete({ downtimeMinutes: 20 }));
    expect(site.job.status).toBe('cancelled');
    expect(site.supplements).toMatchObject([{ cost: '20.00', downtimeMinutes: 20, flags: [] }]);
  });
});

describe('cancelling', () => {
  test("moves what was recorded to each person's supplement", () => {
    const site = new TestSite()
      .do('erin', logTime(30), usePart('issue', '1'))
      .do('eddie', change('timer.create', { id: newId(), parentId: 'job1', startAt: today('11:45') }))
      .do('sam', cancel());
    expect(site.supplements.map(({ completedBy, cost }) => [completedBy, cost]).sort()).toEqual([
      ['eddie', '10.00'],
      ['erin', '30.00'],
    ]);
    expect(site.all('timer')).toEqual([]);
  });

  test('needs a reason, and a job that is not yet signed', () => {
    const unexplained = change('workOrder.update', {
      id: 'job1',
      status: 'cancelled',
      signature: signature(),
    });
    expect(new TestSite().try('sam', unexplained)?.code).toBe('reason_required');
    expect(completed().try('sam', cancel())?.code).toBe('job_closed');
  });
});

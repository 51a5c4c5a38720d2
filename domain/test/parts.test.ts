import { describe, expect, test } from 'vitest';

import { costOf } from '../src';
import {
  approve,
  change,
  complete,
  directHistory,
  logTime,
  newId,
  signature,
  tickMandatory,
  usePart,
} from './support/intents';
import { TestSite, today } from './support/site';

const costOfJob = (site: TestSite) => site.do('erin', ...tickMandatory(), complete()).history;
const sealLine = (action: string, qty: string) => ({
  id: newId(),
  action,
  qty,
  partId: 'seal',
  storeId: 'main',
});
const withReservation = (qty = '1') =>
  new TestSite().do('eddie', directHistory({ id: 'direct', partLines: [sealLine('reserve', qty)] }));
const transact = (type: 'issue' | 'receipt' | 'return', qty: string, jobId?: string) =>
  change('transaction.create', {
    id: newId(),
    partId: 'seal',
    storeId: 'main',
    type,
    qty,
    jobId,
    signature: signature(),
  });
const nonStock = (fields = {}) =>
  change('partLine.create', {
    id: newId(),
    parentId: 'job1',
    action: 'issue',
    qty: '2',
    nonStockDescription: 'Shim',
    unitCost: '1.25',
    ...fields,
  });

describe('cost', () => {
  test('two half hours at 40 and a part at 10.00 cost 50.00', () => {
    const site = new TestSite().do('erin', logTime(30), usePart('issue', '1')).do('eddie', logTime(30));
    expect(costOfJob(site)).toMatchObject({ labourCost: '40.00', partsCost: '10.00', cost: '50.00' });
  });

  test('labour and parts are each summed exactly and rounded once', () => {
    const tenMinutes = { minutes: 10, labourRate: '40' };
    expect(costOf([tenMinutes, tenMinutes, tenMinutes], []).cost).toBe('20.00');
    expect(costOf([], [{ action: 'issue', qty: '0.5', unitCost: '2.01' }]).cost).toBe('1.01');
    expect(costOf([], [{ action: 'return', qty: '0.001', unitCost: '2.01' }]).cost).toBe('0.00');
  });

  test("prices are stamped when a line is taken, and the client's are ignored", () => {
    const cheap = { unitCost: '0.01', labourRate: '1' };
    const lines = [logTime(60, 'job1', today('08:00')), usePart('issue', '1')].map((line) => ({
      ...line,
      payload: { ...line.payload, ...cheap },
    }));
    const site = new TestSite()
      .do('erin', ...lines)
      .edit('part', 'seal', { unitCost: '99.00' })
      .edit('user', 'erin', { labourRate: '99.00' });
    expect(costOfJob(site).cost).toBe('50.00');
  });

  test('a return credits what was charged, newest issue first', () => {
    const site = new TestSite()
      .do('erin', usePart('issue', '2'))
      .edit('part', 'seal', { unitCost: '14.00' })
      .do('erin', usePart('issue', '1'))
      .edit('part', 'seal', { unitCost: '20.00' })
      .do('erin', usePart('return', '2'));
    expect(site.try('erin', usePart('return', '2'))).toMatchObject({
      code: 'return_exceeds_issued',
      details: { issued: '1' },
    });
    expect(costOfJob(site)).toMatchObject({ cost: '10.00', parts: [{ partId: 'seal', qty: '1' }] });
    expect(site.seals.onHand).toBe('2');
  });

  test('a non-stock line needs a description and a cost, and leaves stock alone', () => {
    const site = new TestSite();
    expect(site.try('erin', nonStock({ unitCost: undefined }))?.code).toBe('part_incomplete');
    expect(site.try('erin', nonStock({ nonStockDescription: ' ' }))?.code).toBe('part_incomplete');
    site.do('erin', nonStock(), nonStock({ id: 'slip' }), change('partLine.delete', { id: 'slip' }));
    expect(costOfJob(site).cost).toBe('2.50');
    expect(site.seals.onHand).toBe('3');
  });

  test.each(['0', '-1', '1e3', '1,5', '', 1.5])('a quantity of %j is refused by name', (qty) => {
    expect(new TestSite().try('erin', usePart('issue', qty as string))).toMatchObject({
      code: 'invalid',
      details: { field: 'qty' },
    });
  });
});

describe('stock', () => {
  test('a job cannot take what a direct history has reserved', () => {
    const site = withReservation();
    expect(site.try('erin', usePart('issue', '3'))?.message).toContain('2 available');
    expect(site.seals).toEqual({ onHand: '3', reserved: '1' });
  });

  test('the direct history itself can, and releases its reservation first', () => {
    expect(withReservation().do('eddie', usePart('issue', '3', 'seal', 'direct')).seals).toEqual({
      onHand: '0',
      reserved: '0',
    });
  });

  test('only a direct history reserves, within what is available and at no cost, until it is approved', () => {
    expect(new TestSite().try('erin', usePart('reserve', '1'))?.code).toBe('reserve_direct_only');
    const site = withReservation('2');
    expect(site.try('eddie', usePart('reserve', '2', 'seal', 'direct'))?.message).toContain('1 available');
    expect(site.get('workHistory', 'direct').cost).toBe('0.00');
    expect(site.do('sam', approve(site.get('workHistory', 'direct'))).seals).toEqual({
      onHand: '3',
      reserved: '0',
    });
  });

  test('a direct history is all or nothing', () => {
    const site = new TestSite();
    expect(
      site.try('erin', directHistory({ partLines: [sealLine('issue', '2'), sealLine('issue', '2')] }))?.code,
    ).toBe('insufficient_stock');
    expect([site.seals.onHand, site.all('workHistory'), site.all('partLine')]).toEqual(['3', [], []]);
  });

  test("a storeperson's issue and return against a job are that job's lines, once", () => {
    const site = new TestSite().do('stan', transact('issue', '2', 'job1'), transact('return', '1', 'job1'));
    expect(site.try('stan', transact('return', '2', 'job1'))?.code).toBe('return_exceeds_issued');
    expect([site.seals.onHand, site.job.status]).toEqual(['2', 'open']);
    expect(costOfJob(site).cost).toBe('10.00');
  });

  test('a receipt raises stock, and a receipt to a job is issued to it in the same step', () => {
    const site = new TestSite().do('stan', transact('receipt', '4'), transact('receipt', '9', 'job1'));
    expect(site.seals.onHand).toBe('7');
    expect(costOfJob(site).cost).toBe('90.00');
  });
});

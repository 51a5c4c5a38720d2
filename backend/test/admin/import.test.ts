import { describe, expect, test } from 'vitest';

import {
  change,
  complete,
  directHistory,
  newId,
  readMeter,
  tick,
} from '../../../domain/test/support/intents';
import { importFile } from '../../src/admin/import/import-file';
import { tidyUp } from '../../src/housekeeping';
import { loadedOffice, openOffice } from './office';
import { organisation } from './organisation';
import { fileOf, scratchPath } from './scratch';

describe('a whole organisation', () => {
  test('exports as it was imported, and importing it again changes nothing', async () => {
    const office = await loadedOffice();
    const ada = await office.signIn('ada@example.org');
    const { cursor } = await ada.get('/sync');
    for (const [kind, csv] of Object.entries(organisation)) {
      expect(await office.dump(kind)).toBe(csv);
      expect(await office.load(kind, csv)).toMatchObject({ added: 0, updated: 0 });
    }
    expect(Object.values((await ada.get(`/sync?cursor=${cursor}`)).records).flat()).toEqual([]);
  });

  test('moves to another store through workbooks', async () => {
    const [from, to] = [await loadedOffice(), await openOffice()];
    for (const [kind, csv] of Object.entries(organisation)) {
      const output = scratchPath('.xlsx');
      await from.dump(kind, { output });
      await to.loadFile(kind, output);
      expect(await to.dump(kind)).toBe(csv);
    }
  });

  test('reaches a phone ready to work on', async () => {
    const office = await loadedOffice();
    const ada = await office.signIn('ada@example.org');
    const { workOrder, task, asset, transaction, sop } = await ada.records();
    expect(workOrder).toMatchObject([{ number: 'WO-1', dueAt: '2030-07-15T22:59:59.999Z' }]);
    expect(asset.find(({ code }) => code === 'FAN')).toMatchObject({
      name: '=Fan, 2" duct',
      warnings: ['-5 °C at night', 'Loud'],
    });
    expect(transaction).toMatchObject([{ type: 'adjustment', qty: '5' }]);
    expect(sop).toHaveLength(2);
    expect((await (await office.signIn('cy@example.org')).records()).sop).toMatchObject([{ code: 'LOOK' }]);

    await ada.push(tick(task.find(({ mandatory }) => mandatory).id));
    expect(await office.load('jobs', 'number,priority\n wo-1 ,1')).toMatchObject({ updated: 1 });
    expect((await ada.records()).workOrder).toMatchObject([
      { number: 'WO-1', status: 'in_progress', priority: 1 },
    ]);
    await ada.push(complete({ workOrderId: workOrder[0].id, scan: { value: '007', method: 'typed' } }));
    expect(await office.load('jobs', organisation.jobs)).toMatchObject({ unchanged: 1 });
    expect((await ada.records()).workOrder).toMatchObject([{ status: 'completed' }]);
  });
});

test('a long stock count records every adjustment once, even if its import dies just after committing', async () => {
  const office = await loadedOffice();
  const lines = (header, line) => [header, ...Array.from({ length: 2100 }, (_, n) => line(n))].join('\n');
  await office.load(
    'parts',
    lines('code,name,site', (n) => `P${n},Part,MILL`),
  );
  const count = (onHand) => fileOf(lines('part,store,onHand', (n) => `P${n},CAGE,${onHand}`));
  const bo = await office.signIn('bo@example.org');
  const adjustedBy = async (qty) => (await bo.records()).transaction.filter((one) => one.qty === qty).length;
  await office.loadFile('stock', count(3));
  expect(await adjustedBy('3')).toBe(2100);

  const dying = {
    ...office.store,
    announce() {
      throw new Error('killed');
    },
  };
  await expect(importFile(dying, 'stock', count(7), {})).rejects.toThrow('killed');
  expect((await bo.records()).stockLevel.filter(({ onHand }) => onHand === '7')).toHaveLength(2100);
  await Promise.all([1, 2].map(() => tidyUp(office.store, new Date().toISOString())));
  expect(await adjustedBy('4')).toBe(2100);
});

test('an update keeps missing columns and clears empty cells, and a dry run writes nothing', async () => {
  const office = await loadedOffice();
  const update = 'code,location,tags\nfan,,';
  expect(await office.load('assets', update, { dryRun: true })).toMatchObject({ updated: 1 });
  expect(await office.dump('assets')).toBe(organisation.assets);
  await office.load('assets', update);
  expect(await office.dump('assets')).toBe(organisation.assets.replace('Roof', ''));
});

test('a misspelt column is refused, where any other extra column is passed over', async () => {
  const office = await loadedOffice();
  await expect(office.load('users', 'email,actve\nbo@example.org,no')).rejects.toThrow(
    '--map "actve=active"',
  );
  await expect(office.load('assets', 'code,Tag\nFAN,T-9')).rejects.toThrow('--map "Tag=tags"');
  expect(await office.load('assets', 'code,Tag\nFAN,T-9', { map: ['Tag=tags'] })).toMatchObject({
    updated: 1,
  });
  expect(await office.load('assets', 'code,size,suite\nFAN,large,4')).toMatchObject({ unchanged: 1 });
});

test('an asset with no tag gets one, once, and a new site gets every SOP', async () => {
  const office = await loadedOffice();
  await office.load('sites', 'code,name,timeZone,currency\nNEW,New,utc,eur');
  await office.load('assets', 'code,name\nN1,One', { site: 'new' });
  expect(await office.load('assets', 'code,name\nN1,One', { site: 'new' })).toMatchObject({ unchanged: 1 });
  expect(await office.dump('assets', { site: 'NEW' })).toMatch(
    /\nN1,One,NEW,,,\w{4}-\w{4}-\w{4},,active,\n$/,
  );
  await office.load('users', 'email,site\ndi@example.org,NEW');
  expect((await (await office.signIn('di@example.org')).records()).sop).toHaveLength(2);
});

test('rows that break a rule are refused by name, and nothing is written', async () => {
  const office = await loadedOffice();
  const refusals = [
    ['sops', 'code,title,step\nOIL,Oil,Lock off\nOIL.,Oil,Drain', /Row 3, column code: "OIL." and "OIL"/],
    ['assets', 'code,parent\nHALL,FAN', /Row 2, column parent: .*cycle/],
    ['assets', 'code,parent\nCRANE,HALL', /CRANE would be at QUAY, and its parent HALL at MILL/],
    ['assets', 'code,site\nHALL,QUAY', /FAN would be at MILL, and its parent HALL at QUAY/],
    ['assets', 'code,site,parent\nFAN,QUAY,', /cannot leave MILL, where it has work/],
    ['assets', 'code,name\nCRANE,Ours', /exists already at QUAY/, { site: 'MILL' }],
    ['assets', 'code,tags\nHALL,0036000291452', /already the tag of part V-BELT/],
    [
      'assets',
      'code,name,site\nA,a,MILL\n a,b,MILL\nB,,MILL\nC,c,X',
      /3 problems:\n.*also on row 2.*\n.*name.*\n.*no site "X"/,
    ],
    [
      'assets',
      'code,title,site\nA,a,MILL\nB,b,MILL\nC,c,MILL',
      /1 problem:\nRow 2 and 2 more, column name: .*--map "Their column=name"/,
    ],
    ['sites', 'code,timeZone\nMILL,BST', /not a time zone/],
    ['sops', 'code,title,step\nX,One,a\nX,Two,b', /two titles/],
    ['parts', 'code,site\nV-BELT,QUAY', /has stock records/],
    ['stock', 'part,store,onHand\nV-BELT,SHED,1', /"SHED" is not at MILL/],
    ['jobs', 'number,asset,sop,assignees\nW,FAN,BELT,di@example.org', /not at MILL/],
    ['jobs', 'number,asset,sop,assignees\nW,FAN,BELT,cy@example.org', /not an active engineer/],
    ['jobs', 'number,sop\nWO-1,LOOK', /has its tasks already/],
    ['meters', 'code,triggerInterval\nFAN-H,0', /more than 0/],
  ] as const;
  for (const [kind, csv, message, options] of refusals) {
    await expect(office.load(kind, csv, options)).rejects.toThrow(message);
    expect(await office.dump(kind)).toBe(organisation[kind]);
  }
});

test('a count adjusts stock down to what is reserved, and an old file does not wind a meter back', async () => {
  const office = await loadedOffice();
  const ada = await office.signIn('ada@example.org');
  const { stockLevel, meter } = await ada.records();
  const { partId, storeId } = stockLevel[0];
  const partLines = [{ id: newId(), action: 'reserve', qty: '2', partId, storeId }];
  await ada.push(
    directHistory({ assetId: meter[0].assetId, partLines }),
    readMeter('1010', { meterId: meter[0].id }),
  );

  await expect(office.load('stock', 'part,store,onHand\nV-BELT,CAGE,1')).rejects.toThrow(
    /less than the 2 reserved/,
  );
  await office.load('stock', 'part,store,onHand\nV-BELT,CAGE,2');
  expect(await office.load('meters', organisation.meters)).toMatchObject({ unchanged: 1 });
  const after = await ada.records();
  expect(after.transaction.map(({ qty }) => qty).sort()).toEqual(['-3', '5']);
  expect(after.meter).toMatchObject([{ lastValue: '1010', nextTriggerAt: '1500' }]);
  expect(new Set(after.workOrder.map(({ number }) => number)).size).toBe(2);
});

test('a count that races with issues keeps stock equal to its ledger', async () => {
  const office = await loadedOffice();
  const ada = await office.signIn('ada@example.org');
  const { stockLevel, workOrder } = await ada.records();
  const { partId, storeId } = stockLevel[0];
  const issue = { parentId: workOrder[0].id, action: 'issue' as const, qty: '1', partId, storeId };
  async function issueSome() {
    for (let count = 0; count < 5; count++)
      await ada.push(change('partLine.create', { id: newId(), ...issue }));
  }
  await Promise.all([office.load('stock', 'part,store,onHand\nV-BELT,CAGE,50'), issueSome()]);
  const after = await ada.records();
  const ledger = after.transaction.reduce(
    (total, { type, qty }) => total + (type === 'issue' ? -qty : +qty),
    0,
  );
  expect(Number(after.stockLevel[0].onHand)).toBe(ledger);
});

test('a user follows a move, and deactivating them ends their sign-ins for good', async () => {
  const office = await loadedOffice();
  const ada = await office.signIn('ada@example.org');
  await office.load('users', 'email,site\nADA@example.org,QUAY');
  expect((await ada.records()).site).toMatchObject([{ code: 'QUAY' }]);
  await office.load('users', 'email,active\nada@example.org,no');
  await office.load('users', 'email,active\nada@example.org,yes');
  await expect(ada.get('/sync')).rejects.toThrow(/401/);
});

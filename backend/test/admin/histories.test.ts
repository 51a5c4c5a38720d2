import { expect, test } from 'vitest';

import { approve, directHistory } from '../../../domain/test/support/intents';
import { loadedOffice } from './office';
import { organisation } from './organisation';

const header = 'reference,asset,completedAt,description,cost\n';
const manyRows = (count, cost) =>
  header +
  Array.from(
    { length: count },
    (_, n) => `R${n},${n % 2 ? 'FAN' : 'HALL'},2024-03-01,Work ${n},${cost}`,
  ).join('\n');

async function plant() {
  const office = await loadedOffice();
  const [ada, bo] = [await office.signIn('ada@example.org'), await office.signIn('bo@example.org')];
  const ids = Object.fromEntries((await ada.records()).asset.map(({ code, id }) => [code, id]));
  return {
    office,
    listed: async (query) => (await bo.get(`/histories?${query}`)).items,
    summaryOf: async (code) => (await bo.records()).assetSummary.find(({ id }) => id === ids[code]),
    workOn: (code) => ada.get(`/assets/${ids[code]}/work`),
    async recordAndApprove() {
      const history = directHistory({ assetId: ids.FAN });
      await ada.push(history);
      await bo.push(approve(await bo.get(`/histories/${history.payload.id}`)));
    },
  };
}

test('identical rows all count, and count once however often they are imported', async () => {
  const { office, workOn } = await plant();
  const row = ',HALL,2024-01-05,Lamp changed,3\n';
  expect(await office.load('histories', header + row + row)).toMatchObject({ added: 2 });
  expect(await office.load('histories', header + row + row + row)).toMatchObject({ added: 1, unchanged: 2 });
  const { summary, timeline } = await workOn('HALL');
  expect(summary).toMatchObject({ historyCount: 3, cost: '9.00' });
  expect(timeline).toHaveLength(3);
});

test('a corrected row replaces the old one, in the figures of both assets', async () => {
  const { office, workOn, listed } = await plant();
  expect(await office.load('histories', 'reference,asset,cost,planned\nh-1,HALL,10,no')).toMatchObject({
    updated: 1,
  });
  expect(await listed('type=workOrder')).toEqual([]);
  expect(await listed('')).toMatchObject([{ cost: '-6.40' }, { cost: '10.00' }]);
  expect((await workOn('FAN')).summary).toMatchObject({
    historyCount: 1,
    cost: '-6.40',
    downtimeMinutes: 95,
  });
  expect(await workOn('HALL')).toMatchObject({
    summary: { historyCount: 1, cost: '10.00' },
    timeline: [{ reference: 'H-1', actionTaken: 'Greased' }],
  });
});

test("correcting a site's time zone moves its past work to the right days and months", async () => {
  const { office, summaryOf, recordAndApprove } = await plant();
  await office.load(
    'histories',
    'asset,completedAt,description,downtimeMinutes\nHALL,2025-02-01 02:00,Leak,30',
  );
  await recordAndApprove();
  const fan = await summaryOf('FAN');
  expect((await summaryOf('HALL')).downtimeByMonth).toEqual({ '2025-02': 30 });

  await office.load('sites', 'code,timeZone\nMILL,America/Chicago');
  const hall = await summaryOf('HALL');
  expect([hall.downtimeByMonth, hall.repairsByDay]).toEqual([{ '2025-01': 30 }, { '2025-01-31': 1 }]);
  expect(await summaryOf('FAN')).toMatchObject({
    historyCount: 3,
    importedCost: '80.00',
    downtimeMinutes: fan.downtimeMinutes,
    lastFix: fan.lastFix,
  });
});

test('an export that holds work done in the app imports back without doubling it', async () => {
  const { office, workOn, recordAndApprove } = await plant();
  await recordAndApprove();
  expect(await office.load('histories', await office.dump('histories'))).toEqual({
    added: 0,
    updated: 0,
    unchanged: 3,
  });
  expect((await workOn('FAN')).summary.historyCount).toBe(3);
});

test('one bad row among thousands stops them all', async () => {
  const { office } = await plant();
  const failure = office.load(
    'histories',
    `${manyRows(3000, 1)}\nr7,FAN,2024-03-01,Again,1\nX,PUMP,2024-03-01,Lost,1`,
  );
  await expect(failure).rejects.toThrow(
    /Row 3002, column reference: .*row 9.\nRow 3003, column asset: there is no asset/,
  );
  expect(await office.dump('histories')).toBe(organisation.histories);
});

test('approvals during an import are kept, and the import appears all at once', async () => {
  const { office, workOn, recordAndApprove } = await plant();
  let approvals = 0;
  for (const [cost, allowed] of [
    [1, ['0.00', '3000.00']],
    [2, ['3000.00', '6000.00']],
  ] as const) {
    let importing = true;
    const loading = office.load('histories', manyRows(6000, cost)).finally(() => (importing = false));
    for (; importing; approvals++) {
      await recordAndApprove();
      const { summary, timeline } = await workOn('HALL');
      expect(allowed).toContain(summary.cost);
      expect(new Set(timeline.map((entry) => entry.cost)).size).toBeLessThan(2);
    }
    await loading;
    expect((await workOn('FAN')).summary).toMatchObject({
      historyCount: 3002 + approvals,
      cost: `${3000 * cost + 80}.00`,
    });
  }
});

import assert from 'node:assert/strict';
import {
  costOf,
  type Entity,
  linesOf,
  linesParentOf,
  type MemoryRecords,
  sum,
  viewOf,
} from '@millwright/domain';
import { recordSchemas } from '@millwright/domain/schemas';
import type { Device } from './device';

const byId = (records: readonly { id: string }[]) =>
  JSON.parse(JSON.stringify(Object.fromEntries(records.map((record) => [record.id, record]))));

export function assertDeviceEqualsServer({ engine, userId }: Device, server: MemoryRecords) {
  const viewer = server.get('user', userId)!;
  for (const entity of Object.keys(recordSchemas) as Entity[]) {
    const visible = server.all(entity).flatMap((record) => viewOf(viewer, entity, record) ?? []);
    assert.deepEqual(
      byId(engine.records.all(entity)),
      byId(visible),
      `${userId}'s ${entity} differs from the server's`,
    );
  }
}

export function assertStockEqualsLedger(records: MemoryRecords) {
  for (const { partId, storeId, onHand, reserved } of records.all('stockLevel')) {
    const moves = records.list('transaction', 'parent', partId).filter((move) => move.storeId === storeId);
    const ledger = sum(moves.map(({ type, qty }) => (type === 'issue' ? `-${qty}` : qty)));
    assert(ledger.eq(onHand), `${partId}: ${onHand} on hand, but ${ledger} in the ledger`);
    assert(ledger.gte(0) && ledger.gte(reserved), `${partId}: ${onHand} on hand, with ${reserved} reserved`);
    const holds = records
      .all('partLine')
      .filter((line) => line.partId === partId && line.storeId === storeId);
    assert(sum(holds.map(({ held = '0' }) => held)).eq(reserved), `${partId}: reservations do not add up`);
  }
}

export function assertCostsEqualLines(records: MemoryRecords) {
  for (const history of records.all('workHistory')) {
    const { timeEntries, partLines } = linesOf(records, linesParentOf(history));
    assert.equal(history.cost, costOf(timeEntries, partLines).cost, 'a cost differs from its lines');
  }
  for (const { id } of records.all('asset')) {
    const approved = records.list('workHistory', 'parent', id).filter(({ status }) => status === 'approved');
    const { labourCost = '0', partsCost = '0' } = records.get('assetSummary', id) ?? {};
    assert(
      sum(approved.map(({ cost }) => cost)).eq(sum([labourCost, partsCost])),
      `${id}: total differs from its histories`,
    );
  }
}

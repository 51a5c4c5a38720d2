import {
  type Entity,
  importedHistory,
  type Instant,
  later,
  leavesDevicesAt,
  lookupKey,
  type RecordOf,
  type Write,
} from '@millwright/domain';

import { bulkInsert } from '../db/bulk';
import type { RecordRow } from '../db/tables';
import { keyOf } from '../key-of';

function naturalKeyOf({ entity, record }: Write): string | null {
  // Each site has its own copy of an SOP, under the same code.
  if (!record || entity === 'sop') return null;
  const key = entity === 'workOrder' ? record.number : 'code' in record ? record.code : undefined;
  return key === undefined ? null : keyOf(key);
}

/** An imported history is stored without the fields that it leaves blank, which would double its size. */
export function parseRecord<E extends Entity>(data: string): RecordOf<E> {
  const stored = JSON.parse(data);
  return (stored.imported ? importedHistory(stored) : stored) as RecordOf<E>;
}

export function recordRow(siteId: string, write: Write, version: number, keepUntil: Instant): RecordRow {
  const { entity, id, record } = write;
  const leavesAt = record && leavesDevicesAt(entity, record);
  return {
    site_id: siteId,
    entity,
    id,
    version,
    state: entity === 'upload' ? 'private' : record ? 'live' : 'gone',
    parent_key: (record && lookupKey('parent', entity, record)) ?? null,
    group_key: (record && lookupKey('group', entity, record)) ?? null,
    natural_key: naturalKeyOf(write),
    leaves_at: leavesAt ? later(leavesAt, keepUntil) : null,
    data: record ? JSON.stringify(record) : null,
  };
}

export const upsertRecords = bulkInsert('records', ['id', 'entity', 'site_id']);

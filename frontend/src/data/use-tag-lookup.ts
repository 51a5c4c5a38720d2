import { type MemoryRecords, type RecordOf, tagKey } from '@millwright/domain';
import { useCallback, useEffect } from 'react';
import { oncePerTable } from '../hooks/once-per-table';
import { useEngine } from './use-engine';

export const taggedEntities = ['asset', 'part', 'meter'] as const;
export type Tagged = (typeof taggedEntities)[number];

export type TagMatch = { [E in Tagged]: { entity: E; record: RecordOf<E>; value: string } }[Tagged];

const indexGapMs = 200;

const indexOf = oncePerTable((table: readonly RecordOf<Tagged>[]) => {
  const index = new Map<string, RecordOf<Tagged>>();
  for (const record of table) for (const tag of record.tagValues) index.set(tagKey(tag), record);
  return index;
});

function findByTag(records: MemoryRecords, values: readonly string[]): TagMatch | undefined {
  for (const value of values) {
    for (const entity of taggedEntities) {
      const record = indexOf(records.all(entity)).get(tagKey(value));
      if (record) return { entity, record, value } as TagMatch;
    }
  }
  return undefined;
}

/** Finds what the first known one of a scan's values belongs to. */
export function useTagLookup(): (values: readonly string[]) => TagMatch | undefined {
  const { records } = useEngine();
  return useCallback((values) => findByTag(records, values), [records]);
}

/** Indexes a large site's tags while the camera is being aimed, and not once it has read one. */
export function useEarlyTagIndex(): void {
  const { records } = useEngine();
  useEffect(() => {
    const timers = taggedEntities.map((entity, turn) =>
      setTimeout(() => indexOf(records.all(entity)), (turn + 1) * indexGapMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [records]);
}

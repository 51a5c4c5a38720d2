import type { MemoryRecords, RecordOf } from '@millwright/domain';
import { useEngine } from '@/src/data/use-engine';
import { type Tagged, taggedEntities, useEarlyTagIndex, useTagLookup } from '@/src/data/use-tag-lookup';
import type { Scan } from '@/src/features/scanner/scan';

export type Scanned = { [E in Tagged]: { entity: E; record: RecordOf<E> } }[Tagged];

function findByCode(records: MemoryRecords, values: readonly string[]): Scanned | undefined {
  const wanted = new Set(values.map((value) => value.toLowerCase()));
  for (const entity of taggedEntities) {
    const record = records.all(entity).find(({ code }) => wanted.has(code.toLowerCase()));
    if (record) return { entity, record } as Scanned;
  }
  return undefined;
}

/** What a scan names. A typed value may also be the code on a nameplate, though a tag wins over a code. */
export function useScanLookup(): (scan: Scan) => Scanned | undefined {
  const { records } = useEngine();
  const findByTag = useTagLookup();
  useEarlyTagIndex();
  return ({ values, method }) =>
    findByTag(values) ?? (method === 'typed' ? findByCode(records, values) : undefined);
}

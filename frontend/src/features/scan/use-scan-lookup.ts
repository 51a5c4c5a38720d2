import type { MemoryRecords, RecordOf } from '@millwright/domain';
import { useEngine } from '@/src/data/use-engine';
import { useEarlyTagIndex, useTagLookup } from '@/src/data/use-tag-lookup';
import type { Scan } from '@/src/features/scanner/scan';

export const scannable = ['asset', 'part', 'meter'] as const;
type Scannable = (typeof scannable)[number];

export type Scanned = { [E in Scannable]: { entity: E; record: RecordOf<E> } }[Scannable];

function findByCode(records: MemoryRecords, values: readonly string[]): Scanned | undefined {
  const wanted = new Set(values.map((value) => value.toLowerCase()));
  for (const entity of scannable) {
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

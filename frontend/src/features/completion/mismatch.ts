import { assetLabel, tagKey, type Asset, type RecordReader } from '@millwright/domain';
import type { TagMatch } from '@/src/data/use-tag-lookup';

/** What was scanned in place of the job's asset. It never holds the tag itself. */
export interface Mismatch {
  kind: 'asset' | 'parent' | 'component' | 'part' | 'meter' | 'code' | 'unknown';
  name?: string;
}

function isWithin(records: RecordReader, inner: Asset, outer: Asset): boolean {
  const seen = new Set<string>();
  for (let id = inner.parentId; id && !seen.has(id); id = records.get('asset', id)?.parentId) seen.add(id);
  return seen.has(outer.id);
}

export function mismatchOf(
  records: RecordReader,
  needed: Asset,
  values: readonly string[],
  match: TagMatch | undefined,
): Mismatch {
  if (!match)
    return { kind: values.some((value) => tagKey(value) === tagKey(needed.code)) ? 'code' : 'unknown' };
  if (match.entity === 'part') return { kind: 'part', name: match.record.name };
  if (match.entity === 'meter') return { kind: 'meter', name: `${match.record.code} ${match.record.name}` };

  const name = assetLabel(match.record);
  if (isWithin(records, needed, match.record)) return { kind: 'parent', name };
  return { kind: isWithin(records, match.record, needed) ? 'component' : 'asset', name };
}

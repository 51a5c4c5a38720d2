import type { RecordOf } from '@millwright/domain';
import { describeError } from '@/src/data/describe-problem';
import { useAssetWork } from '@/src/data/use-asset-work';
import { useRecentTimeline } from '@/src/data/use-recent-timeline';

/** Where a record sits in its asset's timeline. */
export interface Whereabouts {
  assetId: string;
  at: string;
}

const kinds = { workRequest: 'request', inspection: 'inspection' } as const;

export type PastEntity = keyof typeof kinds;

interface PastRecord<E extends PastEntity> {
  record?: RecordOf<E>;
  loading: boolean;
  error?: string;
  retry: () => void;
}

/** A request or inspection that is too old to be kept on the device. */
export function usePastRecord<E extends PastEntity>(
  entity: E,
  id: string,
  { assetId, at }: Whereabouts,
): PastRecord<E> {
  const kind = kinds[entity];
  const query = useAssetWork(assetId, { kind, from: at, to: at });
  const recent = useRecentTimeline(assetId);
  const record = [...(query.data?.pages ?? []), recent.page]
    .flatMap((page) => page?.timeline ?? [])
    .find((entry) => entry.kind === kind && entry.id === id);
  return {
    record: record as RecordOf<E> | undefined,
    loading: query.isPending,
    error: query.error ? describeError(query.error) : undefined,
    retry: () => void query.refetch(),
  };
}

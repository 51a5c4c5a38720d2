import { type AssetFigures, figuresOf } from '@millwright/domain';
import { useMemo } from 'react';
import { useMe } from '@/src/data/use-me';
import { useSelect } from '@/src/data/use-records';
import { useNow } from '@/src/hooks/use-now';

export function useFigures(assetIds: readonly string[]): AssetFigures {
  const { timeZone } = useMe().site;
  const now = useNow();
  const summaries = useSelect((records) => assetIds.map((id) => records.get('assetSummary', id)), [assetIds]);
  const histories = useSelect(
    (records) => assetIds.flatMap((id) => records.list('workHistory', 'parent', id)),
    [assetIds],
  );
  return useMemo(() => figuresOf(summaries, histories, now, timeZone), [summaries, histories, now, timeZone]);
}

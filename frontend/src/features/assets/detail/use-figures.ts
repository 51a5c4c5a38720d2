import { type AssetFigures, figuresOf, toInstant } from '@millwright/domain';
import { useMemo, useState } from 'react';
import { useMe } from '@/src/data/use-me';
import { useSelect } from '@/src/data/use-records';

export function useFigures(assetIds: readonly string[]): AssetFigures {
  const { timeZone } = useMe().site;
  const [openedAt] = useState(() => toInstant(Date.now()));
  const summaries = useSelect((records) => assetIds.map((id) => records.get('assetSummary', id)), [assetIds]);
  const histories = useSelect(
    (records) => assetIds.flatMap((id) => records.list('workHistory', 'parent', id)),
    [assetIds],
  );
  return useMemo(
    () => figuresOf(summaries, histories, openedAt, timeZone),
    [summaries, histories, openedAt, timeZone],
  );
}

import { type Decimal, sum, toMoney } from '@millwright/domain';
import { useMemo } from 'react';
import { useSelect } from '@/src/data/use-records';

/** The approved cost of everything below an asset, which leads `familyIds`. */
export function useComponentsCost(familyIds: readonly string[]): Decimal {
  const summaries = useSelect(
    (records) => familyIds.slice(1).flatMap((id) => records.get('assetSummary', id) ?? []),
    [familyIds],
  );
  return useMemo(
    () =>
      toMoney(
        sum(summaries.flatMap((summary) => [summary.labourCost, summary.partsCost, summary.importedCost])),
      ),
    [summaries],
  );
}

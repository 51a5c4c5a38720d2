import { availableOf, isPositive, type Part, stockLevelId } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactCard } from '@/src/components/fact-card';
import { useFormat } from '@/src/data/use-format';
import { useRecord } from '@/src/data/use-records';

/** What one store holds of a part. */
export function StockFacts({ part, storeId }: { part: Part; storeId: string }): ReactElement {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const level = useRecord('stockLevel', stockLevelId(part.id, storeId));
  const available = availableOf(level);
  return (
    <FactCard
      facts={[
        { label: t('onHand'), value: format.quantity(level?.onHand ?? '0', part.uom) },
        { label: t('reserved'), value: format.quantity(level?.reserved ?? '0', part.uom) },
        {
          label: t('available'),
          value: format.quantity(available, part.uom),
          tone: isPositive(available) ? 'green' : 'amber',
        },
      ]}
    />
  );
}

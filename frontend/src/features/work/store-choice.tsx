import { availableOf, type StockLevel } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/src/components/chip-group';
import { useFormat } from '@/src/data/use-format';
import { useAll } from '@/src/data/use-records';

interface StoreChoiceProps {
  levels: readonly StockLevel[];
  value: string | undefined;
  onChange: (storeId: string) => void;
  error?: string;
}

export function StoreChoice({ levels, ...choice }: StoreChoiceProps): ReactElement {
  const { t } = useTranslation('work');
  const format = useFormat();
  const stores = useAll('store');
  const options = stores.flatMap(({ id, name }) => {
    const level = levels.find(({ storeId }) => storeId === id);
    if (!level) return [];
    const available = format.quantity(availableOf(level));
    return { value: id, label: t('parts.storeOption', { store: name, available }) };
  });
  return <ChipGroup showLabel label={t('parts.store')} options={options} {...choice} />;
}

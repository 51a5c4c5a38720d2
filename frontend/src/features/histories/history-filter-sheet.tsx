import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ChipGroup } from '@/src/components/chip-group';
import { Sheet } from '@/src/components/sheet';
import { useMe } from '@/src/data/use-me';
import { DateTimeInput } from '@/src/device/date-time-input';
import { AssetField } from '@/src/features/assets/asset-field';
import { anyAsset } from '@/src/features/assets/asset-picker';
import { EngineerField } from './engineer-field';
import type { HistoryFilter } from './merge-histories';

export interface FilterProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

const statuses = ['pending_approval', 'approved', 'rejected'] as const;
const types = ['workOrder', 'direct'] as const;

export function HistoryFilterSheet({
  filter,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['histories', 'common']);
  const { timeZone } = useMe().site;
  const set = (part: HistoryFilter): void => onChange({ ...filter, ...part });
  const all = { value: undefined, label: t('common:all') };
  const { from, to } = filter;
  const date = { mode: 'date', clearable: true, timeZone } as const;
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('filter.title')}
      footer={<Button label={t('filter.show')} onPress={onClose} />}
    >
      <AssetField
        value={filter.assetId}
        accepts={anyAsset}
        onChange={(assetId) => set({ assetId })}
        onClear={() => set({ assetId: undefined })}
      />
      <EngineerField value={filter.engineerId} onChange={(engineerId) => set({ engineerId })} />
      <DateTimeInput {...date} label={t('filter.from')} value={from} onChange={(day) => set({ from: day })} />
      <DateTimeInput
        {...date}
        label={t('filter.to')}
        value={to}
        onChange={(day) => set({ to: day })}
        error={from && to && to < from ? t('filter.backwards') : undefined}
      />
      <ChipGroup<HistoryFilter['status']>
        showLabel
        label={t('filter.status')}
        options={[all, ...statuses.map((value) => ({ value, label: t(`status.${value}`) }))]}
        value={filter.status}
        onChange={(status) => set({ status })}
      />
      <ChipGroup<HistoryFilter['type']>
        showLabel
        label={t('filter.type')}
        options={[all, ...types.map((value) => ({ value, label: t(`kind.${value}`) }))]}
        value={filter.type}
        onChange={(type) => set({ type })}
      />
      <Button variant="text" label={t('filter.clear')} onPress={() => onChange({})} />
    </Sheet>
  );
}

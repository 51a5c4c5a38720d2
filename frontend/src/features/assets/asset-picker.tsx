import type { Asset } from '@millwright/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { PickerSheet } from '@/src/components/picker-sheet';
import { useAll } from '@/src/data/use-records';
import { assetSearchText, describeAsset, inCodeOrder } from './asset-listing';
import { AssetScanner, type AssetChoice } from './asset-scanner';

export const anyAsset = (): boolean => true;

export const inService = ({ status }: Asset): boolean => status !== 'retired';

interface AssetPickerProps extends Omit<AssetChoice, 'accepts'> {
  open: boolean;
  selectedId?: string;
  accepts?: AssetChoice['accepts'];
}

export function AssetPicker({ open, ...choice }: AssetPickerProps): ReactElement | null {
  return open ? <OpenPicker {...choice} /> : null;
}

function OpenPicker({
  onClose,
  onPick,
  selectedId,
  accepts = inService,
}: Omit<AssetPickerProps, 'open'>): ReactElement {
  const { t } = useTranslation('assets');
  const all = useAll('asset');
  const assets = useMemo(() => inCodeOrder(all).filter(accepts), [all, accepts]);
  const [scanning, setScanning] = useState(false);

  if (scanning) return <AssetScanner {...{ onClose, onPick, accepts }} />;
  return (
    <PickerSheet
      open
      onClose={onClose}
      title={t('picker.title')}
      items={assets}
      keyOf={({ id }) => id}
      describe={describeAsset}
      searchText={assetSearchText}
      selectedKey={selectedId}
      placeholder={t('search')}
      empty={t('picker.empty')}
      searchAction={
        <IconButton
          plain
          icon="scan"
          tone="green"
          label={t('picker.scan')}
          onPress={() => setScanning(true)}
        />
      }
      onPick={(asset) => {
        onPick(asset);
        onClose();
      }}
    />
  );
}

import { type Asset, assetLabel } from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { SelectField } from '@/src/components/select-field';
import { useRecord } from '@/src/data/use-records';
import { AssetPicker, inService } from './asset-picker';
import { AssetScanner } from './asset-scanner';

interface AssetFieldProps {
  value: string | undefined;
  onChange: (assetId: string) => void;
  onClear?: () => void;
  accepts?: (asset: Asset) => boolean;
  error?: string;
}

export function AssetField({
  value,
  onChange,
  onClear,
  accepts = inService,
  error,
}: AssetFieldProps): ReactElement {
  const { t } = useTranslation('assets');
  const asset = useRecord('asset', value || undefined);
  const [sheet, setSheet] = useState<'search' | 'scan'>();
  const choice = { accepts, onPick: ({ id }: Asset) => onChange(id), onClose: () => setSheet(undefined) };

  return (
    <>
      <SelectField
        label={t('asset')}
        value={asset && assetLabel(asset)}
        placeholder={t('picker.placeholder')}
        hint={asset?.location}
        error={error}
        onPress={() => setSheet('search')}
        trailing={
          asset && onClear ? (
            <IconButton plain icon="close-circle" label={t('picker.clear')} onPress={onClear} />
          ) : (
            <IconButton
              plain
              icon="scan"
              tone="green"
              label={t('picker.scan')}
              onPress={() => setSheet('scan')}
            />
          )
        }
      />
      <AssetPicker open={sheet === 'search'} selectedId={value} {...choice} />
      {sheet === 'scan' && <AssetScanner {...choice} />}
    </>
  );
}

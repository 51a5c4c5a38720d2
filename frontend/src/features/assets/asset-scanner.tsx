import { type Asset, assetLabel } from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import { useEngine } from '@/src/data/use-engine';
import { useScanLookup } from '@/src/features/scan/use-scan-lookup';
import type { Scan, Verdict } from '@/src/features/scanner/scan';
import { ScannerSheet } from '@/src/features/scanner/scanner-sheet';

export interface AssetChoice {
  onPick: (asset: Asset) => void;
  onClose: () => void;
  accepts: (asset: Asset) => boolean;
}

/** Picks an asset by one of its tags, or by the tag of a meter on it. */
export function AssetScanner({ onPick, onClose, accepts }: AssetChoice): ReactElement {
  const { t } = useTranslation('assets');
  const { records } = useEngine();
  const lookUp = useScanLookup();
  const [problem, setProblem] = useState<string>();

  function refuse(words: string): Verdict {
    setProblem(words);
    return 'wrong';
  }

  function judge(scan: Scan): Verdict {
    const found = lookUp(scan);
    if (found?.entity === 'part') return refuse(t('picker.notAnAsset'));
    const asset = found?.entity === 'meter' ? records.get('asset', found.record.assetId) : found?.record;
    if (!asset) return refuse(t('scan.unknown'));
    if (!accepts(asset)) {
      const reason = asset.status === 'retired' ? 'picker.retired' : 'picker.unsuitable';
      return refuse(t(reason, { asset: assetLabel(asset) }));
    }
    onPick(asset);
    return 'right';
  }

  return (
    <ScannerSheet
      visible
      title={t('picker.scan')}
      onClose={onClose}
      onScan={judge}
      message={problem ? <Notice tone="error" message={problem} /> : null}
    />
  );
}

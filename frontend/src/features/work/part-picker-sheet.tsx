import { type Part, type RecordReader, totalAvailable } from '@millwright/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { Notice } from '@/src/components/notice';
import { PickerSheet } from '@/src/components/picker-sheet';
import { useEngine } from '@/src/data/use-engine';
import { useEngineState } from '@/src/data/use-engine-state';
import { useFormat } from '@/src/data/use-format';
import { useAll, useReady } from '@/src/data/use-records';
import { useTagLookup } from '@/src/data/use-tag-lookup';
import { inNameOrder } from '@/src/features/assets/asset-listing';
import type { Scan, Verdict } from '@/src/features/scanner/scan';
import { ScannerSheet } from '@/src/features/scanner/scanner-sheet';

interface PartPickerSheetProps {
  open: boolean;
  onClose: () => void;
  onPick: (part: Part) => void;
  footer?: ReactNode;
  /** Shows stock as an unsaved draft would leave it. */
  view?: (records: RecordReader) => RecordReader;
}

const idOf = (part: Part): string => part.id;
const wordsOf = (part: Part): string => `${part.name} ${part.code}`;

export function PartPickerSheet(props: PartPickerSheetProps): ReactElement | null {
  return props.open ? <OpenPicker {...props} /> : null;
}

function OpenPicker({ onClose, onPick, footer, view }: PartPickerSheetProps): ReactElement {
  const { t } = useTranslation(['work', 'common']);
  const format = useFormat();
  const { records } = useEngine();
  const lookUp = useTagLookup();
  const parts = inNameOrder(useAll('part'));
  const ready = useReady('part', 'stockLevel');
  // Rows read their stock as they are drawn, and this redraws them when a record changes.
  useEngineState(({ revision }) => revision);
  const [scanning, setScanning] = useState(false);
  const [miss, setMiss] = useState<'notAPart' | 'unknownTag'>();

  function judge({ values }: Scan): Verdict {
    const match = lookUp(values);
    if (match?.entity !== 'part') {
      setMiss(match ? 'notAPart' : 'unknownTag');
      return 'wrong';
    }
    onPick(match.record);
    return 'right';
  }

  function scan(): void {
    setMiss(undefined);
    setScanning(true);
  }

  return (
    <PickerSheet
      open
      onClose={onClose}
      title={t('parts.pick')}
      footer={footer}
      items={parts}
      keyOf={idOf}
      searchText={wordsOf}
      describe={({ id, name, code, unitCost, uom }) => ({
        title: name,
        subtitle: t('parts.each', { code, price: format.money(unitCost), uom }),
        figure: format.quantity(
          totalAvailable((view?.(records) ?? records).list('stockLevel', 'parent', id)),
        ),
        figureCaption: t('parts.availableCaption'),
      })}
      onPick={onPick}
      placeholder={t('parts.search')}
      empty={ready ? t('parts.noParts') : t('common:loading')}
      searchAction={<IconButton plain tone="green" icon="scan" label={t('parts.scan')} onPress={scan} />}
      header={
        <ScannerSheet
          visible={scanning}
          title={t('parts.scan')}
          onClose={() => setScanning(false)}
          onScan={judge}
          message={miss && <Notice tone="error" title={t(`parts.${miss}`)} />}
        />
      }
    />
  );
}

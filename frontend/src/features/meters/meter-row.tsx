import { assetLabel, isPositive, type Meter, usageLeft } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/src/components/row';
import { useFormat } from '@/src/data/use-format';
import { useRecord } from '@/src/data/use-records';
import { hasBeenRead } from './has-been-read';

export function MeterRow({ meter, withAsset }: { meter: Meter; withAsset?: boolean }): ReactElement {
  const { t } = useTranslation('meters');
  const format = useFormat();
  const asset = useRecord('asset', withAsset ? meter.assetId : undefined);
  const read = hasBeenRead(meter);
  const left = usageLeft(meter);
  const service =
    left && (isPositive(left) ? t('left', { left: format.quantity(left, meter.unit) }) : t('due'));
  return (
    <Row
      icon="speedometer"
      tone="blue"
      title={meter.name}
      subtitle={[asset && assetLabel(asset), read ? service : t('noReadings')].filter(Boolean).join('\n')}
      figure={read ? format.quantity(meter.lastValue, meter.unit) : undefined}
      figureCaption={meter.lastAt && format.day(meter.lastAt)}
      onPress={() => router.push(`/meter/${meter.id}`)}
    />
  );
}

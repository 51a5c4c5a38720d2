import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/src/components/section';
import { useList } from '@/src/data/use-records';
import { MeterRow } from '@/src/features/meters/meter-row';
import { inCodeOrder } from '../asset-listing';

export function AssetMeters({ assetId }: { assetId: string }): ReactElement | null {
  const { t } = useTranslation('assets');
  const meters = useList('meter', 'parent', assetId);
  if (meters.length === 0) return null;
  return (
    <Section title={t('meters')}>
      {inCodeOrder(meters).map((meter) => (
        <MeterRow key={meter.id} meter={meter} />
      ))}
    </Section>
  );
}

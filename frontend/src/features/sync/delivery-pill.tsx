import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/src/components/status-pill';
import { useDelivery } from '@/src/data/use-delivery';
import type { Delivery } from '@/src/sync/pending-change';
import type { Tone } from '@/src/theme/tokens';

export const deliveryTones: Record<Delivery, Tone> = { unsent: 'blue', held: 'amber', refused: 'red' };

export function DeliveryPill({ recordId }: { recordId: string | undefined }): ReactElement | null {
  const { t } = useTranslation('sync');
  const delivery = useDelivery(recordId);
  return delivery ? <StatusPill label={t(`delivery.${delivery}`)} tone={deliveryTones[delivery]} /> : null;
}

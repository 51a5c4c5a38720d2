import type { WorkHistory } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/src/components/box';
import { TimelineRow } from '@/src/components/timeline-row';
import type { useDelivery } from '@/src/data/use-delivery';
import { useFormat } from '@/src/data/use-format';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { useAnnouncement } from '@/src/hooks/use-announcement';

const journeyLooks = {
  received: { icon: 'cloud-done', tone: 'green' },
  sending: { icon: 'cloud-upload', tone: 'blue' },
  waiting: { icon: 'cloud-offline', tone: 'amber' },
  stuck: { icon: 'close', tone: 'red' },
} as const;

interface DeliveryStepsProps {
  delivery: ReturnType<typeof useDelivery>;
  history?: WorkHistory;
}

/** How far a signed job has got: the device, the server, the supervisor. */
export function DeliverySteps({ delivery, history }: DeliveryStepsProps): ReactElement {
  const { t } = useTranslation('completion');
  const { fullName } = useFormat();
  const { online } = useSyncStatus();
  const unsent = online ? 'sending' : 'waiting';
  const journey = delivery === 'unsent' ? unsent : delivery ? 'stuck' : 'received';
  const approver = history?.approvedBy;
  useAnnouncement(t('done.saved'));
  useAnnouncement(t(`done.${journey}`));
  return (
    <Box role="status" aria-live="polite" testID="delivery-steps">
      <TimelineRow first icon="phone-portrait" title={t('done.saved')} subtitle={t('done.savedHint')} />
      <TimelineRow
        {...journeyLooks[journey]}
        title={t(`done.${journey}`)}
        subtitle={t(`done.${journey}Hint`)}
      />
      {approver ? (
        <TimelineRow last icon="checkmark-done" title={t('done.approved', { name: fullName(approver) })} />
      ) : (
        <TimelineRow
          last
          icon="hourglass"
          tone={delivery ? 'neutral' : 'amber'}
          title={t(delivery ? 'done.approval' : 'done.toApprove')}
          subtitle={t('done.toApproveHint')}
        />
      )}
    </Box>
  );
}

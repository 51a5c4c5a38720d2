import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import { useDelivery } from '@/src/data/use-delivery';
import { useRecord } from '@/src/data/use-records';
import { AttentionNotice } from '@/src/features/sync/attention-notice';

/** The device only expects a job. It is called raised once the server has numbered it. */
export function ReadingOutcome({ readingId }: { readingId: string }): ReactElement {
  const { t } = useTranslation('meters');
  const delivery = useDelivery(readingId);
  const jobId = useRecord('meterReading', readingId)?.workOrderId;
  const number = useRecord('workOrder', jobId)?.number;
  if (delivery && delivery !== 'unsent') return <AttentionNotice recordId={readingId} />;

  function outcome(): string {
    if (number) return t('saved.jobRaised', { number });
    if (jobId) return t('saved.jobExpected');
    return t(delivery ? 'saved.unsent' : 'saved.noJob');
  }
  return <Notice tone={delivery ? 'info' : 'success'} title={t('saved.title')} message={outcome()} />;
}

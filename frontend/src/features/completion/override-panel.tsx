import { can, isOutstanding, limits, type WorkOrder } from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import { useDelivery } from '@/src/data/use-delivery';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useSubmit } from '@/src/data/use-submit';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { ReasonSheet } from '@/src/features/histories/reason-sheet';

type Override = NonNullable<WorkOrder['override']>;
type Decision = 'granted' | 'declined';

/** Where a request to complete without a scan stands. A supervisor answers it here. */
export function OverridePanel({ job }: { job: WorkOrder }): ReactElement | null {
  const { t } = useTranslation('completion');
  const { personName } = useFormat();
  const { user } = useMe();
  const { override } = job;
  const supervises = can(user.role, 'supervise');
  // Once a colleague has completed the job, it concerns only the one who asked and those who answer.
  if (!override || !(isOutstanding(job) || supervises || override.requestedBy === user.id)) return null;

  if (override.status === 'requested') {
    const Request = supervises ? RequestToDecide : RequestWaiting;
    return <Request jobId={job.id} override={override} />;
  }
  return (
    <Notice
      tone={override.status === 'granted' ? 'success' : 'error'}
      icon="key"
      title={t(`override.${override.status}`, { name: personName(override.decidedBy?.userId) })}
      message={override.reason}
    />
  );
}

interface RequestProps {
  jobId: string;
  override: Override;
}

function RequestWaiting({ jobId }: RequestProps): ReactElement {
  const { t } = useTranslation('completion');
  const { online } = useSyncStatus();
  const stuck = useDelivery(jobId) === 'unsent' && !online;
  return (
    <Notice
      tone={stuck ? 'warning' : 'info'}
      icon="hourglass"
      title={t('override.waiting')}
      message={t(stuck ? 'override.waitingOffline' : 'override.waitingHint')}
    />
  );
}

function RequestToDecide({ jobId, override }: RequestProps): ReactElement {
  const { t } = useTranslation('completion');
  const { fullName } = useFormat();
  const { submit, error, clearError } = useSubmit();
  const [decision, setDecision] = useState<Decision>();
  const { requestedBy = '', requestReason } = override;
  return (
    <>
      <Notice
        tone="warning"
        icon="key"
        title={t('override.asked', { name: fullName(requestedBy) })}
        message={requestReason}
        actions={[
          { label: t('override.decide.declined.open'), onPress: () => setDecision('declined') },
          { label: t('override.decide.granted.open'), onPress: () => setDecision('granted') },
        ]}
      />
      {decision && (
        <ReasonSheet
          signed
          danger={decision === 'declined'}
          title={t(`override.decide.${decision}.title`)}
          hint={t(`override.decide.${decision}.hint`)}
          action={t(`override.decide.${decision}.sign`)}
          suggestions={decision === 'granted' && requestReason ? [requestReason] : []}
          draftKey={`override-${decision}:${jobId}`}
          maxLength={limits.shortText}
          error={error}
          onSubmit={(reason, signature) =>
            submit({
              entity: 'override',
              op: 'update',
              payload: { workOrderId: jobId, status: decision, reason, signature },
            })
          }
          onClose={() => {
            clearError();
            setDecision(undefined);
          }}
        />
      )}
    </>
  );
}

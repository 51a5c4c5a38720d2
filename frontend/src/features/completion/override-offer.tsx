import { can, limits, takesSignatures, type WorkOrder } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { useMe } from '@/src/data/use-me';
import { useSubmit } from '@/src/data/use-submit';
import { ReasonSheet } from '@/src/features/histories/reason-sheet';

interface OverrideOfferProps {
  job: WorkOrder;
  open: boolean;
  onOpenChange: (open: boolean) => void;
  onOverride: (reason: string) => void;
}

/** The way past a tag that cannot be read: a supervisor gives a reason, and an engineer asks one. */
export function OverrideOffer({ job, open, onOpenChange, onOverride }: OverrideOfferProps): ReactElement {
  const { t } = useTranslation('completion');
  const supervises = can(useMe().user.role, 'supervise');
  const { submit, error } = useSubmit();
  const way = supervises ? 'own' : 'ask';
  const offered = supervises || job.override?.status !== 'requested';

  if (!supervises && !takesSignatures(job)) {
    return (
      <Notice
        tone="info"
        title={t(job.status === 'approved' ? 'review.approved' : 'review.cancelled')}
        message={t('override.closed')}
        actions={[{ label: t('done.openJob'), onPress: () => router.dismissTo(`/job/${job.id}`) }]}
      />
    );
  }

  const take = (reason: string): boolean | Promise<boolean> => {
    if (!supervises)
      return submit({ entity: 'override', op: 'create', payload: { workOrderId: job.id, reason } });
    onOverride(reason);
    return true;
  };

  return (
    <>
      {offered && (
        <Button variant="text" label={t(`override.${way}.open`)} onPress={() => onOpenChange(true)} />
      )}
      {open && (
        <ReasonSheet
          title={t(`override.${way}.title`)}
          hint={t(`override.${way}.hint`)}
          action={t(`override.${way}.action`)}
          suggestions={Object.values(t('override.reasons', { returnObjects: true }))}
          draftKey={`override-reason:${job.id}`}
          maxLength={limits.shortText}
          error={error}
          onSubmit={take}
          onClose={() => onOpenChange(false)}
        />
      )}
    </>
  );
}

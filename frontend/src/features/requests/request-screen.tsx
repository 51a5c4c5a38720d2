import { assetLabel, can, type WorkRequest } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactCard } from '@/src/components/fact-card';
import { HeroCard } from '@/src/components/hero-card';
import { Row } from '@/src/components/row';
import { Screen } from '@/src/components/screen';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { useDelivery } from '@/src/data/use-delivery';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useRecord } from '@/src/data/use-records';
import { RecordLoader, type RecordLink } from '@/src/features/assets/timeline/record-loader';
import { AttachmentList } from '@/src/features/attachments/attachment-list';
import { priorityLabel } from '@/src/features/forms/priority-choice';
import { JobRow } from '@/src/features/jobs/job-row';
import { RequestDecision } from '@/src/features/planning/request-decision';
import { AttentionNotice } from '@/src/features/sync/attention-notice';
import { requestPill, standingOf } from './request-look';

export function RequestScreen(link: RecordLink): ReactElement {
  const { t } = useTranslation('requests');
  return (
    <RecordLoader entity="workRequest" title={t('title')} {...link}>
      {(request) => <RequestRecord request={request} />}
    </RecordLoader>
  );
}

function RequestRecord({ request }: { request: WorkRequest }): ReactElement {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const { user } = useMe();
  const asset = useRecord('asset', request.assetId);
  const job = useRecord('workOrder', request.workOrderId);
  const inspection = useRecord('inspection', request.inspectionId);
  const unsent = useDelivery(request.id) === 'unsent';
  const { decidedBy, declineReason, photoKeys } = request;
  const standing = standingOf(request);

  return (
    <Screen title={t('title')} subtitle={asset?.location}>
      <AttentionNotice recordId={request.id} />
      <HeroCard
        title={request.description}
        pill={requestPill(request)}
        aside={priorityLabel(request.priority)}
        subtitle={asset && assetLabel(asset)}
        link={{ label: t('record.viewAsset'), onPress: () => router.push(`/asset/${request.assetId}`) }}
      >
        <Text role="status">{t(`outcome.${unsent && standing === 'submitted' ? 'unsent' : standing}`)}</Text>
      </HeroCard>
      <FactCard
        facts={[
          declineReason && { label: t('record.reason'), value: declineReason, tone: 'red' },
          { label: t('record.requestedBy'), value: format.fullName(request.createdBy) },
          { label: t('record.requestedAt'), value: format.dateTime(request.createdAt) },
          decidedBy && { label: t('record.decidedBy'), value: format.fullName(decidedBy.userId) },
        ]}
      />
      {photoKeys.length > 0 && (
        <Section title={t('form.photos')} aside={photoKeys.length}>
          <AttachmentList files={photoKeys.map((storageKey) => ({ storageKey }))} />
        </Section>
      )}
      {inspection && (
        <Row
          icon="clipboard"
          tone="red"
          title={t('record.inspection')}
          subtitle={inspection.title}
          onPress={() => router.push(`/inspection/${inspection.id}`)}
        />
      )}
      {request.status === 'submitted' && can(user.role, 'supervise') && (
        <RequestDecision key={request.id} request={request} />
      )}
      {job && (
        <Section title={t('record.job')}>
          <JobRow job={job} onPress={() => router.push(`/job/${job.id}`)} />
        </Section>
      )}
    </Screen>
  );
}

import { assetLabel, type Inspection, limits } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/card';
import { FactCard } from '@/src/components/fact-card';
import { HeroCard } from '@/src/components/hero-card';
import { Notice } from '@/src/components/notice';
import { Row } from '@/src/components/row';
import { Screen } from '@/src/components/screen';
import { Section } from '@/src/components/section';
import { useFormat } from '@/src/data/use-format';
import { useList, useRecord } from '@/src/data/use-records';
import { RecordLoader, type RecordLink } from '@/src/features/assets/timeline/record-loader';
import { RequestRow } from '@/src/features/requests/request-row';
import { AttentionNotice } from '@/src/features/sync/attention-notice';
import { DeliveryPill } from '@/src/features/sync/delivery-pill';
import { failedChecks } from './failed-checks';

export function InspectionScreen(link: RecordLink): ReactElement {
  const { t } = useTranslation('inspections');
  return (
    <RecordLoader entity="inspection" title={t('title')} {...link}>
      {(inspection) => <InspectionRecord inspection={inspection} />}
    </RecordLoader>
  );
}

function InspectionRecord({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation('inspections');
  const format = useFormat();
  const { id, assetId, title, answers } = inspection;
  const asset = useRecord('asset', assetId);
  const requests = useList('workRequest', 'parent', assetId).filter(
    ({ inspectionId }) => inspectionId === id,
  );
  const failures = answers.filter(({ result }) => result === 'fail').length;

  function raiseRequest(): void {
    const description = t('record.description', { title, checks: failedChecks(answers) }).slice(
      0,
      limits.longText,
    );
    router.push({ pathname: '/request/new', params: { assetId, description, inspectionId: id } });
  }

  return (
    <Screen title={t('title')} subtitle={asset?.location}>
      <AttentionNotice recordId={id} />
      <HeroCard
        title={title}
        pill={
          failures > 0
            ? { label: t('record.failed'), tone: 'red' }
            : { label: t('record.passed'), tone: 'green' }
        }
        aside={<DeliveryPill recordId={id} />}
        subtitle={asset && assetLabel(asset)}
        link={{ label: t('record.viewAsset'), onPress: () => router.push(`/asset/${assetId}`) }}
      />
      {failures > 0 && requests.length === 0 && asset?.status !== 'retired' && (
        <Notice
          tone="warning"
          title={t('record.failures', { count: failures })}
          message={t('record.offer')}
          actions={[{ label: t('record.raise'), onPress: raiseRequest }]}
        />
      )}
      <Section title={t('record.checks')}>
        <Card flush>
          {answers.map(({ stepIndex, text, result, note }) => (
            <Row
              key={stepIndex}
              bare
              icon={result === 'pass' ? 'checkmark' : 'close'}
              tone={result === 'pass' ? 'green' : 'red'}
              title={text}
              subtitle={note}
              figure={t(`result.${result}`)}
            />
          ))}
        </Card>
      </Section>
      {requests.length > 0 && (
        <Section title={t('record.request')}>
          {requests.map((request) => (
            <RequestRow key={request.id} request={request} assetId={assetId} />
          ))}
        </Section>
      )}
      <FactCard
        facts={[
          { label: t('record.by'), value: format.fullName(inspection.createdBy) },
          { label: t('record.at'), value: format.dateTime(inspection.at) },
        ]}
      />
    </Screen>
  );
}

import type { WorkOrder } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/card';
import { FactCard } from '@/src/components/fact-card';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/data/use-format';
import { useRecord } from '@/src/data/use-records';
import { AttachmentList } from '@/src/features/attachments/attachment-list';
import { priorityLabel } from '@/src/features/forms/priority-choice';

export function OriginalRequest({ job }: { job: WorkOrder }): ReactElement | null {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const request = useRecord('workRequest', job.requestId);
  if (!request) return null;
  return (
    <Section title={t('request.title')}>
      <Card>
        <Text>{request.description}</Text>
        <Text variant="caption">
          {t('request.by', {
            name: format.personName(request.createdBy),
            when: format.dateTime(request.createdAt),
          })}
        </Text>
        <AttachmentList files={request.photoKeys.map((storageKey) => ({ storageKey }))} />
      </Card>
    </Section>
  );
}

export function JobDetails({ job, hasWarnings }: { job: WorkOrder; hasWarnings: boolean }): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const sop = useRecord('sop', job.sopId);
  const names = (ids: readonly string[] = []): string => ids.map((id) => format.fullName(id)).join(', ');
  const readBy = hasWarnings && names(job.acknowledgedBy);
  return (
    <Section title={t('details.title')}>
      <FactCard
        facts={[
          sop && { label: t('details.sop'), value: `${sop.code} · ${sop.title}` },
          { label: t('details.priority'), value: priorityLabel(job.priority) },
          { label: t('details.due'), value: format.dateTime(job.dueAt) },
          { label: t('details.raised'), value: format.dateTime(job.createdAt) },
          { label: t('details.origin'), value: t(`details.origins.${job.origin}`) },
          { label: t('details.crew'), value: names(job.assigneeIds) || t('unassigned') },
          readBy && { label: t('details.acknowledged'), value: readBy },
        ]}
      />
    </Section>
  );
}

import { assetLabel, isReturned, type WorkOrder } from '@millwright/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/src/components/dotted';
import { Row } from '@/src/components/row';
import { useFormat } from '@/src/data/use-format';
import { useList, useRecord } from '@/src/data/use-records';
import { dueWords } from './due-words';
import { jobIcon, jobNumber, jobPill } from './job-look';

interface JobRowProps {
  job: WorkOrder;
  onPress: (job: WorkOrder) => void;
  selected?: boolean;
  /** In place of the job's number and asset. */
  subtitle?: string;
}

export const JobRow = memo(function JobRow({ job, onPress, selected, subtitle }: JobRowProps): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const asset = useRecord('asset', job.assetId);
  const tasks = useList('task', 'parent', job.id);
  const pill = jobPill(job);
  const due = dueWords(job, format.due(job.dueAt));
  const done = tasks.filter((task) => task.done).length;
  return (
    <Row
      icon={jobIcon(job)}
      tone={pill.tone}
      title={job.description}
      subtitle={subtitle ?? dotted([jobNumber(job), asset && assetLabel(asset)])}
      pill={pill}
      note={isReturned(job) ? `${due.words} · ${job.rejectReason}` : due.words}
      noteTone={due.tone}
      figure={t('priority', { priority: job.priority })}
      figureCaption={tasks.length > 0 ? t('taskCount', { done, total: tasks.length }) : t('noTasks')}
      selected={selected}
      onPress={() => onPress(job)}
    />
  );
});

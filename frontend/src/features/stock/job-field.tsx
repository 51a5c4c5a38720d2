import { assetLabel, byUrgency, isOutstanding, type WorkOrder } from '@millwright/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { PickerSheet } from '@/src/components/picker-sheet';
import { SelectField } from '@/src/components/select-field';
import { useEngine } from '@/src/data/use-engine';
import { useAll, useRecord } from '@/src/data/use-records';
import { jobNumber } from '@/src/features/jobs/job-look';
import { useNow } from '@/src/hooks/use-now';

interface JobFieldProps {
  /** Empty for no job. */
  value: string;
  onChange: (jobId: string) => void;
  hint?: string;
}

const jobLabel = (job: WorkOrder): string => `${jobNumber(job)} · ${job.description}`;

export function JobField({ value, onChange, hint }: JobFieldProps): ReactElement {
  const { t } = useTranslation('stock');
  const { records } = useEngine();
  const now = useNow();
  const all = useAll('workOrder');
  const jobs = useMemo(() => all.filter(isOutstanding).sort(byUrgency(now)), [all, now]);
  const chosen = useRecord('workOrder', value);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SelectField
        label={t('form.job')}
        value={chosen ? jobLabel(chosen) : value && t('form.jobGone')}
        placeholder={t('form.noJob')}
        hint={hint}
        onPress={() => setPicking(true)}
        trailing={
          value ? (
            <IconButton plain icon="close" label={t('form.clearJob')} onPress={() => onChange('')} />
          ) : undefined
        }
      />
      <PickerSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t('form.pickJob')}
        placeholder={t('form.searchJobs')}
        empty={t('form.noJobs')}
        items={jobs}
        keyOf={({ id }) => id}
        selectedKey={value}
        searchText={jobLabel}
        describe={(job) => {
          const asset = records.get('asset', job.assetId);
          return { title: jobLabel(job), subtitle: asset && assetLabel(asset) };
        }}
        onPick={({ id }) => {
          onChange(id);
          setPicking(false);
        }}
      />
    </>
  );
}

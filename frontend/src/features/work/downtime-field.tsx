import { elapsedMinutes, fairStart, limits, minutesOf, toInstant } from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/src/components/chip-group';
import { TextField } from '@/src/components/text-field';
import { useFormat } from '@/src/data/use-format';
import { useWorkSelect, useRecordedWork, type WorkEditor } from './work-editor';

interface DowntimeFieldProps {
  workId: string;
  /** For work that is not on record yet. */
  editor?: WorkEditor;
  /** Minutes as typed, or '' while nothing is chosen. */
  value: string;
  onChange: (text: string) => void;
  error?: string;
}

type Preset = 'none' | 'sameAsJob' | 'sinceReported';

/** The figures are taken as of opening, so that a running timer cannot move a chip from under its choice. */
function usePresets(editor: WorkEditor): Partial<Record<Preset, number>> {
  const [now] = useState(() => toInstant(Date.now()));
  return useWorkSelect(editor, (records) => {
    const running = records
      .list('timer', 'parent', editor.id)
      .map((timer) => ({ startAt: fairStart(timer), endAt: now }));
    const job = records.get('workOrder', editor.id);
    const request = job?.requestId ? records.get('workRequest', job.requestId) : undefined;
    const reportedAt =
      job && (request?.createdAt ?? records.get('asset', job.assetId)?.downSince ?? job.createdAt);
    return {
      none: 0,
      sameAsJob: elapsedMinutes([...records.list('timeEntry', 'parent', editor.id), ...running]) || undefined,
      sinceReported: reportedAt ? minutesOf({ startAt: reportedAt, endAt: now }) : undefined,
    };
  });
}

export function DowntimeField({ workId, editor, value, onChange, error }: DowntimeFieldProps): ReactElement {
  const { t } = useTranslation('work');
  const format = useFormat();
  const recorded = useRecordedWork(workId);
  const presets = usePresets(editor ?? recorded);
  const [picked, setPicked] = useState<Preset | 'other'>();

  const offered = (Object.entries(presets) as [Preset, number | undefined][]).flatMap(([preset, minutes]) =>
    minutes === undefined || minutes > limits.downtimeMinutes ? [] : [{ preset, minutes }],
  );
  const matching = offered.filter(({ minutes }) => String(minutes) === value).map(({ preset }) => preset);
  const stands = picked === 'other' || (picked && matching.includes(picked));
  const choice = stands ? picked : (matching[0] ?? (value === '' ? undefined : 'other'));

  function choose(next: Preset | 'other'): void {
    setPicked(next);
    if (next === 'other') return choice === 'other' ? undefined : onChange('');
    onChange(String(presets[next]));
  }

  function type(text: string): void {
    setPicked('other');
    onChange(text);
  }

  return (
    <>
      <ChipGroup<Preset | 'other'>
        label={t('downtime.title')}
        options={[
          ...offered.map(({ preset, minutes }) => ({
            value: preset,
            label: t(`downtime.${preset}`, { minutes: format.minutes(minutes) }),
          })),
          { value: 'other', label: t('downtime.other') },
        ]}
        value={choice}
        onChange={choose}
        error={choice === 'other' ? undefined : error}
      />
      {choice === 'other' && (
        <TextField
          label={t('downtime.minutes')}
          kind="integer"
          autoFocus={picked === 'other'}
          value={value}
          onChangeText={type}
          error={error}
        />
      )}
    </>
  );
}

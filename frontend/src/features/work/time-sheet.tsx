import {
  type Clash,
  clashesWith,
  type Intent,
  latestFreeSpan,
  limits,
  minutesOf,
  type RecordReader,
  type Span,
  type TimeEntry,
  type Timer,
  toInstant,
} from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/src/components/button';
import { FormChoice } from '@/src/components/form-choice';
import { FormTextField } from '@/src/components/form-text-field';
import { Notice } from '@/src/components/notice';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useEngine } from '@/src/data/use-engine';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { DateTimeInput } from '@/src/device/date-time-input';
import { uuid } from '@/src/device/uuid';
import { requiredText, typedMinutes } from '@/src/features/forms/typed-fields';
import { i18n } from '@/src/i18n';
import { FormSheet } from './form-sheet';
import { submitTap } from './submit-tap';
import { logTime, removeTime, stopTimer } from './timer-intents';
import { useWhen } from './use-when';
import type { WorkEditor } from './work-editor';

const moment = requiredText(() => i18n.t('work:time.dateMissing'));
const unused = z.string();

const schema = z.discriminatedUnion('mode', [
  z.object({
    mode: z.literal('duration'),
    minutes: typedMinutes(1, limits.timeEntryMinutes),
    startAt: unused,
    endAt: unused,
  }),
  z.object({ mode: z.literal('span'), minutes: unused, startAt: moment, endAt: moment }),
]);

interface TimeSheetProps {
  editor: WorkEditor;
  onClose: () => void;
  /** One's own entry, to correct or remove. */
  entry?: TimeEntry;
  /** One's own timer that has run suspiciously long, to stop at the time that is given here. */
  timer?: Timer;
  onSaved?: () => void;
}

const usualMinutes = 30;

export function TimeSheet({ editor, onClose, entry, timer, onSaved }: TimeSheetProps): ReactElement {
  const { t } = useTranslation(['work', 'jobs']);
  const { user, site } = useMe();
  const engine = useEngine();
  const format = useFormat();
  const when = useWhen();
  const entryId = entry?.id ?? timer?.entryId;
  const records = (): RecordReader => editor.view(engine.records);
  const freeSpan = (minutes: number): Span =>
    latestFreeSpan(records(), user.id, minutes, toInstant(Date.now()));
  const [{ startAt, endAt }] = useState(
    () =>
      entry ?? (timer ? { startAt: timer.startAt, endAt: toInstant(Date.now()) } : freeSpan(usualMinutes)),
  );
  const form = useDraftForm(`work:${editor.id}:time:${entryId ?? 'new'}`, {
    schema,
    defaultValues: { mode: entryId ? 'span' : 'duration', minutes: '', startAt, endAt },
  });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });

  function describeClash(clash: Clash): string {
    const elsewhere = records().get('workOrder', clash.parentId)?.number ?? t('time.otherWork');
    const job = clash.parentId === editor.id ? t('time.thisWork') : elsewhere;
    return clash.endAt
      ? t('time.clash', { job, span: when.span(clash.startAt, clash.endAt) })
      : t('time.clashTimer', { job, since: when.moment(clash.startAt) });
  }

  function intentFor(span: Span): Intent {
    if (timer) return stopTimer({ ...timer, startAt: span.startAt }, span.endAt);
    if (entry) return { entity: 'timeEntry', op: 'update', payload: { id: entry.id, ...span } };
    return logTime(uuid(), editor.id, span);
  }

  async function save(values: z.output<typeof schema>): Promise<string | undefined> {
    const span =
      values.mode === 'duration'
        ? freeSpan(values.minutes)
        : { startAt: values.startAt, endAt: values.endAt };
    // A timer's stop is never refused, so its end is checked here like any other.
    if (span.endAt <= span.startAt) return t('time.endBeforeStart');
    const [clash] = clashesWith(records(), user.id, { ...span, id: entryId });
    return clash ? describeClash(clash) : editor.submit(intentFor(span));
  }

  function remove(removed: TimeEntry): void {
    onClose();
    form.clearDraft();
    void submitTap(editor, [removeTime(removed.id)], {
      message: t('time.removed', { minutes: format.minutes(minutesOf(removed)) }),
      undo: logTime(uuid(), editor.id, removed),
    });
  }

  return (
    <FormSheet
      title={t(timer ? 'jobs:timer.longTitle' : entry ? 'time.correctTitle' : 'time.other')}
      saveLabel={t(timer ? 'jobs:timer.stopAndSave' : 'time.save')}
      secondary={entry && <Button variant="danger" label={t('time.remove')} onPress={() => remove(entry)} />}
      {...{ form, onClose, onSaved }}
      onSave={save}
    >
      {timer && (
        <Notice tone="warning" message={t('jobs:timer.long', { since: when.moment(timer.startAt) })} />
      )}
      {!entryId && (
        <FormChoice
          control={control}
          name="mode"
          label={t('time.mode')}
          options={[
            { value: 'duration', label: t('time.byDuration') },
            { value: 'span', label: t('time.bySpan') },
          ]}
        />
      )}
      {mode === 'duration' ? (
        <FormTextField
          control={control}
          name="minutes"
          kind="integer"
          label={t('time.minutes')}
          hint={t('time.minutesHint')}
        />
      ) : (
        (['startAt', 'endAt'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <DateTimeInput
                mode="datetime"
                label={t(name === 'startAt' ? 'time.start' : 'time.end')}
                timeZone={site.timeZone}
                value={field.value || undefined}
                onChange={(value) => field.onChange(value ?? '')}
                error={fieldState.error?.message}
              />
            )}
          />
        ))
      )}
    </FormSheet>
  );
}

import {
  fairStart,
  isLong,
  latestFreeSpan,
  oldestFirst,
  type TimeEntry,
  toInstant,
  totalMinutes,
} from '@millwright/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/card';
import { Chip } from '@/src/components/chip';
import { IconButton } from '@/src/components/icon-button';
import { Inline } from '@/src/components/inline';
import { Row } from '@/src/components/row';
import { Section } from '@/src/components/section';
import { useEngine } from '@/src/data/use-engine';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { uuid } from '@/src/device/uuid';
import { numbered, type WorkSectionProps } from './section-props';
import { submitTap } from './submit-tap';
import { TimeSheet } from './time-sheet';
import { TimerDigits } from './timer-digits';
import { logTime, removeTime } from './timer-intents';
import { useOpenSheet } from './use-open-sheet';
import { useWhen } from './use-when';
import { useWorkSelect } from './work-editor';

const quickMinutes = [15, 30, 60];

export const TimeSection = memo(function TimeSection({
  editor,
  readOnly,
  step,
}: WorkSectionProps): ReactElement {
  const { t } = useTranslation('work');
  const { user } = useMe();
  const engine = useEngine();
  const format = useFormat();
  const when = useWhen();
  const entries = useWorkSelect(editor, (records) => records.list('timeEntry', 'parent', editor.id));
  const timers = useWorkSelect(editor, (records) => records.list('timer', 'parent', editor.id));
  const [sheet, openSheet, closeSheet] = useOpenSheet<{ entryId?: string }>(editor.id, 'time');

  function add(minutes: number): void {
    const id = uuid();
    const span = latestFreeSpan(editor.view(engine.records), user.id, minutes, toInstant(Date.now()));
    void submitTap(editor, [logTime(id, editor.id, span)], {
      message: t('time.added', { minutes: format.minutes(minutes) }),
      undo: removeTime(id),
    });
  }

  function noteOn(entry: TimeEntry): string | undefined {
    if (isLong(entry)) return t('time.long');
    if (entry.overlaps) return t('time.overlapping');
    const byAnother = entry.stoppedBy && entry.stoppedBy !== entry.userId;
    return byAnother ? t('time.stoppedBy', { name: format.personName(entry.stoppedBy) }) : undefined;
  }

  const total = t('time.total', { minutes: format.minutes(totalMinutes(entries)) });
  const nothingLogged = timers.length === 0 ? t('time.none') : undefined;
  return (
    <Section
      title={numbered(step, t('time.title'))}
      aside={entries.length > 0 ? total : nothingLogged}
      testID="work-time"
    >
      {entries.length + timers.length > 0 && (
        <Card flush>
          {timers.map((timer) => {
            const startAt = timer.id === user.id ? timer.startAt : fairStart(timer);
            return (
              <Row
                key={timer.id}
                bare
                icon="play"
                tone="blue"
                title={format.fullName(timer.id)}
                subtitle={t('time.runningSince', { since: when.moment(startAt) })}
                figure={<TimerDigits startAt={startAt} />}
              />
            );
          })}
          {oldestFirst(entries, ({ startAt }) => startAt).map((entry) => {
            const span = when.span(entry.startAt, entry.endAt);
            return (
              <Row
                key={entry.id}
                bare
                icon="time"
                title={format.fullName(entry.userId)}
                subtitle={span}
                note={noteOn(entry)}
                noteTone="amber"
                figure={format.minutes(entry.minutes)}
                trailing={
                  !readOnly &&
                  entry.userId === user.id && (
                    <IconButton
                      plain
                      icon="create-outline"
                      label={t('time.correct', { span })}
                      onPress={() => openSheet({ entryId: entry.id })}
                    />
                  )
                }
              />
            );
          })}
        </Card>
      )}
      {!readOnly && (
        <Inline>
          {quickMinutes.map((minutes) => (
            <Chip
              key={minutes}
              label={t('time.quick', { minutes })}
              accessibilityLabel={t('time.quickLabel', { minutes })}
              onPress={() => add(minutes)}
            />
          ))}
          <Chip label={t('time.other')} onPress={() => openSheet({})} />
        </Inline>
      )}
      {sheet && (
        <TimeSheet
          editor={editor}
          entry={entries.find(({ id }) => id === sheet.entryId)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
});

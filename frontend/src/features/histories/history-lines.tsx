import type { HistoryDetail, Task } from '@millwright/domain';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Divider } from '@/src/components/divider';
import { Icon } from '@/src/components/icon';
import { Row } from '@/src/components/row';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { dotted } from '@/src/components/dotted';
import { AttachmentList } from '@/src/features/attachments/attachment-list';
import { colors, spacing } from '@/src/theme/tokens';
import { describePart, describeTime, taskNotes } from './describe-lines';
import { useWording } from './use-wording';

const tasksAtFirst = 12;

/** All that was recorded under a history. A kind of line that it has none of is left out. */
export function HistoryLines({ history }: { history: HistoryDetail }): ReactElement {
  const wording = useWording();
  const { t, format, nameOf } = wording;
  const { tasks, attachments } = history;
  const [allTasks, setAllTasks] = useState(false);
  const shownTasks = allTasks ? tasks : tasks.slice(0, tasksAtFirst);
  const done = tasks.filter((task) => task.done).length;
  return (
    <>
      <Lines
        title={t('record.tasks')}
        aside={t('record.tasksDone', { done, total: tasks.length })}
        lines={shownTasks}
        render={(task) => <TaskLine task={task} />}
      />
      {shownTasks.length < tasks.length && (
        <Button
          variant="text"
          label={t('record.showAllTasks', { count: tasks.length })}
          onPress={() => setAllTasks(true)}
        />
      )}
      <Lines
        title={t('record.time')}
        aside={format.minutes(history.minutes)}
        lines={history.timeEntries}
        render={(entry) => {
          const { name, span, duration, rate, amount, remark } = describeTime(wording, entry);
          const subtitle = `${span}\n${t('record.timeAtRate', { time: duration, rate })}`;
          return <Row bare title={name} subtitle={subtitle} note={remark} noteTone="amber" figure={amount} />;
        }}
      />
      <Lines
        title={t('record.parts')}
        aside={format.money(history.partsCost)}
        lines={history.partLines}
        render={(line) => {
          const { name, code, movement, quantity, price, amount } = describePart(wording, line);
          const subtitle = dotted([code, movement, t('record.quantityAt', { quantity, price })]);
          return <Row bare title={name} subtitle={subtitle} figure={amount} />;
        }}
      />
      {attachments.length > 0 && (
        <Section title={t('record.attachments')} aside={attachments.length}>
          <AttachmentList files={attachments} />
        </Section>
      )}
      <Lines
        title={t('record.notes')}
        lines={history.handoverNotes}
        render={({ userId, at, text }) => (
          <Box style={styles.note}>
            <Text>{text}</Text>
            <Text variant="caption">{dotted([nameOf(userId), format.dateTime(at)])}</Text>
          </Box>
        )}
      />
    </>
  );
}

interface LinesProps<Line> {
  title: string;
  aside?: string;
  lines: readonly Line[];
  render: (line: Line) => ReactNode;
}

function Lines<Line extends { id: string }>({ title, aside, lines, render }: LinesProps<Line>): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Section title={title} aside={aside}>
      <Card flush>
        {lines.map((line, index) => (
          <Fragment key={line.id}>
            {index > 0 && <Divider />}
            {render(line)}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

function TaskLine({ task }: { task: Task }): ReactElement {
  const wording = useWording();
  const { t, format, nameOf } = wording;
  const { done, doneBy, doneAt } = task;
  return (
    <Box style={styles.task}>
      <Icon
        name={done ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={done ? colors.green : colors.muted}
      />
      <Box style={styles.words}>
        <Text>{task.text}</Text>
        <Text variant="caption">
          {dotted([
            t(done ? 'record.done' : 'record.notDone'),
            task.mandatory && t('record.mandatory'),
            [nameOf(doneBy), doneAt && format.time(doneAt)].filter(Boolean).join(', '),
          ])}
        </Text>
        {taskNotes(wording, task).map((note) => (
          <Text key={note} variant="caption" style={styles.quoted}>
            {note}
          </Text>
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  task: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  words: { flex: 1, gap: 2 },
  quoted: {
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.outline,
    color: colors.text,
  },
  note: { gap: 2, padding: spacing.md },
});

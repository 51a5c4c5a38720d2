import { inPosition, missingTasks, type Task } from '@millwright/domain';
import { memo, useCallback, useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { Card } from '@/src/components/card';
import { Icon } from '@/src/components/icon';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { useFormat } from '@/src/data/use-format';
import { useDrawnCount } from '@/src/hooks/use-drawn-count';
import { colors, sizes, spacing } from '@/src/theme/tokens';
import { numbered, type WorkSectionProps } from './section-props';
import { submitTap } from './submit-tap';
import { TaskRow } from './task-row';
import { NewTaskSheet, TaskNoteSheet, TaskRecordSheet } from './task-sheets';
import { useOpenSheet } from './use-open-sheet';
import { useWhen } from './use-when';
import { useWorkSelect } from './work-editor';

interface TasksSectionProps extends WorkSectionProps {
  /** Marks the mandatory tasks that are not done. */
  showMissing?: boolean;
  /** Given the first of those rows, to scroll to. */
  firstMissingRef?: Ref<View>;
}

const screenful = 5;
/** A very long list shows this many beyond its last tick, which keeps the job's parts and time within reach. */
const tasksAhead = 20;
const longestUnfolded = 40;

export const TasksSection = memo(function TasksSection(props: TasksSectionProps): ReactElement | null {
  const { editor, readOnly = false, step, showMissing = false, firstMissingRef } = props;
  const { t } = useTranslation('work');
  const format = useFormat();
  const when = useWhen();
  const listed = useWorkSelect(editor, (records) => records.list('task', 'parent', editor.id));
  const files = useWorkSelect(editor, (records) => records.list('attachment', 'parent', editor.id));
  const tasks = useMemo(() => inPosition(listed), [listed]);
  const [sheet, openSheet, closeSheet] = useOpenSheet<{ taskId?: string; readOnly?: boolean }>(
    editor.id,
    'task',
  );
  const firstMissing = showMissing ? missingTasks(tasks)[0] : undefined;
  const [unfolded, setUnfolded] = useState(false);
  const folds = !unfolded && tasks.length > longestUnfolded;
  const reach = folds ? tasks.findLastIndex((task) => task.done) + 1 + tasksAhead : tasks.length;
  const atOnce = Math.max(screenful, firstMissing ? tasks.indexOf(firstMissing) + 1 : 0);
  const drawn = useDrawnCount(Math.min(reach, tasks.length), atOnce, screenful);

  const toggle = useCallback(
    ({ id, done }: Task) =>
      void submitTap(editor, [{ entity: 'task', op: 'update', payload: { id, done: !done } }]),
    [editor],
  );
  const open = useCallback((taskId: string) => openSheet({ taskId, readOnly }), [openSheet, readOnly]);

  // Tasks keep their identity until they change, so a tick words one caption and not two hundred.
  const standingOf = useMemo(() => {
    const worded = new WeakMap<Task, string>();
    return (task: Task): string => {
      const known = worded.get(task);
      if (known) return known;
      const kind = t(task.mandatory ? 'tasks.mandatory' : 'tasks.optional');
      const by =
        task.doneAt &&
        t('tasks.doneBy', { name: format.personName(task.doneBy), when: when.moment(task.doneAt) });
      const standing = by ? `${kind} · ${by}` : kind;
      worded.set(task, standing);
      return standing;
    };
  }, [t, format, when]);

  if (readOnly && tasks.length === 0) return null;
  const done = tasks.filter((task) => task.done).length;
  const opened = tasks.find(({ id }) => id === sheet?.taskId);
  const OpenedSheet = sheet?.readOnly ? TaskRecordSheet : TaskNoteSheet;
  return (
    <Section
      title={numbered(step, t('tasks.title'))}
      aside={tasks.length > 0 ? t('tasks.progress', { done, total: tasks.length }) : t('tasks.none')}
    >
      <Card flush>
        {tasks.slice(0, drawn).map((task, index) => {
          const missing = showMissing && task.mandatory && !task.done;
          const count = files.filter(({ taskId }) => taskId === task.id).length;
          const standing = missing ? t('tasks.missing') : standingOf(task);
          return (
            <TaskRow
              key={task.id}
              ref={task === firstMissing ? firstMissingRef : undefined}
              caption={count > 0 ? `${standing} · ${t('tasks.photos', { count })}` : standing}
              first={index === 0}
              annotated={count > 0 || Boolean(task.note)}
              onToggle={toggle}
              onOpen={open}
              {...{ task, missing, readOnly }}
            />
          );
        })}
        {folds && drawn < tasks.length && (
          <Touchable onPress={() => setUnfolded(true)} style={[styles.add, styles.divided]}>
            <Icon name="chevron-down" size={22} color={colors.green} />
            <Text variant="label" tone="green">
              {t('tasks.showAll', { total: tasks.length })}
            </Text>
          </Touchable>
        )}
        {!readOnly && (
          <Touchable onPress={() => openSheet({})} style={[styles.add, tasks.length > 0 && styles.divided]}>
            <Icon name="add" size={22} color={colors.green} />
            <Text variant="label" tone="green">
              {t('tasks.add')}
            </Text>
          </Touchable>
        )}
      </Card>
      {opened && <OpenedSheet editor={editor} task={opened} onClose={closeSheet} />}
      {sheet && !sheet.taskId && <NewTaskSheet editor={editor} onClose={closeSheet} />}
    </Section>
  );
});

const styles = StyleSheet.create({
  add: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});

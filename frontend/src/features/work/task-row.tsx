import type { Task } from '@millwright/domain';
import { memo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Box } from '@/src/components/box';
import { Icon } from '@/src/components/icon';
import { IconButton } from '@/src/components/icon-button';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { colors, sizes, spacing, tones } from '@/src/theme/tokens';

interface TaskRowProps {
  task: Task;
  /** Whether it is mandatory, who ticked it and when, and how many photos it has. */
  caption: string;
  first: boolean;
  /** It holds up a completion that was just tried. */
  missing: boolean;
  annotated: boolean;
  readOnly: boolean;
  onToggle: (task: Task) => void;
  onOpen: (taskId: string) => void;
  ref?: Ref<View>;
}

export const TaskRow = memo(function TaskRow(props: TaskRowProps): ReactElement {
  const { task, caption, first, missing, annotated, readOnly, onToggle, onOpen, ref } = props;
  const { t } = useTranslation('work');
  const content = (
    <>
      <Icon
        name={task.done ? 'checkmark-circle' : 'ellipse-outline'}
        size={30}
        color={task.done ? colors.green : missing ? colors.red : colors.muted}
      />
      <Box style={styles.words}>
        <Text>{task.text}</Text>
        <Text variant="caption" tone={missing ? 'red' : undefined}>
          {caption}
        </Text>
        {task.note ? (
          <Text variant="caption" tone="blue" numberOfLines={2}>
            {task.note}
          </Text>
        ) : null}
      </Box>
    </>
  );
  return (
    <View ref={ref} style={[styles.row, !first && styles.divided, missing && styles.missing]}>
      {readOnly ? (
        <Box accessible role="checkbox" aria-checked={task.done} aria-disabled style={styles.tick}>
          {content}
        </Box>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={task.done}
          onPress={() => onToggle(task)}
          style={styles.tick}
        >
          {content}
        </Touchable>
      )}
      {(annotated || !readOnly) && (
        <IconButton
          plain
          icon={annotated ? 'chatbox-ellipses' : 'chatbox-outline'}
          tone={annotated ? 'blue' : undefined}
          label={t('tasks.details', { task: task.text })}
          onPress={() => onOpen(task.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  missing: { backgroundColor: tones.red.tint },
  tick: {
    flex: 1,
    minHeight: sizes.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
});

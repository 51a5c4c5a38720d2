import { limits, type Task } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '@/src/components/card';
import { FormChoice } from '@/src/components/form-choice';
import { FormTextField } from '@/src/components/form-text-field';
import { Sheet } from '@/src/components/sheet';
import { Text } from '@/src/components/text';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { uuid } from '@/src/device/uuid';
import { Button } from '@/src/components/button';
import { optionalText, requiredText } from '@/src/features/forms/typed-fields';
import { i18n } from '@/src/i18n';
import { FormSheet } from './form-sheet';
import { useWhen } from './use-when';
import type { WorkEditor } from './work-editor';
import { WorkFiles } from './work-files';

interface TaskSheetProps {
  editor: WorkEditor;
  task: Task;
  onClose: () => void;
}

function Notes({ notes = [] }: Pick<Task, 'notes'>): ReactElement[] {
  const { t } = useTranslation('work');
  const format = useFormat();
  const when = useWhen();
  return notes.map(({ userId, text, at }) => (
    <Card key={userId}>
      <Text>{text}</Text>
      <Text variant="caption">
        {t('tasks.doneBy', { name: format.fullName(userId), when: when.moment(at) })}
      </Text>
    </Card>
  ));
}

export function TaskRecordSheet({ editor, task, onClose }: TaskSheetProps): ReactElement {
  const { t } = useTranslation('work');
  return (
    <Sheet open title={t('tasks.sheet')} onClose={onClose}>
      <Text variant="strong">{task.text}</Text>
      <Notes notes={task.notes} />
      <WorkFiles editor={editor} taskId={task.id} readOnly />
    </Sheet>
  );
}

const noteSchema = z.object({ note: optionalText() });

/** Closing it saves the note too, since one left in a draft would miss the completion. */
export function TaskNoteSheet({ editor, task, onClose }: TaskSheetProps): ReactElement {
  const { t } = useTranslation('work');
  const { user } = useMe();
  const saved = task.notes?.find(({ userId }) => userId === user.id)?.text ?? '';
  const form = useDraftForm(`work:${editor.id}:note:${task.id}`, {
    schema: noteSchema,
    defaultValues: { note: saved },
  });

  function discard(): void {
    onClose();
    form.clearDraft();
    editor.discard?.(task.id);
  }

  return (
    <FormSheet
      title={t('tasks.sheet')}
      saveLabel={t('tasks.saveNote')}
      saveOnClose
      secondary={editor.discard && <Button variant="danger" label={t('tasks.remove')} onPress={discard} />}
      {...{ form, onClose }}
      onSave={async ({ note }) =>
        note === saved
          ? undefined
          : editor.submit({ entity: 'task', op: 'update', payload: { id: task.id, note } })
      }
    >
      <Text variant="strong">{task.text}</Text>
      <Notes notes={task.notes?.filter(({ userId }) => userId !== user.id)} />
      <FormTextField control={form.control} name="note" label={t('tasks.note')} multiline />
      <WorkFiles editor={editor} taskId={task.id} />
    </FormSheet>
  );
}

const newTaskSchema = z.object({
  text: requiredText(() => i18n.t('work:tasks.textRequired'), limits.shortText),
  done: z.boolean(),
});

export function NewTaskSheet({ editor, onClose }: Omit<TaskSheetProps, 'task'>): ReactElement {
  const { t } = useTranslation('work');
  const form = useDraftForm(`work:${editor.id}:newTask`, {
    schema: newTaskSchema,
    defaultValues: { text: '', done: false },
  });
  return (
    <FormSheet
      title={t('tasks.newTitle')}
      saveLabel={t('tasks.add')}
      {...{ form, onClose }}
      onSave={(task) =>
        editor.submit({ entity: 'task', op: 'create', payload: { id: uuid(), parentId: editor.id, ...task } })
      }
    >
      <FormTextField control={form.control} name="text" label={t('tasks.text')} />
      <FormChoice
        control={form.control}
        name="done"
        label={t('tasks.state')}
        options={[
          { value: false, label: t('tasks.toDo') },
          { value: true, label: t('tasks.done') },
        ]}
      />
    </FormSheet>
  );
}

import { type Attachment, type Intent, oldestFirst } from '@millwright/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/src/components/section';
import { useMe } from '@/src/data/use-me';
import type { StoredFile } from '@/src/device/file-types';
import { uuid } from '@/src/device/uuid';
import { AddAttachments } from '@/src/features/attachments/add-attachments';
import { AttachmentList } from '@/src/features/attachments/attachment-list';
import { numbered, type WorkSectionProps } from './section-props';
import { submitTap } from './submit-tap';
import { useWorkSelect } from './work-editor';

/** The photos of one task or, without `taskId`, every file of the work. */
export function WorkFiles({
  editor,
  readOnly,
  taskId,
}: WorkSectionProps & { taskId?: string }): ReactElement {
  const { t } = useTranslation('work');
  const { user } = useMe();
  const all = useWorkSelect(editor, (records) => records.list('attachment', 'parent', editor.id));
  const files = oldestFirst(taskId ? all.filter((file) => file.taskId === taskId) : all, ({ at }) => at);

  const attach = ({ storageKey, name, mime, sizeBytes }: StoredFile, toTask: string | undefined): Intent => ({
    entity: 'attachment',
    op: 'create',
    payload: { id: uuid(), parentId: editor.id, taskId: toTask, storageKey, name, mime, sizeBytes },
  });

  function remove(file: Attachment): void {
    void submitTap(editor, [{ entity: 'attachment', op: 'delete', payload: { id: file.id } }], {
      message: t('attachments.removed', { name: file.name }),
      undo: attach(file, file.taskId),
    });
  }

  return (
    <>
      <AttachmentList
        files={files}
        onRemove={remove}
        canRemove={({ userId }) => !readOnly && userId === user.id}
      />
      {!readOnly && (
        <AddAttachments
          target={`work:${taskId ?? editor.id}`}
          photosOnly={Boolean(taskId)}
          onAdd={(added) =>
            submitTap(
              editor,
              added.map((file) => attach(file, taskId)),
            )
          }
        />
      )}
    </>
  );
}

export const FilesSection = memo(function FilesSection(props: WorkSectionProps): ReactElement | null {
  const { t } = useTranslation('work');
  const { editor, readOnly, step } = props;
  const any = useWorkSelect(editor, (records) => records.list('attachment', 'parent', editor.id).length > 0);
  if (readOnly && !any) return null;
  return (
    <Section title={numbered(step, t('attachments.title'))} testID="work-files">
      <WorkFiles {...props} />
    </Section>
  );
});

import { type HandoverNote, oldestFirst } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { FormTextField } from '@/src/components/form-text-field';
import { Notice } from '@/src/components/notice';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { showToast } from '@/src/components/toast';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useFormat } from '@/src/data/use-format';
import { useList } from '@/src/data/use-records';
import { uuid } from '@/src/device/uuid';
import { requiredText } from '@/src/features/forms/typed-fields';
import { FormSheet } from '@/src/features/work/form-sheet';
import type { WorkSectionProps } from '@/src/features/work/section-props';
import { useOpenSheet } from '@/src/features/work/use-open-sheet';
import { useWhen } from '@/src/features/work/use-when';
import type { WorkEditor } from '@/src/features/work/work-editor';
import { i18n } from '@/src/i18n';

/** The notes, newest first, each with the words that say whose it is. */
function useNotes(jobId: string): (HandoverNote & { name: string; when: string })[] {
  const format = useFormat();
  const { moment } = useWhen();
  return oldestFirst(useList('handoverNote', 'parent', jobId), ({ at }) => at)
    .reverse()
    .map((note) => ({ ...note, name: format.personName(note.userId), when: moment(note.at) }));
}

export function LatestHandover({ jobId }: { jobId: string }): ReactElement | null {
  const { t } = useTranslation('jobs');
  const [latest] = useNotes(jobId);
  if (!latest) return null;
  const { name, when, text } = latest;
  return <Notice tone="info" icon="chatbubbles" title={t('handover.from', { name, when })} message={text} />;
}

/** The earlier notes, and the way to leave one. The latest is at the top of the job. */
export function HandoverSection({ editor, readOnly }: WorkSectionProps): ReactElement | null {
  const { t } = useTranslation('jobs');
  const earlier = useNotes(editor.id).slice(1);
  const [isOpen, open, close] = useOpenSheet<true>(editor.id, 'handover');
  if (readOnly && earlier.length === 0 && !isOpen) return null;
  return (
    <Section title={t('handover.title')}>
      {earlier.map(({ id, text, name, when }) => (
        <Card key={id}>
          <Text>{text}</Text>
          <Text variant="caption">{t('handover.by', { name, when })}</Text>
        </Card>
      ))}
      {!readOnly && (
        <Button
          variant="outline"
          icon="chatbubbles-outline"
          label={t('handover.add')}
          onPress={() => open(true)}
        />
      )}
      {isOpen && <HandoverSheet editor={editor} onClose={close} />}
    </Section>
  );
}

const schema = z.object({ text: requiredText(() => i18n.t('jobs:handover.required')) });

function HandoverSheet({ editor, onClose }: { editor: WorkEditor; onClose: () => void }): ReactElement {
  const { t } = useTranslation('jobs');
  const form = useDraftForm(`work:${editor.id}:handover`, { schema, defaultValues: { text: '' } });
  return (
    <FormSheet
      title={t('handover.title')}
      saveLabel={t('handover.save')}
      {...{ form, onClose }}
      onSave={({ text }) =>
        editor.submit({
          entity: 'handoverNote',
          op: 'create',
          payload: { id: uuid(), parentId: editor.id, text },
        })
      }
      onSaved={() => showToast({ message: t('handover.saved') })}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('handover.field')}
        hint={t('handover.hint')}
        multiline
      />
    </FormSheet>
  );
}

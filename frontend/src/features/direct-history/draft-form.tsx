import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/src/components/confirm-sheet';
import { IconButton } from '@/src/components/icon-button';
import { Notice } from '@/src/components/notice';
import { describeProblem } from '@/src/data/describe-problem';
import { useSelect } from '@/src/data/use-records';
import { directLines, subjectOf } from './draft-lines';
import type { HistoryDraft } from './history-draft';
import { HistoryForm } from './history-form';
import { useDraftWork } from './use-draft-work';

interface DraftFormProps {
  draft: HistoryDraft;
  onSaved: () => void;
  onDiscard: () => void;
}

export function DraftForm({ draft, onSaved, onDiscard }: DraftFormProps): ReactElement {
  const { t } = useTranslation('directHistory');
  const editor = useDraftWork(draft);
  const [discarding, setDiscarding] = useState(false);
  // Stock can run out while a draft waits.
  const refused = useSelect(() => editor.rehearsal().refused, [editor]);
  return (
    <HistoryForm
      title={t('title')}
      subtitle={t('subtitle')}
      action={
        <IconButton plain icon="trash-outline" label={t('discard')} onPress={() => setDiscarding(true)} />
      }
      saveLabel={t('save')}
      editor={editor}
      prefill={draft.prefill}
      suggestedPartIds={draft.suggestedPartIds}
      lines={() => directLines(editor.rehearsal(), draft.id, draft.steps)}
      blocked={refused.length > 0}
      onSaved={onSaved}
    >
      {refused.map(({ step, refusal }) => (
        <Notice
          key={step.id}
          tone="error"
          title={t('lineRefused')}
          message={describeProblem(refusal)}
          actions={[{ label: t('removeLine'), onPress: () => editor.discard(subjectOf(step) ?? step.id) }]}
        />
      ))}
      <ConfirmSheet
        danger
        open={discarding}
        onClose={() => setDiscarding(false)}
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('discard')}
        onConfirm={onDiscard}
      />
    </HistoryForm>
  );
}

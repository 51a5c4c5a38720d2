import { availableOf, type Decimal, figuresOf, fullestStore, type Part } from '@millwright/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/src/components/chip';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useList, useRecord, useSelect } from '@/src/data/use-records';
import { uuid } from '@/src/device/uuid';
import { useNow } from '@/src/hooks/use-now';
import { addPartLine, removePartLine } from './part-intents';
import { submitTap } from './submit-tap';
import { useWorkSelect, type WorkEditor } from './work-editor';

const mostSuggested = 3;

/** The parts named by `preferredIds`, and then those used most often on the asset. */
export function useSuggestedParts(assetId: string | undefined, preferredIds: readonly string[]): Part[] {
  const { timeZone } = useMe().site;
  const now = useNow();
  const summary = useRecord('assetSummary', assetId);
  const histories = useList('workHistory', 'parent', assetId);
  const ids = useMemo(() => {
    const { parts } = figuresOf([summary], histories, now, timeZone);
    return [...new Set([...preferredIds, ...parts.slice(0, mostSuggested).map(({ partId }) => partId)])];
  }, [summary, histories, now, timeZone, preferredIds]);
  return useSelect((records) => ids.flatMap((id) => records.get('part', id) ?? []), [ids]);
}

const one: Decimal = '1';

export function PartSuggestion({ editor, part }: { editor: WorkEditor; part: Part }): ReactElement | null {
  const { t } = useTranslation('work');
  const format = useFormat();
  const level = useWorkSelect(
    editor,
    (records) => fullestStore(records.list('stockLevel', 'parent', part.id)),
    [part.id],
  );
  if (!level) return null;

  function issue(storeId: string): void {
    const id = uuid();
    const line = { partId: part.id, storeId, qty: one };
    void submitTap(editor, [addPartLine(editor.id, { ...line, action: 'issue' }, id)], {
      message: t('parts.done.issue', { qty: one, part: part.name }),
      // Once stock has moved, the way back is a return.
      undo: editor.discard ? removePartLine(id) : addPartLine(editor.id, { ...line, action: 'return' }),
    });
  }

  const words = { part: part.name, available: format.quantity(availableOf(level)) };
  return (
    <Chip
      icon="add"
      label={t('parts.suggestion', words)}
      accessibilityLabel={t('parts.suggestionLabel', words)}
      onPress={() => issue(level.storeId)}
    />
  );
}

import { add, fullestStore, isPositive, type Part, type PartUse, subtract } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/src/components/button';
import { FormChoice } from '@/src/components/form-choice';
import { FormTextField } from '@/src/components/form-text-field';
import { IconButton } from '@/src/components/icon-button';
import { Notice } from '@/src/components/notice';
import { Row } from '@/src/components/row';
import { showToast } from '@/src/components/toast';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { requiredText, typedQuantity } from '@/src/features/forms/typed-fields';
import { i18n } from '@/src/i18n';
import { FormSheet } from './form-sheet';
import { addPartLine, removePartLine } from './part-intents';
import { StoreChoice } from './store-choice';
import { submitTap } from './submit-tap';
import { useWorkSelect, type WorkEditor } from './work-editor';

const schema = z.object({
  action: z.enum(['issue', 'reserve', 'return']),
  storeId: requiredText(() => i18n.t('work:parts.storeRequired')),
  qty: typedQuantity,
});

interface StockPartSheetProps {
  editor: WorkEditor;
  part: Part;
  /** What this work has had of the part so far. */
  use?: PartUse;
  onClose: () => void;
}

export function StockPartSheet({ editor, part, use, onClose }: StockPartSheetProps): ReactElement {
  const { t } = useTranslation('work');
  const format = useFormat();
  const { user } = useMe();
  const levels = useWorkSelect(editor, (records) => records.list('stockLevel', 'parent', part.id), [part.id]);
  const lines = use?.lines ?? [];
  const reservations = lines.filter(({ held, userId }) => held && isPositive(held) && userId === user.id);
  const form = useDraftForm(`work:${editor.id}:part:${part.id}`, {
    schema,
    defaultValues: {
      action: 'issue',
      storeId: (reservations[0] ?? lines.at(-1) ?? fullestStore(levels))?.storeId ?? '',
      qty: reservations[0]?.held ?? '1',
    },
  });
  const { control } = form;
  const action = useWatch({ control, name: 'action' });
  const store = useController({ control, name: 'storeId' });
  const level = levels.find(({ storeId }) => storeId === store.field.value);
  const issued = use && isPositive(use.qty) ? format.quantity(use.qty, part.uom) : undefined;
  const actions = schema.shape.action.options.filter(
    (option) => ({ issue: true, reserve: editor.mayReserve, return: issued })[option],
  );

  function stepBy(change: typeof add): void {
    const next = change(typedQuantity.safeParse(form.getValues('qty')).data ?? '0', '1');
    if (isPositive(next)) form.setValue('qty', next, { shouldValidate: true });
  }

  function takeBack(): void {
    onClose();
    form.clearDraft();
    void submitTap(
      editor,
      (editor.discard ? lines : reservations).map(({ id }) => removePartLine(id)),
    );
  }

  return (
    <FormSheet
      title={part.name}
      saveLabel={t(`parts.actions.${action}`)}
      {...{ form, onClose }}
      onSave={(line) => editor.submit(addPartLine(editor.id, { ...line, partId: part.id }))}
      onSaved={(line) =>
        showToast({
          message: t(`parts.done.${line.action}`, { qty: format.quantity(line.qty), part: part.name }),
        })
      }
      secondary={
        (editor.discard ? lines : reservations).length > 0 && (
          <Button
            variant="danger"
            label={t(editor.discard ? 'parts.removeFromDraft' : 'parts.release')}
            onPress={takeBack}
          />
        )
      }
    >
      <Row
        icon="cube"
        title={t('parts.each', { code: part.code, price: format.money(part.unitCost), uom: part.uom })}
        subtitle={
          level &&
          t('parts.stock', {
            onHand: format.quantity(level.onHand),
            reserved: format.quantity(level.reserved),
          })
        }
        note={issued && t('parts.onThisWork', { qty: issued })}
      />
      {actions.length > 1 && (
        <FormChoice
          control={control}
          name="action"
          label={t('parts.action')}
          options={actions.map((value) => ({ value, label: t(`parts.actions.${value}`) }))}
        />
      )}
      {levels.length > 0 ? (
        <StoreChoice
          levels={levels}
          value={store.field.value}
          onChange={store.field.onChange}
          error={store.fieldState.error?.message}
        />
      ) : (
        <Notice tone="warning" message={t('parts.notStocked')} />
      )}
      <FormTextField
        control={control}
        name="qty"
        kind="decimal"
        selectTextOnFocus
        label={t('parts.quantity')}
        trailing={
          <>
            <IconButton
              plain
              tone="green"
              icon="remove"
              label={t('parts.fewer')}
              onPress={() => stepBy(subtract)}
            />
            <IconButton plain tone="green" icon="add" label={t('parts.more')} onPress={() => stepBy(add)} />
          </>
        }
      />
    </FormSheet>
  );
}

import { limits } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Columns } from '@/src/components/columns';
import { FormTextField } from '@/src/components/form-text-field';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useMe } from '@/src/data/use-me';
import { requiredText, typedPrice, typedQuantity } from '@/src/features/forms/typed-fields';
import { i18n } from '@/src/i18n';
import { FormSheet } from './form-sheet';
import { addPartLine } from './part-intents';
import type { WorkEditor } from './work-editor';

const schema = z.object({
  nonStockDescription: requiredText(() => i18n.t('work:parts.descriptionRequired'), limits.shortText),
  qty: typedQuantity,
  unitCost: typedPrice,
});

export function NonStockSheet({
  editor,
  onClose,
}: {
  editor: WorkEditor;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('work');
  const { currency } = useMe().site;
  const form = useDraftForm(`work:${editor.id}:nonStock`, {
    schema,
    defaultValues: { nonStockDescription: '', qty: '1', unitCost: '' },
  });
  const { control } = form;
  return (
    <FormSheet
      title={t('parts.nonStock')}
      saveLabel={t('parts.addItem')}
      {...{ form, onClose }}
      onSave={(item) => editor.submit(addPartLine(editor.id, { ...item, action: 'issue' }))}
    >
      <FormTextField control={control} name="nonStockDescription" label={t('parts.description')} />
      <Columns>
        <FormTextField control={control} name="qty" kind="decimal" label={t('parts.quantity')} />
        <FormTextField
          control={control}
          name="unitCost"
          kind="decimal"
          label={t('parts.unitCost', { currency })}
        />
      </Columns>
    </FormSheet>
  );
}

import { availableOf, fullestStore, type Intent, type Signature } from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipGroup } from '@/src/components/chip-group';
import { FormSection } from '@/src/components/form-section';
import { FormTextField } from '@/src/components/form-text-field';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { Section } from '@/src/components/section';
import { SelectField } from '@/src/components/select-field';
import { showToast } from '@/src/components/toast';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useFormat } from '@/src/data/use-format';
import { useAll, useList, useReady, useRecord } from '@/src/data/use-records';
import { useSubmit } from '@/src/data/use-submit';
import { uuid } from '@/src/device/uuid';
import { inCodeOrder } from '@/src/features/assets/asset-listing';
import { requiredText, typedQuantity } from '@/src/features/forms/typed-fields';
import { useFormCheck } from '@/src/features/forms/use-form-check';
import { SignButton } from '@/src/features/signing/sign-button';
import { AttentionNotice } from '@/src/features/sync/attention-notice';
import { PartPickerSheet } from '@/src/features/work/part-picker-sheet';
import { i18n } from '@/src/i18n';
import { JobField } from './job-field';
import { StockFacts } from './stock-facts';

const types = ['issue', 'receipt', 'return'] as const;

const schema = z.object({
  partId: requiredText(() => i18n.t('stock:form.partRequired')),
  type: z.enum(types),
  storeId: requiredText(() => i18n.t('stock:form.storeRequired')),
  qty: typedQuantity,
  jobId: z.string().transform((id) => id || undefined),
});

const refusalsOfQuantity = ['insufficient_stock', 'return_exceeds_issued'];

export function TransactionScreen({
  partId = '',
  jobId = '',
}: {
  partId?: string;
  jobId?: string;
}): ReactElement {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { submit, check, error, refusal, clearError } = useSubmit();
  const form = useDraftForm(`transaction:${partId}:${jobId}`, {
    schema,
    defaultValues: { partId, type: 'issue', storeId: '', qty: '', jobId },
  });
  const { control } = form;
  const { scrollRef, passes } = useFormCheck(form, 'partId');
  const partChoice = useController({ control, name: 'partId' });
  const storeChoice = useController({ control, name: 'storeId' });
  const type = useController({ control, name: 'type' }).field;
  const job = useController({ control, name: 'jobId' }).field;
  const [picking, setPicking] = useState(false);

  const part = useRecord('part', partChoice.field.value);
  const levels = useList('stockLevel', 'parent', part?.id);
  const stores = inCodeOrder(useAll('store'));
  const storesReady = useReady('store');
  const suggestedStoreId = stores.length === 1 ? stores[0]?.id : fullestStore(levels)?.storeId;
  const storeId = storeChoice.field.value || (suggestedStoreId ?? '');
  const level = levels.find((held) => held.storeId === storeId);
  const quantityRefused = refusalsOfQuantity.includes(refusal?.code ?? '');

  function choose(field: { onChange: (value: string) => void }, value: string): void {
    field.onChange(value);
    clearError();
  }

  function transaction(signature?: Signature): Intent {
    const payload = { id: uuid(), ...schema.parse(form.getValues()), signature };
    return { entity: 'transaction', op: 'create', payload };
  }

  async function validate(): Promise<boolean> {
    // The suggestion follows the stock, so it is fixed here: what is signed is the store that was shown.
    form.setValue('storeId', storeId);
    return (await passes()) && check(transaction());
  }

  async function save(signature: Signature): Promise<void> {
    const { qty } = schema.parse(form.getValues());
    if (!(await submit(transaction(signature)))) return;
    form.clearDraft();
    const moved = t(`moved.${type.value}`, { qty: format.quantity(qty, part?.uom) });
    showToast({ message: t('form.saved', { moved, part: part?.name ?? '' }) });
  }

  return (
    <Screen
      title={t('form.title')}
      subtitle={t('part.transact')}
      scrollRef={scrollRef}
      footer={
        <>
          {error && !quantityRefused && <Notice tone="error" message={error} />}
          <SignButton
            label={t('form.submit')}
            reason={t('form.reason')}
            validate={validate}
            onSigned={save}
          />
        </>
      }
    >
      <AttentionNotice />
      {storesReady && stores.length === 0 && <Notice tone="warning" message={t('form.noStores')} />}
      <FormSection step={1} title={t('form.what')}>
        <SelectField
          label={t('form.part')}
          value={part && `${part.code} · ${part.name}`}
          placeholder={t('form.pickPart')}
          icon="scan"
          error={partChoice.fieldState.error?.message}
          onPress={() => setPicking(true)}
        />
        <ChipGroup
          showLabel
          even={80}
          label={t('form.type')}
          options={types.map((value) => ({ value, label: t(`type.${value}`) }))}
          value={type.value}
          onChange={(value) => choose(type, value)}
        />
        <FormTextField
          control={control}
          name="qty"
          kind="decimal"
          label={part?.uom ? t('form.qtyIn', { uom: part.uom }) : t('form.qty')}
          hint={level && t('form.available', { qty: format.quantity(availableOf(level), part?.uom) })}
          error={quantityRefused ? error : undefined}
          onChangeText={clearError}
        />
      </FormSection>
      <FormSection step={2} title={t('form.where')}>
        <ChipGroup
          showLabel={stores.length > 0}
          label={t('form.store')}
          options={stores.map(({ id, name }) => ({ value: id, label: name }))}
          value={storeId}
          onChange={(id) => choose(storeChoice.field, id)}
          error={storeId ? undefined : storeChoice.fieldState.error?.message}
        />
        <JobField
          value={job.value}
          onChange={(id) => choose(job, id)}
          hint={job.value && type.value === 'receipt' ? t('form.receiptToJob') : undefined}
        />
      </FormSection>
      {part && storeId !== '' && (
        <Section title={t('form.inStore')}>
          <StockFacts part={part} storeId={storeId} />
        </Section>
      )}
      <PartPickerSheet
        open={picking}
        onClose={() => setPicking(false)}
        onPick={({ id }) => {
          choose(partChoice.field, id);
          setPicking(false);
        }}
      />
    </Screen>
  );
}

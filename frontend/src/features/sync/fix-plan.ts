import { type Intent, isPositive, type RecordReader } from '@millwright/domain';
import type { z } from 'zod';
import { requiredText, typedQuantity, typedReading } from '@/src/features/forms/typed-fields';
import { i18n } from '@/src/i18n';
import type { PendingChange } from '@/src/sync/pending-change';

export interface FixField {
  name: string;
  label: string;
  hint?: string;
  kind: 'decimal' | 'text';
  initial: string;
  schema: z.ZodType<string, string>;
}

export interface FixAnswers {
  values: Record<string, string>;
  /** Whether the plan's `option` is chosen. */
  option: boolean;
}

/** What can be changed about a refused change, starting from what it says now. */
export interface FixPlan {
  fields: FixField[];
  option?: string;
  /** The fields of its payload that the answers replace. */
  edit(answers: FixAnswers): object;
}

type Direct = Extract<Extract<Intent, { entity: 'workHistory' }>['payload'], { type: 'direct' }>;

const decimal = (name: string, label: string, initial: string, schema: FixField['schema']): FixField => ({
  ...{ name, label, initial, schema },
  kind: 'decimal',
});

const description = (initial: string): FixField => ({
  name: 'description',
  label: i18n.t('sync:fixing.description'),
  kind: 'text',
  initial,
  schema: requiredText(() => i18n.t('sync:fixing.descriptionMissing')),
});

function directPlan({ partLines = [], ...history }: Direct, records: RecordReader, option?: string): FixPlan {
  const quantities = partLines.map(({ qty, partId = '', nonStockDescription = '' }, index) => {
    const part = records.get('part', partId)?.name ?? nonStockDescription;
    const field = decimal(`line${index}`, i18n.t('sync:fixing.quantityOf', { part }), qty, typedReading);
    return { ...field, hint: i18n.t('sync:fixing.zeroRemoves') };
  });
  return {
    fields: [description(history.description), ...quantities],
    option,
    edit: ({ values, option: withoutFiles }) => ({
      description: values.description,
      partLines: partLines
        .map((line, index) => ({ ...line, qty: values[`line${index}`] ?? line.qty }))
        .filter(({ qty }) => isPositive(qty)),
      ...(withoutFiles && { attachments: [] }),
    }),
  };
}

/** Nothing where no edit could help, which leaves Retry and Discard. */
export function fixPlanOf(change: PendingChange, records: RecordReader): FixPlan | undefined {
  if (change.op !== 'create') return undefined;
  const filesFailed = /^upload|^too_large|^file/.test(change.lastError?.code ?? '');
  const withoutFiles = filesFailed ? i18n.t('sync:fixing.withoutFiles') : undefined;
  switch (change.entity) {
    case 'partLine':
    case 'transaction':
      return {
        fields: [decimal('qty', i18n.t('sync:fixing.quantity'), change.payload.qty, typedQuantity)],
        edit: ({ values }) => values,
      };
    case 'meterReading':
      return {
        fields: [decimal('value', i18n.t('sync:fixing.reading'), change.payload.value, typedReading)],
        option: i18n.t('sync:fixing.reset'),
        edit: ({ values, option }) => ({ ...values, reset: option }),
      };
    case 'workRequest':
      return {
        fields: [description(change.payload.description)],
        option: withoutFiles,
        edit: ({ values, option }) => ({ ...values, ...(option && { photoKeys: [] }) }),
      };
    case 'workHistory':
      return change.payload.type === 'direct' ? directPlan(change.payload, records, withoutFiles) : undefined;
    default:
      return undefined;
  }
}

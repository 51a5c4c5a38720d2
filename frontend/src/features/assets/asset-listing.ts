import { type Asset, assetLabel, sortedByText } from '@millwright/domain';
import type { RowProps } from '@/src/components/row';
import { oncePerTable } from '@/src/hooks/once-per-table';
import { assetPill } from './asset-status';

export const assetSearchText = ({ code, name, location }: Asset): string => `${code} ${name} ${location}`;

export function describeAsset(asset: Asset): RowProps {
  const pill = assetPill(asset);
  return {
    title: assetLabel(asset),
    subtitle: asset.location,
    icon: 'cog',
    tone: pill.tone,
    pill: asset.status === 'active' ? undefined : pill,
  };
}

/** Numbers are padded so that P-2 comes before P-10. */
const sortKey = (text: string): string => text.toLowerCase().replace(/\d+/g, (run) => run.padStart(12, '0'));

const inOrderOf = <Field extends string>(field: Field) =>
  oncePerTable(<T extends Record<Field, string>>(records: readonly T[]): readonly T[] =>
    sortedByText(records, (record) => sortKey(record[field])),
  );

export const inCodeOrder = inOrderOf('code');
export const inNameOrder = inOrderOf('name');

import type { RecordReader } from '@millwright/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Format } from '@/src/data/format';
import { useEngine } from '@/src/data/use-engine';
import { useFormat } from '@/src/data/use-format';

/** What it takes to put a history into words, for the screen or for paper. */
export interface Wording {
  t: TFunction<'histories'>;
  format: Format;
  records: RecordReader;
  nameOf: (userId: string | undefined) => string;
}

/** A record names everyone in full, since it is read and passed on by others. */
export function useWording(): Wording {
  const { t } = useTranslation('histories');
  const format = useFormat();
  return { t, format, records: useEngine().records, nameOf: (id) => (id ? format.fullName(id) : '') };
}

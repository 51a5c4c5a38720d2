import { costOf, isLong, type PartLine, type Task, type TimeEntry } from '@millwright/domain';
import { dotted } from '@/src/components/dotted';
import type { Wording } from './use-wording';

interface TimeWords {
  name: string;
  span: string;
  duration: string;
  rate: string;
  amount: string;
  remark: string;
}

export function describeTime({ t, format, nameOf }: Wording, entry: TimeEntry): TimeWords {
  const { startAt, endAt, stoppedBy, userId } = entry;
  const end = format.day(startAt) === format.day(endAt) ? format.time(endAt) : format.dateTime(endAt);
  return {
    name: nameOf(userId),
    span: `${format.dateTime(startAt)} – ${end}`,
    duration: format.minutes(entry.minutes),
    rate: format.money(entry.labourRate),
    amount: format.money(costOf([entry], []).cost),
    remark: dotted([
      entry.overlaps && t('record.overlaps'),
      isLong(entry) && t('record.long'),
      stoppedBy && stoppedBy !== userId && t('record.stoppedBy', { name: nameOf(stoppedBy) }),
    ]),
  };
}

interface PartWords {
  name: string;
  code?: string;
  movement: string;
  quantity: string;
  price: string;
  amount: string;
}

export function describePart({ t, format, records }: Wording, line: PartLine): PartWords {
  const part = line.partId ? records.get('part', line.partId) : undefined;
  return {
    name: part?.name ?? line.nonStockDescription ?? t('record.unknownPart'),
    code: part?.code,
    movement: line.partId ? t(`record.partAction.${line.action}`) : t('record.nonStock'),
    quantity: format.quantity(line.qty, part?.uom),
    price: format.money(line.unitCost),
    amount: format.money(costOf([], [line]).cost),
  };
}

export const taskNotes = ({ nameOf }: Wording, { notes = [] }: Task): string[] =>
  notes.map(({ userId, text }) => `${nameOf(userId)}: ${text}`);

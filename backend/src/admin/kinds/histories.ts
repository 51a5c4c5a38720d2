import { limits } from '@millwright/domain';

import { code, date, money, text, whenNew, wholeNumber, yesNo } from '../cells/columns';
import { importLimits } from '../import/limits';
import type { KindDescription } from './kind';

const columns = {
  reference: code('The key, if your records have one. A row without one is known by its content'),
  asset: whenNew(code("The asset's code")),
  completedAt: whenNew(date('A date alone means the start of that day')),
  description: whenNew(text('What the work was', limits.longText)),
  cause: text('What was wrong', limits.longText),
  actionTaken: text('What put it right', limits.longText),
  downtimeMinutes: wholeNumber<number>(`0 to ${limits.downtimeMinutes}`, 0, limits.downtimeMinutes),
  cost: money('The total, rounded to two places. A credit is negative'),
  planned: yesNo('Work that is not planned counts as a repair'),
};

export type HistoryColumns = typeof columns;

export const histories: KindDescription<HistoryColumns> = {
  name: 'histories',
  about: 'Past work, taken as approved',
  columns,
  rowLimit: importLimits.historyRows,
};

import Big from 'big.js';

import type { PartLine } from '../parts/records';
import type { TimeEntry } from '../time/records';
import { type Decimal, sum, toMoney } from '../values/decimal';

export interface Cost {
  labourCost: Decimal;
  partsCost: Decimal;
  cost: Decimal;
}

const chargeSign = { issue: 1, return: -1, reserve: 0 } as const;

/** Labour and parts are each summed exactly and rounded once. */
export function costOf(
  timeEntries: readonly Pick<TimeEntry, 'minutes' | 'labourRate'>[],
  partLines: readonly Pick<PartLine, 'action' | 'qty' | 'unitCost'>[],
): Cost {
  const labourCost = toMoney(
    sum(timeEntries.map(({ minutes, labourRate }) => Big(labourRate).times(minutes))).div(60),
  );
  const partsCost = toMoney(
    sum(partLines.map(({ action, qty, unitCost }) => Big(qty).times(unitCost).times(chargeSign[action]))),
  );
  return { labourCost, partsCost, cost: toMoney(sum([labourCost, partsCost])) };
}

/** An import with no cost column gives zero, which is not a cost of nothing. */
export const hasKnownCost = ({ imported, cost }: { imported?: boolean; cost: Decimal }): boolean =>
  !imported || !Big(cost).eq(0);

import Big from 'big.js';

import { type Decimal, subtract } from '../values/decimal';
import type { Meter } from './records';

/** Usage left until the meter raises its next job. */
export const usageLeft = ({ nextTriggerAt, lastValue }: Meter): Decimal | undefined =>
  nextTriggerAt && subtract(nextTriggerAt, lastValue);

/** A rise of more than two service intervals, which is more often a slip of the finger than true. */
export const isLargeJump = ({ lastValue, triggerInterval }: Meter, value: Decimal): boolean =>
  triggerInterval !== undefined && Big(value).minus(lastValue).gt(Big(triggerInterval).times(2));

/** The first trigger above a reading that has reached the present one. */
export function triggerAfter(value: Decimal, trigger: Decimal, interval: Decimal): Decimal {
  const pastLastTrigger = Big(value).minus(trigger).mod(interval);
  return Big(value).minus(pastLastTrigger).plus(interval).toFixed();
}

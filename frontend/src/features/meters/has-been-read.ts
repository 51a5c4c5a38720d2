import { isPositive, type Meter } from '@millwright/domain';

/** An imported meter may have a last value with no date. */
export const hasBeenRead = ({ lastAt, lastValue }: Meter): boolean =>
  lastAt !== undefined || isPositive(lastValue);

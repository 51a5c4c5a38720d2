import Big from 'big.js';

/** An exact number as text, such as "10.00". Arithmetic on it never passes through a float. */
export type Decimal = string;

export const sum = (values: readonly Big.BigSource[]): Big =>
  values.reduce<Big>((total, value) => total.plus(value), Big(0));

export const add = (a: Decimal, b: Decimal): Decimal => Big(a).plus(b).toFixed();

export const subtract = (a: Decimal, b: Decimal): Decimal => Big(a).minus(b).toFixed();

export const compare = (a: Decimal, b: Decimal): number => Big(a).cmp(b);

export const isPositive = (value: Decimal): boolean => Big(value).gt(0);

export const smaller = (a: Decimal, b: Decimal): Decimal => (compare(a, b) <= 0 ? a : b);

/** The shortest spelling: "2.50" becomes "2.5". */
export const toQuantity = (value: Big.BigSource): Decimal => Big(value).toFixed();

/** Rounds half up to two places. Rounding comes first so that a tiny credit is not "-0.00". */
export const toMoney = (value: Big.BigSource): Decimal => Big(value).round(2, Big.roundHalfUp).toFixed(2);

/** A price keeps every place it has, and shows at least two. */
export const toPrice = (value: Big.BigSource): Decimal =>
  Big(value).round(2).eq(value) ? toMoney(value) : toQuantity(value);

/** "4812.50" becomes "4,812.50". */
export const withThousands = (value: Decimal): string =>
  value.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

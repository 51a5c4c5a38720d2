/** A moment as ISO 8601 in UTC with milliseconds, so that text order is time order. */
export type Instant = string;

export const minuteMs = 60_000;
export const dayMs = 24 * 60 * minuteMs;

export const toInstant = (moment: number | string | Date): Instant => new Date(moment).toISOString();

export const shift = (instant: Instant, ms: number): Instant => toInstant(Date.parse(instant) + ms);

export const msBetween = (from: Instant, to: Instant): number => Date.parse(to) - Date.parse(from);

export const earlier = (a: Instant, b: Instant): Instant => (a <= b ? a : b);

export const later = (a: Instant, b: Instant): Instant => (a >= b ? a : b);

/** Plain code-unit order, which is the same on every device and in both databases. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Works out each item's key once, and not at every comparison. */
export const sortedByText = <T>(items: readonly T[], keyOf: (item: T) => string): T[] =>
  items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ item }) => item);

import { fromSiteClock, siteClock, siteDay } from '@millwright/domain';

export type DateTimeMode = 'date' | 'datetime';

export interface DateTimeInputProps {
  label: string;
  /** `date` deals in YYYY-MM-DD, and `datetime` in ISO instants shown on the site's clock. */
  mode: DateTimeMode;
  value: string | undefined;
  onChange(value: string | undefined): void;
  timeZone: string;
  clearable?: boolean;
  error?: string;
  hint?: string;
  testID?: string;
}

/** Where a picker starts. Noon keeps a date on its own day whatever the clocks do. */
export function toPickerDate(value: string | undefined, mode: DateTimeMode, timeZone: string): Date {
  if (!value) return new Date();
  return new Date(mode === 'date' ? fromSiteClock(`${value}T12:00`, timeZone) : value);
}

export function fromPickerDate(date: Date, mode: DateTimeMode, timeZone: string): string {
  if (mode === 'date') return siteDay(date.toISOString(), timeZone);
  // A picker keeps the seconds of the value that it started from, which the user never saw.
  const minute = new Date(date);
  minute.setUTCSeconds(0, 0);
  return minute.toISOString();
}

export function describeValue(value: string, mode: DateTimeMode, timeZone: string): string {
  const clock = siteClock(toPickerDate(value, mode, timeZone).toISOString(), timeZone);
  return clock.format(mode === 'date' ? 'ddd D MMM YYYY' : 'ddd D MMM YYYY, HH:mm');
}

import {
  addDays,
  type Decimal,
  endOfSiteDay,
  type Instant,
  type RecordReader,
  type Site,
  siteClock,
  siteDay,
  toInstant,
  toPrice,
  withThousands,
} from '@millwright/domain';
import { i18n } from '../i18n';

export interface Format {
  money(amount: Decimal): string;
  quantity(amount: Decimal, unit?: string): string;
  minutes(count: number): string;
  time(at: Instant): string;
  day(at: Instant): string;
  dateTime(at: Instant): string;
  /** Also takes YYYY-MM. */
  month(at: string): string;
  due(at: Instant): string;
  /** "you" for oneself. */
  personName(userId: string | undefined): string;
  fullName(userId: string | undefined): string;
}

const symbols = new Map<string, string>();

/** Only the symbol comes from Intl, which would round an exact decimal through a float. */
function symbolOf(currency: string): string {
  const symbol =
    symbols.get(currency) ??
    new Intl.NumberFormat('en', { style: 'currency', currency }).format(0).replace(/[\d.]+/, '');
  symbols.set(currency, symbol);
  return symbol;
}

function minutes(count: number): string {
  const [hours, rest] = [Math.floor(count / 60), count % 60];
  const key = hours === 0 ? 'minutes' : rest === 0 ? 'hours' : 'hoursAndMinutes';
  return i18n.t(`sync:format.${key}`, { hours: withThousands(String(hours)), minutes: rest });
}

/** Words and figures as this user reads them, with times in the site's zone. */
export function formatFor(records: RecordReader, myId: string, { timeZone, currency }: Site): Format {
  const show = (at: Instant, pattern: string): string => siteClock(at, timeZone).format(pattern);
  const time = (at: Instant): string => show(at, 'HH:mm');
  const day = (at: Instant): string => show(at, 'D MMM YYYY');
  const fullName = (userId: string | undefined): string =>
    records.get('user', userId ?? '')?.name ?? i18n.t('sync:format.someone');

  return {
    minutes,
    time,
    day,
    fullName,
    money: (amount) => withThousands(toPrice(amount)).replace(/^-?/, (sign) => sign + symbolOf(currency)),
    quantity: (amount, unit) => `${withThousands(amount)} ${unit ?? ''}`.trim(),
    dateTime: (at) => show(at, 'D MMM YYYY, HH:mm'),
    month: (at) => show(at.includes('T') ? at : `${at.slice(0, 7)}-15T12:00:00.000Z`, 'MMM YYYY'),
    personName: (userId) => (userId === myId ? i18n.t('sync:format.you') : fullName(userId)),
    due(at) {
      const [today, dueDay] = [siteDay(toInstant(Date.now()), timeZone), siteDay(at, timeZone)];
      if (dueDay === addDays(today, 1)) return i18n.t('sync:format.tomorrow');
      if (dueDay === addDays(today, -1)) return i18n.t('sync:format.yesterday');
      if (dueDay !== today) return dueDay.startsWith(today.slice(0, 4)) ? show(at, 'D MMM') : day(at);
      const isAllDay = at === endOfSiteDay(today, timeZone);
      return isAllDay ? i18n.t('sync:format.today') : i18n.t('sync:format.todayAt', { time: time(at) });
    },
  };
}

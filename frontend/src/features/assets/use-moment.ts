import { type Instant, siteDay, toInstant } from '@millwright/domain';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';

/** A time of day, with its date unless that is today at the site. */
export function useMoment(): (instant: Instant) => string {
  const format = useFormat();
  const { timeZone } = useMe().site;
  return (instant) =>
    siteDay(instant, timeZone) === siteDay(toInstant(Date.now()), timeZone)
      ? format.time(instant)
      : format.dateTime(instant);
}

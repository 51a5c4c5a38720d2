import { type Instant, siteDay, toInstant } from '@millwright/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';

interface When {
  /** The time alone if it is today's. */
  moment(at: Instant): string;
  span(startAt: Instant, endAt: Instant): string;
}

export function useWhen(): When {
  const { t } = useTranslation('work');
  const format = useFormat();
  const { timeZone } = useMe().site;
  return useMemo(() => {
    const seenFrom = (other: Instant, at: Instant): string =>
      siteDay(other, timeZone) === siteDay(at, timeZone) ? format.time(at) : format.dateTime(at);
    const moment = (at: Instant): string => seenFrom(toInstant(Date.now()), at);
    return {
      moment,
      span: (startAt, endAt) => t('time.span', { from: moment(startAt), to: seenFrom(startAt, endAt) }),
    };
  }, [t, format, timeZone]);
}

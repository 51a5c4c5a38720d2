import { toInstant, type Instant } from '@millwright/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { onForegroundChange } from '@/src/device/connectivity';

const staleMs = 60_000;

/** The time when the screen last came into view, to the minute. It does not tick, so nothing runs at rest. */
export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => {
        const moment = Date.now();
        setNow((shown) => (Math.abs(moment - shown) < staleMs ? shown : moment));
      };
      refresh();
      return onForegroundChange(refresh);
    }, []),
  );
  return toInstant(now);
}

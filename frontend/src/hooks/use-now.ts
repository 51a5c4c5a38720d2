import { toInstant, type Instant } from '@millwright/domain';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { onForegroundChange } from '@/src/device/connectivity';

const staleMs = 60_000;

/** The time when the screen last came into view, to the minute. It does not tick, so nothing runs at rest. */
export function useNow(): Instant {
  const navigation = useNavigation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refresh = (): void => {
      if (Math.abs(Date.now() - now) >= staleMs) setNow(Date.now());
    };
    const stops = [navigation.addListener('focus', refresh), onForegroundChange(refresh)];
    return () => stops.forEach((stop) => stop());
  }, [navigation, now]);
  return toInstant(now);
}

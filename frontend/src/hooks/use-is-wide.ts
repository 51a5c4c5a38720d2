import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from '@/src/theme/tokens';

function subscribe(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isWide = (): boolean => Dimensions.get('window').width >= sizes.wide;

/** Whether there is room for the sidebar and for a list beside its detail. */
export function useIsWide(): boolean {
  return useSyncExternalStore(subscribe, isWide);
}

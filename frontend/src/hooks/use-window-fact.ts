import { useSyncExternalStore } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Renders again only when the answer changes, not at every step of a resize. */
export function useWindowFact(holds: (window: ScaledSize) => boolean): boolean {
  return useSyncExternalStore(subscribe, () => holds(Dimensions.get('window')));
}

import { useSegments } from 'expo-router';

export interface Place {
  /** The route on top, without its group: `index`, `work`, `job/[id]/review`. */
  route: string;
  onTab: boolean;
}

export function usePlace(): Place {
  const segments: readonly string[] = useSegments();
  const onTab = segments.length === 0 || segments[0] === '(tabs)';
  return { route: (onTab ? segments[1] : segments.join('/')) ?? 'index', onTab };
}

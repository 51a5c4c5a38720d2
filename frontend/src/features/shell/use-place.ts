import { type Href, router, useSegments } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

export interface Place {
  /** The route on top, without its group: `index`, `work`, `job/[id]/review`. */
  route: string;
  /** From a detail screen it closes what is open, so that the stack does not grow all shift. */
  open(href: Href): void;
}

export function usePlace(): Place {
  const segments: readonly string[] = useSegments();
  const onTab = segments.length === 0 || segments[0] === '(tabs)';

  // Read at the press, so that opening a screen need not draw every link again.
  const way = useRef(router.navigate);
  useEffect(() => {
    way.current = onTab ? router.navigate : router.dismissTo;
  }, [onTab]);
  const open = useCallback((href: Href) => way.current(href), []);

  return { route: (onTab ? segments[1] : segments.join('/')) ?? 'index', open };
}

import type { ReactNode } from 'react';
import { useDrawnCount } from '@/src/hooks/use-drawn-count';

/** Draws what lies below the fold once the top of its screen has been painted. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDrawnCount(1, 0, 1) > 0 ? children : null;
}

import type { ReactNode } from 'react';

/** On a phone, the navigator's `freezeOnBlur` already rests the screens that are out of view. */
export function Dormant({ children }: { children: ReactNode }): ReactNode {
  return children;
}

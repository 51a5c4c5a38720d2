import { sizes } from '@/src/theme/tokens';
import { useWindowFact } from './use-window-fact';

/** Whether there is room for the sidebar and for a list beside its detail. */
export function useIsWide(): boolean {
  return useWindowFact(({ width }) => width >= sizes.wide);
}

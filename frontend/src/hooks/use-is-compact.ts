import { sizes } from '@/src/theme/tokens';
import { useWindowFact } from './use-window-fact';

/** Whether the window is so small that the bars around the content must give up what they can. */
export function useIsCompact(): boolean {
  return useWindowFact(({ width, height }) => width < sizes.compactWidth || height < sizes.compactHeight);
}

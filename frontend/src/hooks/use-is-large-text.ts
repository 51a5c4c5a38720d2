import { useFontScale } from '@/src/theme/font-scale';

/** Whether text is so large that a row's words need its whole width. */
export function useIsLargeText(): boolean {
  return useFontScale() >= 1.5;
}

import type { Haptics } from './haptics';

function vibrate(pattern: number[]): void {
  // Safari cannot vibrate, and Chromium logs an error for a page that nobody has touched yet.
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(pattern);
}

export const haptics: Haptics = {
  tick: () => vibrate([10]),
  right: () => vibrate([60]),
  wrong: () => vibrate([120, 70, 120, 70, 120]),
};

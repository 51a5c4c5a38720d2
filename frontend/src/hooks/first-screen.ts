import { useEffect } from 'react';

const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

const stepMs = 40;
const longestIdleWaitMs = 500;
/** Work must still be sent if no screen ever manages to draw. */
const mostStepsUnshown = 75;
const stepsOnceShown = 5;

let shown = false;

export function useMarkScreenShown(): void {
  useEffect(() => void (shown = true), []);
}

/** Lets the first screen draw. It waits in short steps, so that on a slow phone it waits longer. */
export async function afterFirstScreen(): Promise<void> {
  for (let step = 0; !shown && step < mostStepsUnshown; step++) await pause(stepMs);
  for (let step = 0; step < stepsOnceShown; step++) await pause(stepMs);
}

/** Resolves when no tap or frame is waiting. Safari cannot tell, and there a short pause leaves room for one. */
export const whenIdle = (): Promise<unknown> =>
  'requestIdleCallback' in globalThis
    ? new Promise((resolve) => requestIdleCallback(resolve, { timeout: longestIdleWaitMs }))
    : pause(stepMs / 2);

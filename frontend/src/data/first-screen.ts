export const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Lets the first screen draw. It waits in short steps, so that on a slow phone it waits longer. */
export async function afterFirstScreen(): Promise<void> {
  for (let step = 0; step < 10; step++) await pause(40);
}

import { startTransition, useEffect, useState } from 'react';

/** How many of `total` things to draw: the `first` at once, and the rest in batches that yield to a tap. */
export function useDrawnCount(total: number, first: number, batch: number): number {
  const [drawn, setDrawn] = useState(first);
  if (drawn < first) setDrawn(first);
  const more = drawn < total;
  useEffect(() => {
    if (!more) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(drawn + batch)));
    return () => cancelAnimationFrame(frame);
  }, [more, drawn, batch]);
  return drawn;
}

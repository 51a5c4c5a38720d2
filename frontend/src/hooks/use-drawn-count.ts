import { useEffect, useState } from 'react';

/** How many of `total` things to draw: the `first` at once, and a batch more after each painted frame. */
export function useDrawnCount(total: number, first: number, batch: number): number {
  const [drawn, setDrawn] = useState(first);
  if (drawn < first) setDrawn(first);
  const more = drawn < total;
  useEffect(() => {
    if (!more) return undefined;
    // Not a transition, which React can retry without end if the screen is frozen meanwhile.
    let painted: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (painted = setTimeout(() => setDrawn(drawn + batch))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(painted);
    };
  }, [more, drawn, batch]);
  return drawn;
}

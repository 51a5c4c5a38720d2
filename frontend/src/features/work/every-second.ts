export const secondMs = 1000;

type Listener = (now: number) => void;

const listeners = new Set<Listener>();
let next: ReturnType<typeof setTimeout> | undefined;

/** Each beat is a whole number of seconds after the first, so that a slow frame skips none. */
function beatFrom(began: number): void {
  const now = began + Math.round((Date.now() - began) / secondMs) * secondMs;
  next = setTimeout(() => beatFrom(began), now + secondMs - Date.now());
  for (const listener of listeners) listener(now);
}

/** One beat for all who listen, so that a whole crew's timers cost one frame a second. */
export function everySecond(listener: Listener): () => void {
  listeners.add(listener);
  if (listeners.size === 1) beatFrom(Date.now());
  else listener(Date.now());
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(next);
  };
}

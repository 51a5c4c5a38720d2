/** How long a code must be out of the camera's sight before it counts as shown again. */
const OUT_OF_SIGHT_MS = 2500;

export interface Sightings {
  /** Notes that the camera sees `code`, and says whether it has just come into view. */
  isNew(code: string, nowMs: number): boolean;
  forget(): void;
}

/** A camera reports every code in view several times a second; each should count once. */
export function trackSightings(): Sightings {
  const lastSeen = new Map<string, number>();
  return {
    isNew(code, nowMs) {
      for (const [seen, atMs] of lastSeen) {
        if (nowMs - atMs > OUT_OF_SIGHT_MS) lastSeen.delete(seen);
      }
      const isNew = !lastSeen.has(code);
      lastSeen.set(code, nowMs);
      return isNew;
    },
    forget: () => lastSeen.clear(),
  };
}

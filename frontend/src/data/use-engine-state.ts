import { useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';
import type { Engine } from '../sync/engine';
import { useEngine } from './use-engine';

/** For a value that is cheap to read, and keeps its identity while it is unchanged. */
export function useEngineState<T>(read: (engine: Engine) => T): T {
  const engine = useEngine();
  return useSyncExternalStore(engine.subscribe, () => read(engine));
}

/** A reader that runs only when `versionOf` changes, and gives its old result while the new one is alike. */
export function steadyReader<T>(read: () => T, versionOf: () => unknown): () => T {
  let last: { version: unknown; value: T } | undefined;
  return () => {
    const version = versionOf();
    if (last && last.version === version) return last.value;
    const value = read();
    last = { version, value: last && shallow(last.value, value) ? last.value : value };
    return last.value;
  };
}

/** For a small object that `read`, which must be stable, builds anew each time. */
export function useEngineFields<T>(read: (engine: Engine) => T): T {
  const engine = useEngine();
  const steady = useMemo(() => steadyReader(() => read(engine), Symbol), [engine, read]);
  return useSyncExternalStore(engine.subscribe, steady);
}

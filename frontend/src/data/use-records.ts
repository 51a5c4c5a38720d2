import type { Entity, Lookup, MemoryRecords, RecordOf } from '@millwright/domain';
import { type DependencyList, useMemo, useSyncExternalStore } from 'react';
import { useEngine } from './use-engine';
import { steadyReader, useEngineState } from './use-engine-state';

const none: readonly never[] = [];

export const useRecord = <E extends Entity>(entity: E, id: string | undefined): RecordOf<E> | undefined =>
  useEngineState(({ records }) => (id === undefined ? undefined : records.get(entity, id)));

export const useList = <E extends Entity>(
  entity: E,
  lookup: Lookup,
  key: string | undefined,
): readonly RecordOf<E>[] =>
  useEngineState(({ records }) => (key === undefined ? none : records.list(entity, lookup, key)));

export const useAll = <E extends Entity>(entity: E): readonly RecordOf<E>[] =>
  useEngineState(({ records }) => records.all(entity));

/** Runs again when records or `deps` change, and draws again only if the result differs shallowly. */
export function useSelect<T>(select: (records: MemoryRecords) => T, deps: DependencyList): T {
  const engine = useEngine();
  const read = useMemo(
    () =>
      steadyReader(
        () => select(engine.records),
        () => engine.revision,
      ),
    // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- the caller lists what `select` reads
    [engine, ...deps],
  );
  return useSyncExternalStore(engine.subscribe, read);
}

/** Until these tables are whole, a missing record means "loading" and not "there is none". */
export const useReady = (...entities: Entity[]): boolean =>
  useEngineState((engine) => entities.every((entity) => engine.holds(entity)));

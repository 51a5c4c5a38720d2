import type { Entity, RecordOf } from './entities';
import type { Lookup } from './lookups';

/** One site's records, as a handler or a screen reads them. Records are never mutated. */
export interface RecordReader {
  /** False on a device, where a missing record may exist all the same. */
  readonly complete: boolean;
  get<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined;
  /** In no particular order. */
  list<E extends Entity>(entity: E, lookup: Lookup, key: string): readonly RecordOf<E>[];
}

/** A record's new state. With no record, its removal. */
export type Write = { [E in Entity]: { entity: E; id: string; record: RecordOf<E> | undefined } }[Entity];

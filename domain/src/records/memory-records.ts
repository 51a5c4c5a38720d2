import type { Entity, RecordOf } from './entities';
import { type Lookup, lookupKey } from './lookups';
import type { RecordReader, Write } from './reader';

type AnyRecord = RecordOf<Entity>;

/** Records by id, listed through an array that keeps its identity until one of them changes. */
class Bucket {
  readonly byId = new Map<string, AnyRecord>();
  private listed?: readonly AnyRecord[];

  list(): readonly AnyRecord[] {
    return (this.listed ??= [...this.byId.values()]);
  }

  set(id: string, record: AnyRecord | undefined): void {
    if (record) this.byId.set(id, record);
    else this.byId.delete(id);
    this.listed = undefined;
  }
}

type Index = Map<string, Bucket>;

interface Table {
  rows: Bucket;
  /** Built on first use, so that loading a large site pays for no index that nobody reads. */
  indexes: Map<Lookup, Index>;
}

const none: readonly never[] = [];

function file(index: Index, key: string | undefined, id: string, record: AnyRecord | undefined): void {
  if (key === undefined) return;
  const bucket = index.get(key) ?? new Bucket();
  bucket.set(id, record);
  if (bucket.byId.size > 0) index.set(key, bucket);
  else index.delete(key);
}

/** An indexed set of records in memory. Unchanged lists keep their identity, which suits React. */
export class MemoryRecords implements RecordReader {
  private readonly tables = new Map<Entity, Table>();

  constructor(readonly complete: boolean) {}

  get<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    return this.tables.get(entity)?.rows.byId.get(id) as RecordOf<E> | undefined;
  }

  all<E extends Entity>(entity: E): readonly RecordOf<E>[] {
    return (this.tables.get(entity)?.rows.list() ?? none) as readonly RecordOf<E>[];
  }

  list<E extends Entity>(entity: E, lookup: Lookup, key: string): readonly RecordOf<E>[] {
    const table = this.tables.get(entity);
    if (!table) return none;
    let index = table.indexes.get(lookup);
    if (!index) {
      index = new Map();
      for (const record of table.rows.list())
        file(index, lookupKey<Entity>(lookup, entity, record), record.id, record);
      table.indexes.set(lookup, index);
    }
    return (index.get(key)?.list() ?? none) as readonly RecordOf<E>[];
  }

  set<E extends Entity>(entity: E, id: string, record: RecordOf<E> | undefined): void {
    let table = this.tables.get(entity);
    if (!table) this.tables.set(entity, (table = { rows: new Bucket(), indexes: new Map() }));
    const before = table.rows.byId.get(id);
    if (before === record) return;
    table.rows.set(id, record);
    for (const [lookup, index] of table.indexes) {
      const oldKey = before && lookupKey<Entity>(lookup, entity, before);
      const newKey = record && lookupKey(lookup, entity, record);
      if (oldKey !== newKey) file(index, oldKey, id, undefined);
      file(index, newKey, id, record);
    }
  }

  write(writes: Iterable<Write>): void {
    for (const { entity, id, record } of writes) this.set(entity, id, record);
  }
}

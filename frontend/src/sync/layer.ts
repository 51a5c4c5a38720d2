import {
  type Entity,
  type Lookup,
  MemoryRecords,
  type RecordOf,
  type RecordReader,
  type Write,
} from '@millwright/domain';

/** Writes laid over other records, and indexed, so that thousands of them slow no lookup. */
export class Layer implements RecordReader {
  readonly complete = false;
  private readonly own = new MemoryRecords(false);
  private readonly written = new Map<Entity, Map<string, Write>>();

  constructor(private readonly below: RecordReader) {}

  covers(entity: Entity, id: string): boolean {
    return this.written.get(entity)?.has(id) ?? false;
  }

  get<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    return (this.covers(entity, id) ? this.own : this.below).get(entity, id);
  }

  list<E extends Entity>(entity: E, lookup: Lookup, key: string): readonly RecordOf<E>[] {
    return this.over(entity, this.below.list(entity, lookup, key), this.own.list(entity, lookup, key));
  }

  /** A whole table, given the whole of the one below. */
  all<E extends Entity>(entity: E, below: readonly RecordOf<E>[]): readonly RecordOf<E>[] {
    return this.over(entity, below, this.own.all(entity));
  }

  write(write: Write): void {
    const { entity, id, record } = write;
    this.written.set(entity, (this.written.get(entity) ?? new Map<string, Write>()).set(id, write));
    this.own.set(entity, id, record);
  }

  writes(): Write[] {
    return [...this.written.values()].flatMap((writes) => [...writes.values()]);
  }

  private over<T extends { id: string }>(
    entity: Entity,
    below: readonly T[],
    own: readonly T[],
  ): readonly T[] {
    const written = this.written.get(entity);
    return written ? [...below.filter(({ id }) => !written.has(id)), ...own] : below;
  }
}

import { refuse } from '../changes/refusal';
import type { Entity, RecordOf } from './entities';
import { type Lookup, lookupKey } from './lookups';
import type { RecordReader, Write } from './reader';

/** Thrown where a device lacks a record that a rule needs, leaving the decision to the server. */
export class NotOnDevice extends Error {}

/** Writes laid over other records. Dropping it leaves no trace, which makes a change all or nothing. */
export class StagedRecords implements RecordReader {
  readonly complete: boolean;
  private readonly staged = new Map<Entity, Map<string, Write>>();

  constructor(private readonly below: RecordReader) {
    this.complete = below.complete;
  }

  get<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    const write = this.staged.get(entity)?.get(id);
    return write ? (write.record as RecordOf<E> | undefined) : this.below.get(entity, id);
  }

  list<E extends Entity>(entity: E, lookup: Lookup, key: string): readonly RecordOf<E>[] {
    const below = this.below.list(entity, lookup, key);
    const staged = this.staged.get(entity);
    if (!staged) return below;
    const listed = below.filter(({ id }) => !staged.has(id));
    for (const write of staged.values()) {
      const record = write.record as RecordOf<E> | undefined;
      if (record && lookupKey(lookup, entity, record) === key) listed.push(record);
    }
    return listed;
  }

  need<E extends Entity>(entity: E, id: string): RecordOf<E> {
    return this.get(entity, id) ?? this.missing(entity);
  }

  /** Ends a change for want of a record: the server refuses it, and a device leaves it to the server. */
  missing(entity: Entity): never {
    if (this.complete) refuse('not_found', { entity });
    throw new NotOnDevice();
  }

  /** Adds a record, refusing an id that is taken so that nothing is overwritten or counted twice. */
  create<E extends Entity>(entity: E, record: RecordOf<E>): void {
    if (this.get(entity, record.id)) refuse('already_exists', { entity });
    this.put(entity, record);
  }

  put<E extends Entity>(entity: E, record: RecordOf<E>): void {
    this.stage({ entity, id: record.id, record } as Write);
  }

  remove(entity: Entity, id: string): void {
    this.stage({ entity, id, record: undefined });
  }

  writes(): Write[] {
    const all: Write[] = [];
    for (const writes of this.staged.values()) for (const write of writes.values()) all.push(write);
    return all;
  }

  private stage(write: Write): void {
    const writes = this.staged.get(write.entity) ?? new Map<string, Write>();
    this.staged.set(write.entity, writes.set(write.id, write));
  }
}

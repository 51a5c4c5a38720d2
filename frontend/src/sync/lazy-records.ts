import { type Entity, type Lookup, MemoryRecords, type RecordOf } from '@millwright/domain';
import { packedBy, type PackedTable } from './packed-table';

interface Unread {
  table: PackedTable;
  /** Written or removed since the table was packed. */
  outdated: Set<string>;
}

/** Parses stored records as they are asked for, so that a large site opens as soon as a small one. */
export class LazyRecords extends MemoryRecords {
  private readonly unread = new Map<Entity, Unread>();

  constructor() {
    super(false);
  }

  /** For a table that is still empty. */
  fill(entity: Entity, table: PackedTable): void {
    if (table.rowsLeft > 0) this.unread.set(entity, { table, outdated: new Set() });
  }

  override get<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    const record = super.get(entity, id);
    if (record || this.unread.get(entity)?.outdated.has(id)) return record;
    this.unpackFor(entity, 'id', id);
    return super.get(entity, id);
  }

  override list<E extends Entity>(entity: E, lookup: Lookup, key: string): readonly RecordOf<E>[] {
    this.unpackFor(entity, lookup, key);
    return super.list(entity, lookup, key);
  }

  override all<E extends Entity>(entity: E): readonly RecordOf<E>[] {
    this.unpack(entity, Infinity);
    return super.all(entity);
  }

  override set<E extends Entity>(entity: E, id: string, record: RecordOf<E> | undefined): void {
    this.unread.get(entity)?.outdated.add(id);
    super.set(entity, id, record);
  }

  /** Parses nothing, and so may count a few too many. */
  roughCount(entity: Entity): number {
    return super.all(entity).length + (this.unread.get(entity)?.table.rowsLeft ?? 0);
  }

  /** Parses so many rows ahead of need, and says whether any were left. */
  unpack(entity: Entity, rows: number): boolean {
    return this.takeIn(entity, (table) => table.take(rows));
  }

  private unpackFor(entity: Entity, by: 'id' | Lookup, key: string): void {
    this.takeIn(entity, (table) =>
      packedBy[entity]?.includes(by) ? table.takeAround(key) : table.take(Infinity),
    );
  }

  private takeIn(entity: Entity, take: (table: PackedTable) => RecordOf<Entity>[]): boolean {
    const unread = this.unread.get(entity);
    if (!unread) return false;
    for (const row of take(unread.table)) if (!unread.outdated.has(row.id)) super.set(entity, row.id, row);
    if (unread.table.rowsLeft === 0) this.unread.delete(entity);
    return true;
  }
}

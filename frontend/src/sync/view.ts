import type { Entity, RecordOf, RecordReader, Write } from '@millwright/domain';
import { Layer } from './layer';
import { LazyRecords } from './lazy-records';
import type { PackedTable } from './packed-table';

export interface StoredTable {
  entity: Entity;
  packed: PackedTable;
  /** What has changed since it was packed. */
  writes: Write[];
}

const asItStands = (records: RecordReader, { entity, id }: Write): Write =>
  ({ entity, id, record: records.get(entity, id) }) as Write;

/** What screens show: the server's copy, with the queue's effects on top. */
export class View {
  readonly records = new LazyRecords();
  /** Rises whenever `records` change. */
  revision = 0;
  /** The tables that the server has sent anything of. */
  readonly entities = new Set<Entity>();
  /** The server's own records, kept apart only where the queue has changed them. */
  private beneath = new Layer(this.records);

  /** The server's copy, without the queue. */
  get copy(): RecordReader {
    return this.beneath;
  }

  table<E extends Entity>(entity: E): readonly RecordOf<E>[] {
    return this.beneath.all(entity, this.records.all(entity));
  }

  /** Adds a new change's effects to those of the queue. */
  overlay(writes: readonly Write[]): void {
    for (const write of writes) {
      if (!this.beneath.covers(write.entity, write.id)) this.beneath.write(asItStands(this.records, write));
      this.show(write);
    }
  }

  /** Takes in a table from the disk. The queue's effects were worked out without it, and go until the next `replay`. */
  load({ entity, packed, writes }: StoredTable): void {
    this.replay([], () => []);
    this.entities.add(entity);
    this.records.fill(entity, packed);
    this.records.write(writes);
    this.revision += 1;
  }

  /** Changes the server's copy. What the queue covers stays as it was until the next `replay`. */
  receive(writes: Iterable<Write>): void {
    for (const write of writes) {
      this.entities.add(write.entity);
      if (this.beneath.covers(write.entity, write.id)) this.beneath.write(write);
      else this.show(write);
    }
  }

  /** Works the queue's effects out afresh over the server's copy. */
  replay<T>(changes: Iterable<T>, effectsOf: (records: RecordReader, change: T) => readonly Write[]): void {
    const replayed = new Layer(this.beneath);
    for (const change of changes) for (const write of effectsOf(replayed, change)) replayed.write(write);

    const effects = replayed.writes();
    const beneath = new Layer(this.records);
    for (const write of effects) beneath.write(asItStands(this.beneath, write));
    for (const write of this.beneath.writes()) if (!replayed.covers(write.entity, write.id)) this.show(write);
    for (const write of effects) this.show(write);
    this.beneath = beneath;
  }

  /** A record that says the same keeps its identity, and so do its lists, so that nothing is drawn again. */
  private show({ entity, id, record }: Write): void {
    const shown = this.records.get(entity, id);
    if (shown === record || (shown && record && JSON.stringify(shown) === JSON.stringify(record))) return;
    this.records.set(entity, id, record);
    this.revision += 1;
  }
}

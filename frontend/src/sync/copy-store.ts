import type { Entity, Instant, RecordOf, Write } from '@millwright/domain';
import type { KeyValueStore } from '../device/storage-types';
import { inPackingOrder, pack, packedBy, PackedTable } from './packed-table';
import { decode, encode, encodeInParts } from './stored-values';
import type { StoredTable, View } from './view';

/** Where a copy stands in the site's life. */
export interface Position {
  cursor: string;
  epoch: string;
  version: number;
}

/** What must change on disk in the same step as the copy. */
export interface Checkpoint {
  /** Missing while the copy is not whole. */
  position?: Position;
  /** The database that has all the changes this device has seen applied. */
  epoch?: string;
  /** The `seq` of changes that the copy includes, though their keys may still be in the queue. */
  retired: number[];
  nextSeq: number;
  syncedAt?: Instant;
}

/** A table is the result of its segments in order. Each holds records, and the ids of removed ones. */
interface Table {
  segments: number[];
  /** How many of them, from the first, make a `PackedTable`. */
  packed?: number;
  rows: number;
}
type Row = RecordOf<Entity> | string;
type Tables = Partial<Record<Entity, Table>>;

/** For each table, the ids that changed, or that all of it did. */
export type Dirty = Map<Entity, Set<string> | 'all'>;

interface Plan {
  entity: Entity;
  kept: Table;
  rows: readonly Row[];
  packs?: boolean;
  /** Set where the rows are recent changes, to which the next save may add. */
  tail?: Set<string>;
}

const emptyTable: Table = { segments: [], rows: 0 };
const manifestKey = 'manifest';
const prefix = 'copy/';
const rowsPerSegment = 1000;
const rowsInTail = 100;
const spareSegments = 20;
const keyOf = (segment: number): string => prefix + segment;
const segmentsOf = (tables: Tables): number[] => Object.values(tables).flatMap(({ segments }) => segments);

/**
 * The server's copy on disk. Segments are never overwritten: new ones are written beside the old, and
 * one write of the manifest switches to them, so a crash leaves either copy whole.
 */
export class CopyStore {
  private tables: Tables = {};
  private nextSegment = 0;
  private readonly tails = new Map<Entity, Set<string>>();

  constructor(private readonly storage: KeyValueStore) {}

  get entities(): Entity[] {
    return Object.keys(this.tables) as Entity[];
  }

  async open(): Promise<Checkpoint> {
    const stored = await this.storage.get(manifestKey);
    if (stored === undefined) return { retired: [], nextSeq: 0 };
    const { tables, ...checkpoint } = decode<Checkpoint & { tables: Tables }>(stored);
    this.tables = tables;
    this.nextSegment = Math.max(-1, ...segmentsOf(tables)) + 1;
    return checkpoint;
  }

  /** Fetches so many segments at a time, between which the screen can draw, and hands all the tables over in one step. */
  async read(entities: readonly Entity[], atOnce: number, take: (table: StoredTable) => void): Promise<void> {
    const tables = entities.map((entity) => ({ entity, ...(this.tables[entity] ?? emptyTable) }));
    const keys = tables.flatMap(({ segments }) => segments.map(keyOf));
    const values: (string | undefined)[] = [];
    while (keys.length > 0) values.push(...(await this.storage.getMany(keys.splice(0, atOnce))));

    for (const { entity, segments, packed = 0 } of tables) {
      const own = values.splice(0, segments.length);
      const writes = own
        .slice(packed)
        .flatMap((value) => decode<Row[]>(value))
        .map((row) => (typeof row === 'string' ? { entity, id: row } : { entity, id: row.id, record: row }));
      if (own.length > 0)
        take({ entity, packed: new PackedTable(own.slice(0, packed)), writes: writes as Write[] });
    }
  }

  /** Stores the view's copy as it stands at the call, writing only what changed. */
  async save(view: View, dirty: Dirty, checkpoint: Checkpoint): Promise<void> {
    const plans = [...dirty].map(([entity, ids]) => this.plan(view, entity, ids));
    const tables = { ...this.tables };
    const written: string[] = [];
    let waiting: [string, string][] = [];
    let rowsWaiting = 0;
    const flush = async (): Promise<void> => {
      written.push(...waiting.map(([key]) => key));
      await this.storage.setMany(waiting);
      waiting = [];
      rowsWaiting = 0;
    };

    try {
      for (const { entity, kept, rows, packs } of plans) {
        const toText = packs
          ? (part: readonly Row[]): string => pack(entity, part as RecordOf<Entity>[])
          : encode;
        const segments = [...kept.segments];
        for (let start = 0; start < rows.length; start += rowsPerSegment) {
          const slice = rows.slice(start, start + rowsPerSegment);
          for (const value of encodeInParts(slice, { toText })) {
            segments.push(this.nextSegment);
            waiting.push([keyOf(this.nextSegment++), value]);
          }
          rowsWaiting += slice.length;
          if (rowsWaiting >= rowsPerSegment) await flush();
        }
        tables[entity] = {
          segments,
          packed: packs ? segments.length : kept.packed,
          rows: kept.rows + rows.length,
        };
      }
      await flush();
    } catch (error) {
      await this.storage.remove(written);
      throw error;
    }

    const before = this.tables;
    await this.storage.set(manifestKey, encode({ ...checkpoint, tables }));
    this.tables = tables;
    for (const { entity, kept, tail } of plans) {
      const isOneSegment = tables[entity]?.segments.length === kept.segments.length + 1;
      if (tail && isOneSegment && tail.size < rowsInTail) this.tails.set(entity, tail);
      else this.tails.delete(entity);
    }
    const live = new Set(segmentsOf(tables));
    await this.storage.remove(segmentsOf(before).flatMap((old) => (live.has(old) ? [] : keyOf(old))));
  }

  /** Frees every table but these. It writes nothing, so it works on a full disk; a `save` must follow. */
  async keepOnly(entities: readonly Entity[]): Promise<void> {
    this.tables = Object.fromEntries(
      Object.entries(this.tables).filter(([entity]) => entities.includes(entity as Entity)),
    );
    this.tails.clear();
    await this.sweep();
  }

  /** Removes segments that a crash left behind. */
  async sweep(): Promise<void> {
    const live = new Set(segmentsOf(this.tables).map(keyOf));
    await this.storage.remove((await this.storage.keys(prefix)).filter((key) => !live.has(key)));
  }

  private plan(view: View, entity: Entity, ids: Set<string> | 'all'): Plan {
    const table = this.tables[entity] ?? emptyTable;
    const { segments, rows } = table;
    const live = view.records.roughCount(entity);
    const isWasteful =
      rows > 2 * live + rowsPerSegment || segments.length > live / rowsInTail / 2 + spareSegments;
    if (ids === 'all' || isWasteful) {
      const whole = view.table(entity);
      const packs = entity in packedBy;
      return { entity, kept: emptyTable, rows: packs ? inPackingOrder(entity, whole) : whole, packs };
    }

    const open = this.tails.get(entity);
    const tail = new Set([...(open ?? []), ...ids]);
    return {
      entity,
      kept: open ? { ...table, segments: segments.slice(0, -1), rows: rows - open.size } : table,
      rows: [...tail].map((id) => view.copy.get(entity, id) ?? id),
      tail,
    };
  }
}

import { type Entity, type RecordOf, type Site, type Write } from '@millwright/domain';

import { keyOf } from '../../key-of';
import { quoted, reject } from '../cells/cell-problem';

export interface Placed<E extends Entity> {
  siteId: string;
  record: RecordOf<E>;
}

type Coded = 'site' | 'store' | 'asset' | 'part' | 'meter' | 'sop';

/** Compares as stored: a missing field equals an undefined one, and field order does not matter. */
function isSame(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return a === b;
  return Object.keys({ ...a, ...b }).every((key) => isSame(Reflect.get(a, key), Reflect.get(b, key)));
}

const slotOf = (siteId: string, id: string): string => `${siteId} ${id}`;

/** The organisation's records as stored, with an import's changes laid over them. */
export class Catalogue {
  private readonly stored = new Map<Entity, Map<string, Placed<Entity>>>();
  private readonly changed = new Map<Entity, Map<string, { siteId: string; write: Write }>>();
  private readonly codes = new Map<Coded, Map<string, Placed<Entity>>>();

  /** Takes in a stored record, or its removal. */
  load(siteId: string, { entity, id, record }: Write): void {
    const table = this.stored.get(entity) ?? new Map();
    this.stored.set(entity, table);
    if (record) table.set(slotOf(siteId, id), { siteId, record });
    else table.delete(slotOf(siteId, id));
  }

  forgetChanges(): void {
    this.changed.clear();
    this.codes.clear();
  }

  get<E extends Entity>(siteId: string, entity: E, id: string): RecordOf<E> | undefined {
    const slot = slotOf(siteId, id);
    const found = this.changed.get(entity)?.get(slot)?.write ?? this.stored.get(entity)?.get(slot);
    return found?.record as RecordOf<E> | undefined;
  }

  all<E extends Entity>(entity: E): Placed<E>[] {
    const table = new Map(this.stored.get(entity));
    for (const [slot, { siteId, write }] of this.changed.get(entity) ?? []) {
      if (write.record) table.set(slot, { siteId, record: write.record });
      else table.delete(slot);
    }
    return [...table.values()] as Placed<E>[];
  }

  site(id: string): Site {
    return this.get(id, 'site', id) as Site;
  }

  /** A stored record by its code. For an SOP, any site's copy. */
  find<E extends Coded>(entity: E, code: string): Placed<E> | undefined {
    let index = this.codes.get(entity);
    if (!index) {
      const stored = [...(this.stored.get(entity)?.values() ?? [])] as Placed<Coded>[];
      index = new Map(stored.map((placed) => [keyOf(placed.record.code), placed]));
      this.codes.set(entity, index);
    }
    return index.get(keyOf(code)) as Placed<E> | undefined;
  }

  /** The record that a cell refers to. */
  need<E extends Coded>(entity: E, code: string, column: string): Placed<E> {
    const name = entity === 'sop' ? 'SOP' : entity;
    return this.find(entity, code) ?? reject(`there is no ${name} ${quoted(code)}. Import it first`, column);
  }

  /** Whether this changed anything. */
  put<E extends Entity>(siteId: string, entity: E, record: RecordOf<E>): boolean {
    if (isSame(this.get(siteId, entity, record.id), record)) return false;
    this.change(siteId, { entity, id: record.id, record } as Write);
    return true;
  }

  remove(siteId: string, entity: Entity, id: string): void {
    this.change(siteId, { entity, id, record: undefined });
  }

  changes(): { siteId: string; write: Write }[] {
    return [...this.changed.values()].flatMap((table) => [...table.values()]);
  }

  private change(siteId: string, write: Write): void {
    const table = this.changed.get(write.entity) ?? new Map();
    this.changed.set(write.entity, table.set(slotOf(siteId, write.id), { siteId, write }));
  }
}

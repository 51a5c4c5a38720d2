import {
  type Actor,
  applyChange,
  type Entity,
  type Instant,
  type RecordReader,
  type Write,
} from '@millwright/domain';
import { Disk } from './disk';
import type { PendingChange } from './pending-change';
import type { Ports } from './ports';
import { Queue } from './queue';
import { isFull } from './stored-values';
import { View } from './view';

/** The big tables that no first screen needs. They are read once it has drawn. */
const later: Entity[] = ['part', 'stockLevel', 'assetSummary', 'transaction', 'meterReading', 'inspection'];

/** The packed tables that searches and scans go through from end to end. */
const searched: Entity[] = ['asset', 'task', 'part', 'meterReading', 'inspection'];
const rowsBetweenFrames = 500;

class NotReadYet extends Error {}

function alreadyRead<E extends Entity>(entity: E): E {
  if (later.includes(entity)) throw new NotReadYet();
  return entity;
}

export type StorageTrouble = 'full' | 'failed';

/** One account's share of the site on this device: what is shown, what waits to be sent, and both on disk. */
export class Replica {
  readonly view = new View();
  readonly queue = new Queue();
  readonly disk: Disk;
  /** Each time that this is called, screens read again. */
  readonly changed = (): void => this.listeners.forEach((listener) => listener());
  private readonly listeners = new Set<() => void>();
  private loaded: 'first' | 'all' = 'first';
  private loadingRest?: Promise<void>;
  private saveTrouble?: StorageTrouble;

  constructor(private readonly ports: Ports) {
    this.disk = new Disk(ports, this.view, this.queue, () => this.loadRest());
  }

  get storageTrouble(): StorageTrouble | undefined {
    return this.disk.evicted ? 'full' : this.saveTrouble;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Fails if the queue cannot be read, since an empty one would be a lie. */
  async open(): Promise<void> {
    this.queue.merge(await this.disk.open());
    const first = this.disk.copy.entities.filter((entity) => !later.includes(entity));
    await this.readTables(first, Infinity);
  }

  loadRest(): Promise<void> {
    return (this.loadingRest ??= this.readTables(later, 8).then(() => {
      this.loaded = 'all';
      this.changed();
    }));
  }

  /** Runs `ask` on what is shown. Only if it asks for one of the big tables does it wait for them, and run again. */
  async consult<T>(ask: (records: RecordReader) => T): Promise<T> {
    const { records } = this.view;
    if (this.loaded === 'all') return ask(records);
    try {
      return ask({
        complete: false,
        get: (entity, id) => records.get(alreadyRead(entity), id),
        list: (entity, lookup, key) => records.list(alreadyRead(entity), lookup, key),
      });
    } catch (error) {
      if (!(error instanceof NotReadYet)) throw error;
      await this.loadRest();
      return ask(records);
    }
  }

  /** Parses a few more rows of the searched tables, and says whether any were left. */
  unpackAhead(): boolean {
    return searched.some((entity) => this.view.records.unpack(entity, rowsBetweenFrames));
  }

  /** Whether a table is whole, so that a missing record means that there is none. */
  holds(entity: Entity): boolean {
    return this.disk.progress.position !== undefined && (this.loaded === 'all' || !later.includes(entity));
  }

  actorAt(now: Instant): Actor | undefined {
    const user = this.view.copy.get('user', this.ports.userId);
    const site = user && this.view.copy.get('site', user.siteId);
    return site && { user, site, now };
  }

  replay(): void {
    this.view.replay(this.queue.values(), (records, change) => this.effectsOf(records, change));
  }

  /** What a queued change does to these records: nothing, where they refuse it or include it. */
  effectsOf(records: RecordReader, change: PendingChange): readonly Write[] {
    const { delivery, includedIn } = change;
    const included = includedIn !== undefined && includedIn === this.disk.progress.position?.epoch;
    return delivery === 'refused' || included ? [] : this.tryOut(records, change);
  }

  tryOut(records: RecordReader, change: PendingChange): readonly Write[] {
    const actor = this.actorAt(change.at);
    try {
      const outcome = actor && applyChange(records, actor, change);
      return outcome && 'writes' in outcome ? outcome.writes : [];
    } catch {
      // One change that cannot be shown must not stop the app from opening, or from sending it.
      this.ports.observer.onFailure?.({ code: 'replay_failed', entity: change.entity, op: change.op });
      return [];
    }
  }

  /** Stores new states of queued changes, and then shows them. */
  async revise(changes: readonly PendingChange[]): Promise<void> {
    await this.disk.withRoom(() => this.disk.queue.put(changes.filter(({ id }) => this.queue.get(id))));
    this.queue.update(changes);
    this.replay();
    this.changed();
  }

  /** Never rejects: memory stays right, the disk keeps its older picture, and the user is told. */
  async save(): Promise<void> {
    const before = this.storageTrouble;
    try {
      await this.disk.save();
      this.saveTrouble = undefined;
    } catch (error) {
      this.saveTrouble = isFull(error) ? 'full' : 'failed';
    }
    if (this.storageTrouble === before) return;
    if (this.storageTrouble) this.ports.observer.onFailure?.({ code: `storage_${this.storageTrouble}` });
    this.changed();
  }

  private async readTables(entities: readonly Entity[], atOnce: number): Promise<void> {
    try {
      await this.disk.copy.read(entities, atOnce, (table) => this.view.load(table));
    } catch {
      // The copy is only a cache. It counts as not yet loaded until a whole one has been fetched.
      this.disk.progress.position = undefined;
      this.ports.observer.onFailure?.({ code: 'copy_unreadable' });
    }
    this.replay();
  }
}

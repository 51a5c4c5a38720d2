import type { Entity, Write } from '@millwright/domain';
import { type Checkpoint, CopyStore, type Dirty } from './copy-store';
import { takeTurns } from './in-turn';
import type { PendingChange } from './pending-change';
import type { Ports } from './ports';
import type { Queue } from './queue';
import { QueueStore } from './queue-store';
import { SentLog } from './sent-log';
import { isFull } from './stored-values';
import type { View } from './view';

export type Progress = Omit<Checkpoint, 'retired'>;

/** Enough for the app to open, and to show what is waiting to be sent. */
const identity: Entity[] = ['site', 'user'];

/**
 * Keeps the disk a consistent, if slightly older, picture of memory: a change leaves the stored queue
 * only after a stored copy includes it. When room runs out, all that can be fetched again gives way.
 */
export class Disk {
  readonly copy: CopyStore;
  readonly queue: QueueStore;
  readonly sent: SentLog;
  progress: Progress = { nextSeq: 0 };
  /** The copy did not fit, and lives in memory alone. */
  evicted = false;
  private dirty: Dirty = new Map();
  private retiring: PendingChange[] = [];
  private readonly inTurn = takeTurns();

  constructor(
    private readonly ports: Ports,
    private readonly view: View,
    private readonly waiting: Queue,
    private readonly readWholeCopy: () => Promise<void>,
  ) {
    this.copy = new CopyStore(ports.storage);
    this.queue = new QueueStore(ports.storage);
    this.sent = new SentLog(ports, waiting);
  }

  /** Returns the changes that the stored copy does not include. */
  async open(): Promise<PendingChange[]> {
    const [{ retired, ...progress }, changes] = await Promise.all([this.copy.open(), this.queue.load()]);
    this.progress = { ...progress, nextSeq: Math.max(progress.nextSeq, (changes.at(-1)?.seq ?? -1) + 1) };
    const included = new Set(retired);
    this.retiring = changes.filter(({ seq }) => included.has(seq));
    return changes.filter(({ seq }) => !included.has(seq));
  }

  noteWrites(writes: readonly Pick<Write, 'entity' | 'id'>[]): void {
    for (const { entity, id } of writes) {
      const ids = this.dirty.get(entity) ?? new Set<string>();
      if (ids !== 'all') this.dirty.set(entity, ids.add(id));
    }
  }

  noteWholeCopy(): void {
    this.evicted = false;
    for (const entity of this.view.entities) this.dirty.set(entity, 'all');
    for (const entity of this.copy.entities) this.dirty.set(entity, 'all');
  }

  /** The user may have freed some room. */
  tryCopyAgain(): void {
    if (this.evicted) this.noteWholeCopy();
  }

  noteRetired(changes: readonly PendingChange[]): void {
    this.retiring = this.retiring.concat(changes);
  }

  /** Stores the copy and retires what it includes, in one step. */
  save(): Promise<void> {
    return this.inTurn(() =>
      this.retryWithRoom(() => this.commit(), [...this.smallCaches(), () => this.evictCopy()]),
    );
  }

  /** For what cannot be fetched again: the queue and drafts. */
  withRoom(write: () => Promise<void>): Promise<void> {
    const evict = (): Promise<void> => this.inTurn(() => this.evictCopy().then(() => this.commit()));
    return this.retryWithRoom(write, [...this.smallCaches(), evict]);
  }

  tidy(): Promise<void> {
    return this.inTurn(() => this.copy.sweep().then(() => this.sent.prune('old')));
  }

  /** Puts the changes that were applied lately back into the queue, for a server that may have lost them. */
  requeueSent(epoch: string | undefined): Promise<void> {
    return this.inTurn(async () => {
      const sent = new Map([...(await this.sent.all()), ...this.retiring].map((one) => [one.id, one]));
      const again = [...sent.values()]
        .filter(({ id }) => !this.waiting.get(id))
        .map((change): PendingChange => {
          const untried = { attempts: 0, refusals: 0, lastError: undefined, appliedBy: undefined };
          return {
            ...change,
            ...untried,
            delivery: 'unsent',
            includedIn: this.progress.position?.epoch ?? '',
          };
        });
      await this.queue.put(again);
      this.retiring = [];
      this.waiting.update(this.waiting.list().map((change) => ({ ...change, appliedBy: undefined })));
      this.waiting.merge(again);
      this.progress.epoch = epoch;
      await this.commit();
    });
  }

  private smallCaches(): (() => Promise<void>)[] {
    return [() => this.ports.dropCaches(), () => this.sent.prune('all')];
  }

  private async evictCopy(): Promise<void> {
    // A table that left the disk unread would pass for empty, and no pull would bring it back.
    await this.readWholeCopy();
    this.evicted = true;
    await this.copy.keepOnly(identity);
  }

  private async retryWithRoom(write: () => Promise<void>, ways: (() => Promise<void>)[]): Promise<void> {
    for (const makeRoom of ways) {
      try {
        return await write();
      } catch (error) {
        if (!isFull(error)) throw error;
        await makeRoom();
      }
    }
    return write();
  }

  private async commit(): Promise<void> {
    const { dirty, evicted, progress, retiring } = this;
    const retired = retiring.map(({ seq }) => seq);
    const stored = evicted ? new Map([...dirty].filter(([entity]) => identity.includes(entity))) : dirty;
    this.dirty = new Map();
    try {
      await this.copy.save(this.view, stored, {
        ...progress,
        retired,
        ...(evicted && { position: undefined }),
      });
    } catch (error) {
      for (const entity of dirty.keys()) this.dirty.set(entity, 'all');
      throw error;
    }
    await this.sent.add(retiring);
    await this.queue.delete(retiring);
    this.retiring = this.retiring.slice(retiring.length);
  }
}

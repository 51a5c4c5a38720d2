import type { Entity, Instant, Intent, MemoryRecords } from '@millwright/domain';
import type { Problem } from '../api/failure';
import { Courier } from './courier';
import { Desk, type Verdict } from './desk';
import type { Delivery, PendingChange } from './pending-change';
import type { Ports } from './ports';
import { Replica, type StorageTrouble } from './replica';

export interface SyncStatus {
  state: 'synced' | 'sending' | 'offline' | 'attention';
  /** False once the server has failed to answer, until it does. */
  online: boolean;
  /** Everything in the queue, refused and held changes included. */
  unsent: number;
  refused: number;
  lastSyncedAt?: Instant;
  problem?: Problem;
  storageTrouble?: StorageTrouble;
}

const listOf = (intents: Intent | readonly Intent[]): readonly Intent[] => [intents].flat();

/** One account's records and queue, kept in step with the server. docs/sync.md explains the design. */
export class Engine {
  private readonly replica: Replica;
  private readonly courier: Courier;
  private readonly desk: Desk;

  private constructor(private readonly ports: Ports) {
    this.replica = new Replica(ports);
    this.courier = new Courier(ports, this.replica);
    this.desk = new Desk(ports, this.replica, () => this.courier.send());
  }

  /** Loads the queue and what a first screen needs, and asks nothing of the network. */
  static async open(ports: Ports): Promise<Engine> {
    const engine = new Engine(ports);
    await engine.replica.open();
    return engine;
  }

  /** The server's copy with the queue replayed on top. Only the engine writes to it. */
  get records(): MemoryRecords {
    return this.replica.view.records;
  }

  get revision(): number {
    return this.replica.view.revision;
  }

  /** In the order of sending. */
  get pending(): readonly PendingChange[] {
    return this.replica.queue.list();
  }

  get status(): SyncStatus {
    const { queue, disk, storageTrouble } = this.replica;
    const { online, problem } = this.courier;
    const atRest = online === false ? 'offline' : online && queue.size === 0 ? 'synced' : 'sending';
    return {
      state: queue.refused > 0 || storageTrouble ? 'attention' : atRest,
      online: online !== false,
      unsent: queue.size,
      refused: queue.refused,
      lastSyncedAt: disk.progress.syncedAt,
      problem,
      storageTrouble,
    };
  }

  readonly subscribe = (listener: () => void): (() => void) => this.replica.subscribe(listener);

  holds(entity: Entity): boolean {
    return this.replica.holds(entity);
  }

  /** A few milliseconds of work that would otherwise fall on a search or a scan. False once none is left. */
  unpackAhead(): boolean {
    return this.replica.unpackAhead();
  }

  deliveryOf(recordId: string): Delivery | undefined {
    return this.replica.queue.deliveryOf(recordId);
  }

  /** Resolves once every table has been read from the disk. */
  loadRest(): Promise<void> {
    return this.replica.loadRest();
  }

  /** Loads the remaining tables, catches up with the server, and stays in step until `stop`. */
  async start(): Promise<void> {
    await this.courier.sync();
    await this.replica.disk.tidy().catch(() => this.ports.observer.onFailure?.({ code: 'tidy_failed' }));
  }

  async stop(): Promise<void> {
    await this.desk.idle();
    await this.courier.stop();
  }

  /** All or nothing, and on disk before it is shown or resolves. */
  submit(intents: Intent | readonly Intent[]): Promise<Verdict> {
    return this.desk.submit(listOf(intents));
  }

  /** Why `submit` would refuse these once signed, if it would. */
  async check(intents: Intent | readonly Intent[]): Promise<Problem | undefined> {
    const verdict = await this.desk.check(listOf(intents));
    return verdict.ok ? undefined : verdict.refusal;
  }

  retry(changeId: string): Promise<Verdict> {
    return this.desk.retry(changeId);
  }

  amend(changeId: string, intent: Intent): Promise<Verdict> {
    return this.desk.amend(changeId, intent);
  }

  discard(changeId: string): Promise<Verdict> {
    return this.desk.discard(changeId);
  }

  /** Never rejects: `status` says how it went. */
  syncNow(): Promise<void> {
    this.replica.disk.tryCopyAgain();
    return this.courier.sync();
  }

  linkChanged(): Promise<void> {
    this.courier.abandonRequests();
    return this.courier.reconnect();
  }

  foregroundChanged(active: boolean): Promise<void> {
    return active ? this.courier.reconnect() : this.courier.saveNow();
  }

  /** Runs a write of something that cannot be fetched again, and frees cached data if it does not fit. */
  withRoom(write: () => Promise<void>): Promise<void> {
    return this.replica.disk.withRoom(write);
  }
}

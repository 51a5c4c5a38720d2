import { about } from './dependencies';
import { bySeq, type Delivery, type PendingChange } from './pending-change';

const none: readonly string[] = [];

/** The changes that the copy does not include yet, in order. Adding one costs the same however many wait. */
export class Queue {
  private changes = new Map<string, PendingChange>();
  private readonly refusedIds = new Set<string>();
  private byMark?: Map<string, string[]>;
  private listed?: readonly PendingChange[];

  get size(): number {
    return this.changes.size;
  }

  get refused(): number {
    return this.refusedIds.size;
  }

  get(id: string): PendingChange | undefined {
    return this.changes.get(id);
  }

  values(): Iterable<PendingChange> {
    return this.changes.values();
  }

  /** Keeps its identity until the queue changes. */
  list(): readonly PendingChange[] {
    return (this.listed ??= [...this.changes.values()]);
  }

  marked(mark: string): readonly string[] {
    if (!this.byMark) {
      this.byMark = new Map();
      for (const change of this.changes.values()) this.index(change);
    }
    return this.byMark.get(mark) ?? none;
  }

  /** The worst state among the changes to a record or, for a job or history, to its lines. */
  deliveryOf(recordId: string): Delivery | undefined {
    const ids = this.marked(about(recordId));
    if (ids.length === 0) return undefined;
    if (this.refused === 0) return 'unsent';
    const states = new Set(ids.map((id) => this.changes.get(id)?.delivery));
    return states.has('refused') ? 'refused' : states.has('held') ? 'held' : 'unsent';
  }

  append(change: PendingChange): void {
    this.put(this.judged(change));
    this.index(change);
  }

  /** Adds changes that belong before or among those that are here. */
  merge(changes: readonly PendingChange[]): void {
    const all = [...changes.filter(({ id }) => !this.changes.has(id)), ...this.changes.values()].sort(bySeq);
    this.changes = new Map();
    this.byMark = undefined;
    for (const change of all) this.put(this.judged(change));
  }

  /** Replaces those of the changes that are still here. */
  update(changes: readonly PendingChange[]): void {
    let rejudge = false;
    for (const change of changes) {
      const before = this.changes.get(change.id);
      if (!before) continue;
      rejudge ||= before.delivery !== change.delivery;
      if (before.marks !== change.marks) this.byMark = undefined;
      this.put(change);
    }
    if (rejudge) this.judgeAll();
  }

  remove(changes: readonly PendingChange[]): void {
    if (changes.length === 0) return;
    const someWereRefused = this.refused > 0;
    for (const { id } of changes) {
      this.changes.delete(id);
      this.refusedIds.delete(id);
    }
    this.byMark = this.listed = undefined;
    if (someWereRefused) this.judgeAll();
  }

  private put(change: PendingChange): void {
    this.changes.set(change.id, change);
    if (change.delivery === 'refused') this.refusedIds.add(change.id);
    else this.refusedIds.delete(change.id);
    this.listed = undefined;
  }

  private index({ id, marks }: PendingChange): void {
    for (const mark of marks) {
      const ids = this.byMark?.get(mark);
      if (ids) ids.push(id);
      else this.byMark?.set(mark, [id]);
    }
  }

  /** A change is held for exactly as long as one that it depends on is refused or held. */
  private judged(change: PendingChange): PendingChange {
    if (change.delivery === 'refused') return change;
    const blocked = change.dependsOn.some((id) => (this.changes.get(id)?.delivery ?? 'unsent') !== 'unsent');
    const delivery = blocked && change.appliedBy === undefined ? 'held' : 'unsent';
    return delivery === change.delivery ? change : { ...change, delivery };
  }

  private judgeAll(): void {
    for (const change of this.changes.values()) this.put(this.judged(change));
  }
}

import type { KeyValueStore } from '../device/storage-types';
import { takeTurns } from './in-turn';
import { bySeq, type PendingChange } from './pending-change';
import { decode, encode, sortable } from './stored-values';

const prefix = 'queue/';
const keyOf = (submission: number): string => prefix + sortable(submission);

/** The queue on disk: a key for each submission, so that its changes are saved together or not at all. */
export class QueueStore {
  private readonly stored = new Map<number, PendingChange[]>();
  private readonly inTurn = takeTurns();

  constructor(private readonly storage: KeyValueStore) {}

  async load(): Promise<PendingChange[]> {
    const values = await this.storage.getMany(await this.storage.keys(prefix));
    for (const changes of values.map((value) => decode<PendingChange[]>(value))) {
      if (changes[0]) this.stored.set(changes[0].submission, changes);
    }
    return [...this.stored.values()].flat();
  }

  /** A receipt is not stored. After a restart the change is sent again, and the server gives another. */
  put(changes: readonly PendingChange[]): Promise<void> {
    return this.rewrite(changes, (others, change) =>
      [...others, { ...change, appliedBy: undefined }].sort(bySeq),
    );
  }

  delete(changes: readonly PendingChange[]): Promise<void> {
    return this.rewrite(changes, (others) => others);
  }

  private rewrite(
    changes: readonly PendingChange[],
    edit: (others: PendingChange[], change: PendingChange) => PendingChange[],
  ): Promise<void> {
    return this.inTurn(async () => {
      const edited = new Map<number, PendingChange[]>();
      for (const change of changes) {
        const { submission, id } = change;
        const together = edited.get(submission) ?? this.stored.get(submission) ?? [];
        const others = together.filter((other) => other.id !== id);
        edited.set(submission, edit(others, change));
      }
      const emptied = [...edited].filter(([, left]) => left.length === 0);
      const kept = [...edited].filter(([, left]) => left.length > 0);

      await this.storage.remove(emptied.map(([submission]) => keyOf(submission)));
      for (const [submission] of emptied) this.stored.delete(submission);
      await this.storage.setMany(kept.map(([submission, left]) => [keyOf(submission), encode(left)]));
      for (const [submission, left] of kept) this.stored.set(submission, left);
    });
  }
}

import { setTimeout as pause } from 'node:timers/promises';

import type { Store } from '../../db/store';

/** A writer waiting for SQLite looks again within half the time that it has waited, and every 100 ms at most. */
const gapAfter = (heldMs: number): number => Math.min(heldMs / 2, 100) + 10;

/** Spaces out a run of write transactions, so that a running server gets its turn between any two. */
export class Pacer {
  private nextAt = 0;

  constructor(private readonly store: Store) {}

  async step(transaction: () => Promise<void>): Promise<void> {
    const waitMs = this.nextAt - performance.now();
    if (this.store.engine === 'sqlite' && waitMs > 0) await pause(waitMs);
    const startedAt = performance.now();
    await transaction();
    const endedAt = performance.now();
    this.nextAt = endedAt + gapAfter(endedAt - startedAt);
  }
}

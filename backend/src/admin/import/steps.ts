import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';

import type { Store } from '../../db/store';

const itemsPerTurn = 100;
/** PostgreSQL writes on several connections at once, while this process prepares the next step. */
const stepsAtOnce = { sqlite: 1, postgres: 3 };

/** A writer waiting for SQLite looks again every 25 ms at most, then after 50 ms twice, then every 100 ms. */
const gapAfter = (heldMs: number): number => (heldMs < 125 ? 25 : heldMs < 225 ? 50 : 100) + 3;

async function* pagesOf<Item>(items: Iterable<Item>, size: number): AsyncGenerator<Item[]> {
  const page: Item[] = [];
  for (const item of items) {
    if (page.push(item) === size) yield page.splice(0);
    else if (page.length % itemsPerTurn === 0) await nextTurn();
  }
  if (page.length > 0) yield page;
}

/** Runs long work as short write transactions, so that a running server gets its turn between any two. */
export class Steps {
  private nextAt = 0;

  constructor(private readonly store: Store) {}

  async one(transaction: () => Promise<void>): Promise<void> {
    const waitMs = this.nextAt - performance.now();
    if (this.store.engine === 'sqlite' && waitMs > 0) await pause(waitMs);
    const startedAt = performance.now();
    await transaction();
    const endedAt = performance.now();
    this.nextAt = endedAt + gapAfter(endedAt - startedAt);
  }

  /** The steps may finish in any order. None is still running when this fails. */
  async each<Item>(
    items: Iterable<Item>,
    perStep: number,
    transaction: (some: Item[]) => Promise<void>,
  ): Promise<void> {
    const running: Promise<void>[] = [];
    try {
      for await (const some of pagesOf(items, perStep)) {
        if (running.length === stepsAtOnce[this.store.engine]) await running.shift();
        const step = this.one(() => transaction(some));
        // Its failure is thrown when its turn comes to be awaited.
        step.catch(() => {});
        running.push(step);
      }
      await Promise.all(running);
    } finally {
      await Promise.allSettled(running);
    }
  }
}

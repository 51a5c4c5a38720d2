import {
  type Entity,
  type Lookup,
  lookupKey,
  MemoryRecords,
  type RecordOf,
  type RecordReader,
  type Write,
} from '@millwright/domain';

import type { Db } from '../db/tables';
import { readListed, readRecords } from '../records/read';

interface Guesses {
  entity: Entity;
  by: Lookup | 'id';
  /** Each key, and the first step that asked for it. */
  steps: Map<string, number>;
}

/**
 * Lets synchronous handlers read a database in bulk. What has not been loaded is guessed to be absent,
 * which for a new id is true. `check` then loads all that was guessed at and finds the first wrong step.
 */
export class GuessingReader implements RecordReader {
  readonly complete = true;
  /** The change being run, to which guesses and writes are charged. */
  step = 0;

  private readonly records = new MemoryRecords(true);
  private readonly known = new Set<string>();
  private readonly guesses = new Map<string, Guesses>();
  private undoLog: { step: number; before: Write; wasKnown: boolean }[] = [];

  constructor(
    private readonly db: Db,
    private readonly siteId: string,
  ) {}

  get hasGuessed(): boolean {
    return this.guesses.size > 0;
  }

  get<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    this.guessUnlessKnown(entity, 'id', id);
    return this.records.get(entity, id);
  }

  list<E extends Entity>(entity: E, lookup: Lookup, key: string): readonly RecordOf<E>[] {
    this.guessUnlessKnown(entity, lookup, key);
    return this.records.list(entity, lookup, key);
  }

  write({ entity, id, record }: Write): void {
    const key = `${entity} id ${id}`;
    const before = { entity, id, record: this.records.get(entity, id) } as Write;
    this.undoLog.push({ step: this.step, before, wasKnown: this.known.has(key) });
    this.known.add(key);
    this.records.set(entity, id, record);
  }

  /** Returns the first step to run again, at most `end`, having undone the writes from there on. */
  async check(end: number): Promise<number> {
    let firstWrong = end;
    const loaded: Write[] = [];
    for (const { entity, by, steps } of this.guesses.values()) {
      const keys = [...steps.keys()];
      const found = await (by === 'id'
        ? readRecords(this.db, this.siteId, entity, keys)
        : readListed(this.db, this.siteId, entity, by, keys));
      for (const record of found) {
        const key = by === 'id' ? record.id : lookupKey(by, entity, record);
        firstWrong = Math.min(firstWrong, steps.get(key ?? '') ?? 0);
        loaded.push({ entity, id: record.id, record } as Write);
      }
    }

    for (const { step, before, wasKnown } of this.undoLog.reverse()) {
      if (step < firstWrong) break;
      this.records.write([before]);
      if (!wasKnown) this.known.delete(`${before.entity} id ${before.id}`);
    }
    this.undoLog = [];

    for (const write of loaded) {
      const key = `${write.entity} id ${write.id}`;
      if (!this.known.has(key)) this.records.write([write]);
      this.known.add(key);
    }
    for (const [group, { steps }] of this.guesses)
      for (const key of steps.keys()) this.known.add(`${group} ${key}`);
    this.guesses.clear();
    return firstWrong;
  }

  private guessUnlessKnown(entity: Entity, by: Guesses['by'], key: string): void {
    const group = `${entity} ${by}`;
    if (this.known.has(`${group} ${key}`)) return;
    const guesses = this.guesses.get(group) ?? { entity, by, steps: new Map<string, number>() };
    this.guesses.set(group, guesses);
    if (!guesses.steps.has(key)) guesses.steps.set(key, this.step);
  }
}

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
import { readListed, readNamed, readRecords } from './read';

/** What has been asked of one entity in one way. */
interface Keys {
  known: Set<string>;
  /** Each key that was guessed at, and the first step that asked for it. */
  guessed: Map<string, number>;
}

type Ways = Record<Lookup | 'id', Keys>;

const noKeys = (): Keys => ({ known: new Set(), guessed: new Map() });

/**
 * Lets synchronous handlers read a database in bulk. What has not been loaded is guessed to be absent,
 * which for a new id is true. `check` then loads all that was guessed at and finds the first wrong step.
 */
export class GuessingReader implements RecordReader {
  readonly complete = true;
  /** The change being run, to which guesses and writes are charged. */
  step = 0;
  hasGuessed = false;

  private readonly records = new MemoryRecords(true);
  private readonly asked = new Map<Entity, Ways>();
  /** Ids that were looked for in every entity at once. */
  private readonly named = new Set<string>();
  private undoLog: { step: number; before: Write; wasKnown: boolean }[] = [];

  constructor(
    private readonly db: Db,
    private readonly siteId: string,
  ) {}

  /** Before the first step, loads what it will surely ask for: these ids, and the work that each task is on. */
  async readAhead(ids: readonly string[]): Promise<void> {
    const unread = [...new Set(ids)].filter((id) => !this.named.has(id));
    if (unread.length === 0) return;
    const found = await readNamed(this.db, this.siteId, unread);
    for (const id of unread) this.named.add(id);
    for (const write of found) this.load(write);
    await this.readAhead(
      found.flatMap(({ entity, record }) => (entity === 'task' && record?.parentId) || []),
    );
  }

  get<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    // An imported history is not among the records that were read ahead.
    if (entity === 'workHistory' || !this.named.has(id)) this.guessUnlessKnown(this.ways(entity).id, id);
    return this.records.get(entity, id);
  }

  list<E extends Entity>(entity: E, lookup: Lookup, key: string): readonly RecordOf<E>[] {
    this.guessUnlessKnown(this.ways(entity)[lookup], key);
    return this.records.list(entity, lookup, key);
  }

  write({ entity, id, record }: Write): void {
    const { known } = this.ways(entity).id;
    const before = { entity, id, record: this.records.get(entity, id) } as Write;
    this.undoLog.push({ step: this.step, before, wasKnown: known.has(id) });
    known.add(id);
    this.records.set(entity, id, record);
  }

  /** Returns the first step to run again, at most `end`, having undone the writes from there on. */
  async check(end: number): Promise<number> {
    let firstWrong = end;
    const loaded: Write[] = [];
    for (const [entity, ways] of this.asked) {
      for (const by of ['id', 'parent', 'group'] as const) {
        const { guessed } = ways[by];
        if (guessed.size === 0) continue;
        const keys = [...guessed.keys()];
        const found = await (by === 'id'
          ? readRecords(this.db, this.siteId, entity, keys)
          : readListed(this.db, this.siteId, entity, by, keys));
        for (const record of found) {
          const key = by === 'id' ? record.id : lookupKey(by, entity, record);
          firstWrong = Math.min(firstWrong, guessed.get(key ?? '') ?? 0);
          loaded.push({ entity, id: record.id, record } as Write);
        }
      }
    }

    this.undoFrom(firstWrong);
    for (const write of loaded) this.load(write);
    for (const { known, guessed } of [...this.asked.values()].flatMap((ways) => Object.values(ways))) {
      for (const key of guessed.keys()) known.add(key);
      guessed.clear();
    }
    this.hasGuessed = false;
    return firstWrong;
  }

  private undoFrom(firstWrong: number): void {
    for (const { step, before, wasKnown } of this.undoLog.reverse()) {
      if (step < firstWrong) break;
      this.records.set(before.entity, before.id, before.record);
      if (!wasKnown) this.ways(before.entity).id.known.delete(before.id);
    }
    this.undoLog = [];
  }

  /** What a step has written since stays. */
  private load({ entity, id, record }: Write): void {
    const { known } = this.ways(entity).id;
    if (!known.has(id)) this.records.set(entity, id, record);
    known.add(id);
  }

  private ways(entity: Entity): Ways {
    let ways = this.asked.get(entity);
    if (!ways) this.asked.set(entity, (ways = { id: noKeys(), parent: noKeys(), group: noKeys() }));
    return ways;
  }

  private guessUnlessKnown({ known, guessed }: Keys, key: string): void {
    if (known.has(key) || guessed.has(key)) return;
    guessed.set(key, this.step);
    this.hasGuessed = true;
  }
}

import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '../device/storage-types';
import { decode, encode } from '../sync/stored-values';

export interface DraftState {
  values: Readonly<Record<string, unknown>>;
  /** The latest edits are in memory only. */
  unsaved: boolean;
}

type WithRoom = (write: () => Promise<void>) => Promise<void>;

/** Half-finished forms, a key each. Writing starts at once, and edits made meanwhile share the next write. */
export class Drafts {
  readonly store: StoreApi<DraftState>;
  private readonly edited = new Set<string>();
  private writing?: Promise<void>;

  constructor(
    values: DraftState['values'],
    private readonly storage: KeyValueStore,
    private readonly withRoom: WithRoom,
  ) {
    this.store = createStore<DraftState>()(() => ({ values, unsaved: false }));
  }

  static async read(storage: KeyValueStore): Promise<DraftState['values']> {
    const keys = await storage.keys('');
    const stored = await storage.getMany(keys);
    return Object.fromEntries(keys.map((key, index) => [key, decode(stored[index])]));
  }

  get<T>(key: string): T | undefined {
    return this.store.getState().values[key] as T | undefined;
  }

  set(key: string, value: unknown): void {
    if (value === this.get(key)) return;
    this.store.setState(({ values: { [key]: _old, ...others } }) => ({
      values: value === undefined ? others : { ...others, [key]: value },
    }));
    this.edited.add(key);
    void this.flush();
  }

  clear(key: string): void {
    this.set(key, undefined);
  }

  /** Resolves when every edit so far is on disk, or `unsaved` says that it is not. */
  flush(): Promise<void> {
    if (this.edited.size > 0) this.writing ??= this.writeEdits();
    return this.writing ?? Promise.resolve();
  }

  private async writeEdits(): Promise<void> {
    let keys: string[] = [];
    try {
      while (this.edited.size > 0) {
        keys = [...this.edited];
        this.edited.clear();
        await this.withRoom(() => this.write(keys));
      }
    } catch {
      for (const key of keys) this.edited.add(key);
    }
    this.writing = undefined;
    const unsaved = this.edited.size > 0;
    if (unsaved !== this.store.getState().unsaved) this.store.setState({ unsaved });
  }

  private async write(keys: readonly string[]): Promise<void> {
    const kept = keys.filter((key) => this.get(key) !== undefined);
    await Promise.all([
      this.storage.setMany(kept.map((key) => [key, encode(this.get(key))])),
      this.storage.remove(keys.filter((key) => !kept.includes(key))),
    ]);
  }
}

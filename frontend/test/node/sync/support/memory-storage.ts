import { type KeyValueStore, MAX_VALUE_BYTES, StorageError } from '@/src/device/storage-types';

/** A device's disk. As on iOS, a batch is written key by key, so a crash can fall inside one. */
export class MemoryStorage {
  readonly values = new Map<string, string>();
  capacity = Infinity;
  unreadable?: RegExp;
  charactersWritten = 0;

  get used() {
    return [...this.values.values()].reduce((total, value) => total + value.length, 0);
  }

  /** `beforeWrite` may throw, to stop the app at that very point. */
  open(beforeWrite = () => {}): KeyValueStore {
    const getMany = async (keys: readonly string[]) => {
      if (keys.some((key) => this.unreadable?.test(key))) throw new StorageError('failed', 'Unreadable');
      return keys.map((key) => this.values.get(key));
    };
    const setMany = async (entries: readonly (readonly [string, string])[]) => {
      for (const [key, value] of entries) {
        beforeWrite();
        if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new StorageError('tooLarge', 'Too large');
        const growth = value.length - (this.values.get(key)?.length ?? 0);
        if (this.capacity < Infinity && this.used + growth > this.capacity)
          throw new StorageError('full', 'Full');
        this.values.set(key, value);
        this.charactersWritten += value.length;
      }
    };
    return {
      getMany,
      setMany,
      get: async (key) => (await getMany([key]))[0],
      set: (key, value) => setMany([[key, value]]),
      remove: async (keys) => {
        for (const key of keys) {
          beforeWrite();
          this.values.delete(key);
        }
      },
      keys: async (prefix) => [...this.values.keys()].filter((key) => key.startsWith(prefix)).sort(),
    };
  }
}

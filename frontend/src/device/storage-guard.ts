import { MAX_VALUE_BYTES, StorageError, type KeyValueStore } from './storage-types';

/** How browsers, SQLite on Android, and Foundation on iOS each say that there is no room. */
const NO_ROOM = /quota|SQLITE_FULL|disk is full|no space|enough space|out of space|ENOSPC|Code=640/i;
const MAX_BYTES_PER_CHARACTER = 3;

function describe(failure: unknown): string {
  // AsyncStorage rejects a batch with a list of errors.
  if (Array.isArray(failure)) return failure.map(describe).join('; ');
  const { name, message } = Object(failure) as Partial<Error>;
  return message === undefined ? String(failure) : `${name ?? 'Error'}: ${message}`;
}

/** Runs a storage operation, turning any failure into a `StorageError`. */
export async function guarded<T>(operation: () => Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (cause) {
    const detail = describe(cause);
    throw NO_ROOM.test(detail)
      ? new StorageError('full', 'The storage on this device is full', { cause })
      : new StorageError('failed', `The storage on this device failed (${detail})`, { cause });
  }
}

function isTooLarge(value: string): boolean {
  if (value.length * MAX_BYTES_PER_CHARACTER <= MAX_VALUE_BYTES) return false;
  return value.length > MAX_VALUE_BYTES || new TextEncoder().encode(value).length > MAX_VALUE_BYTES;
}

/** Gives a platform's batch operations the same limits and errors everywhere. */
export function guardedStore(platform: Omit<KeyValueStore, 'get' | 'set'>): KeyValueStore {
  const getMany: KeyValueStore['getMany'] = async (keys) =>
    keys.length === 0 ? [] : guarded(() => platform.getMany(keys));

  const setMany: KeyValueStore['setMany'] = async (entries) => {
    const oversized = entries.find(([, value]) => isTooLarge(value));
    if (oversized) {
      throw new StorageError('tooLarge', `The value of ${oversized[0]} is over ${MAX_VALUE_BYTES} bytes`);
    }
    if (entries.length > 0) await guarded(() => platform.setMany(entries));
  };

  return {
    getMany,
    setMany,
    get: async (key) => (await getMany([key]))[0],
    set: (key, value) => setMany([[key, value]]),
    remove: async (keys) => (keys.length === 0 ? undefined : guarded(() => platform.remove(keys))),
    keys: async (prefix) => (await guarded(() => platform.keys(prefix))).sort(),
  };
}

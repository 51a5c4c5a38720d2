import { type KeyValueStore, MAX_VALUE_BYTES, StorageError } from '../device/storage-types';

const format = 1;
const mostCharacters = MAX_VALUE_BYTES / 3;

export const encode = (data: unknown): string => JSON.stringify({ format, data });

/** A value that cannot be understood is an error, and never passes for an empty one. */
export function decode<T>(text: string | undefined): T {
  const stored = JSON.parse(text ?? '{}') as { format?: number; data: T };
  if (stored.format === format) return stored.data;
  throw new StorageError(
    'failed',
    stored.format ? 'This data was saved by a newer version of the app' : 'A saved value is missing',
  );
}

interface Encoding<T> {
  /** Saves encoding a list that is sure to be too long. */
  mostItems?: number;
  toText?: (items: readonly T[]) => string;
}

/** A list as one or more values, each small enough for any device to read back. */
export function encodeInParts<T>(items: readonly T[], how: Encoding<T>): string[] {
  const { mostItems = Infinity, toText = encode } = how;
  const text = items.length <= mostItems ? toText(items) : undefined;
  if (text && (text.length <= mostCharacters || items.length < 2)) return [text];
  const half = Math.ceil(items.length / 2);
  return [...encodeInParts(items.slice(0, half), how), ...encodeInParts(items.slice(half), how)];
}

/** A number in a key, so that keys sort in its order. */
export const sortable = (number: number): string => String(number).padStart(14, '0');

export const isFull = (error: unknown): boolean => error instanceof StorageError && error.kind === 'full';

/** The part of a store under one prefix. Once `isOpen` turns false, it can be neither read nor written. */
export function storeUnder(
  store: KeyValueStore,
  prefix: string,
  isOpen = (): boolean => true,
): KeyValueStore {
  const open = (): KeyValueStore => {
    if (isOpen()) return store;
    throw new StorageError('failed', 'This account is no longer open here');
  };
  const inside = (key: string): string => prefix + key;
  return {
    get: async (key) => open().get(inside(key)),
    getMany: async (keys) => open().getMany(keys.map(inside)),
    set: async (key, value) => open().set(inside(key), value),
    setMany: async (entries) => open().setMany(entries.map(([key, value]) => [inside(key), value])),
    remove: async (keys) => open().remove(keys.map(inside)),
    keys: async (start) => (await open().keys(inside(start))).map((key) => key.slice(prefix.length)),
  };
}

export interface KeyValueStore {
  get(key: string): Promise<string | undefined>;
  /** Values in the order of `keys`. */
  getMany(keys: readonly string[]): Promise<(string | undefined)[]>;
  set(key: string, value: string): Promise<void>;
  /** Not atomic on iOS: whatever must change together is committed through one key. */
  setMany(entries: readonly (readonly [string, string])[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  /** The keys that start with `prefix`, sorted. */
  keys(prefix: string): Promise<string[]>;
}

/** Android accepts a value above about 2 MB but cannot read it back. */
export const MAX_VALUE_BYTES = 1_500_000;

export type StorageErrorKind = 'full' | 'tooLarge' | 'failed';

export class StorageError extends Error {
  readonly kind: StorageErrorKind;

  constructor(kind: StorageErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'StorageError';
    this.kind = kind;
  }
}

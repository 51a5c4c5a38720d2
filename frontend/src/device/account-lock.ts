export interface AccountLock {
  release(): void;
}

export interface LockOptions {
  /** Take the lock from whoever holds it. */
  takeOver?: boolean;
  /** Another tab took over: stop reading and writing this account's storage. */
  onLost(): void;
}

/** Resolves to `undefined` when someone else holds the lock. */
export type LockAccount = (account: string, options: LockOptions) => Promise<AccountLock | undefined>;

/** A phone runs one copy of the app, so there is nobody to keep out. */
export const lockAccount: LockAccount = async () => ({ release: () => undefined });

import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from './use-account';

export type SetDraft<T> = (next: T | ((previous: T) => T)) => void;

/** Like `useState`, but kept for this user through restarts and sign-outs. The value must be JSON. */
export function useDraft<T>(key: string, initial: T): [T, SetDraft<T>, () => void] {
  const { drafts } = useAccount();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- as with useState, later initial values are ignored
  const blank = useMemo(() => initial, [key]);
  const stored = useStore(drafts.store, ({ values }) => values[key] as T | undefined);
  const set = useCallback<SetDraft<T>>(
    (next) => drafts.set(key, next instanceof Function ? next(drafts.get<T>(key) ?? blank) : next),
    [drafts, key, blank],
  );
  const clear = useCallback(() => drafts.clear(key), [drafts, key]);
  return [stored ?? blank, set, clear];
}

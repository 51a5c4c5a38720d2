import { create } from 'zustand';
import type { Account } from './account';

export interface Session {
  /** `preparing` is signed in, with the first records on their way. `elsewhere` is open in another tab. */
  status: 'starting' | 'signedOut' | 'preparing' | 'signedIn' | 'elsewhere' | 'failed';
  serverUrl: string;
  lastEmail?: string;
  /** It outlives a sign-out, so that screens can still read it while they unmount. */
  account?: Account;
  notice?: 'expired' | 'emptied';
  /** Why the status is `failed`. */
  error?: string;
}

export const useSession = create<Session>()(() => ({ status: 'starting', serverUrl: '' }));

export function accountOf({ account }: Session): Account {
  if (!account) throw new Error('Nobody is signed in');
  return account;
}

export const currentAccount = (): Account => accountOf(useSession.getState());

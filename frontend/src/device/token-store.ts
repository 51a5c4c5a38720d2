import * as SecureStore from 'expo-secure-store';
import { inspectLaunch } from './launch';
import { once } from './once';

export interface TokenStore {
  get(): Promise<string | undefined>;
  set(token: string): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'session-token';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const clear = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS);

/** The iOS keychain outlives a reinstall, and with it the previous owner's sign-in. */
const dropInheritedToken = once(async () => {
  if ((await inspectLaunch()) === 'first') await clear();
});

export const tokenStore: TokenStore = {
  async get() {
    await dropInheritedToken();
    return (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined;
  },
  async set(token) {
    await dropInheritedToken();
    await SecureStore.setItemAsync(KEY, token, OPTIONS);
  },
  clear,
};

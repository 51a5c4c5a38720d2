import { storage } from './storage';
import type { TokenStore } from './token-store';

const KEY = 'device/session-token';

export const tokenStore: TokenStore = {
  get: () => storage.get(KEY),
  set: (token) => storage.set(KEY, token),
  clear: () => storage.remove([KEY]),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { guardedStore } from './storage-guard';
import type { KeyValueStore } from './storage-types';

export const storage: KeyValueStore = guardedStore({
  async getMany(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? undefined);
  },
  setMany: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
});

import { delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';
import { durableStore, startingWith } from './indexed-db';
import { guardedStore } from './storage-guard';
import type { KeyValueStore } from './storage-types';

const store = durableStore('millwright');

export const storage: KeyValueStore = guardedStore({
  getMany: (keys) => getMany<string | undefined>([...keys], store),
  setMany: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      store,
    ),
  remove: (keys) => delMany([...keys], store),
  keys: async (prefix) =>
    (await store('readonly', (entries) => promisifyRequest(entries.getAllKeys(startingWith(prefix))))).map(
      String,
    ),
});

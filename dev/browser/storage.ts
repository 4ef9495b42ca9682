import { createStore, del, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage, TokenStorage } from '@/services/types';

const TOKEN_KEY = 'token';

export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
  };
}

export function createTokenStorage(databaseName: string): TokenStorage {
  const store = createStore(databaseName, 'values');
  return {
    read: async () => (await get<string>(TOKEN_KEY, store)) ?? null,
    write: (value) => set(TOKEN_KEY, value, store),
    clear: () => del(TOKEN_KEY, store),
  };
}

import type { KeyValueStorage } from '@/services/types';
import { STORAGE_FORMAT_VERSION, VERSION_KEY } from '@/store/persistence/storageFormat';

import type { DevOptions } from './options';

/** Wraps `storage` so that it fails as `mode` says. The stored data is not changed. */
export function injectStorageFailure(
  storage: KeyValueStorage,
  mode: DevOptions['storage'],
): KeyValueStorage {
  const reject = (): Promise<never> => Promise.reject(new Error(`Injected ${mode}`));
  const listKeysWithVersion = async (): Promise<string[]> => [
    ...new Set([...(await storage.getAllKeys()), VERSION_KEY]),
  ];

  switch (mode) {
    case 'ok':
      return storage;
    case 'readFailure':
      return { ...storage, getAllKeys: listKeysWithVersion, multiGet: reject };
    case 'writeFailure':
      return { ...storage, multiSet: reject };
    case 'newerVersion':
      return {
        ...storage,
        getAllKeys: listKeysWithVersion,
        multiGet: async (keys) =>
          (await storage.multiGet(keys)).map(([key, value]) => [
            key,
            key === VERSION_KEY ? `${STORAGE_FORMAT_VERSION + 1}` : value,
          ]),
      };
  }
}

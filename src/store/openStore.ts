import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import type { KeyValueStorage } from '@/services/types';

import { readStoredState } from './persistence/readStoredState';
import { createStorageEngine } from './persistence/storageEngine';
import { PERSISTED_SLICES } from './persistence/storageFormat';
import {
  rootReducer,
  type AppDispatch,
  type RootState,
  type ThunkDependencies,
} from './rootReducer';
import { writeStatusChanged } from './storageStatusSlice';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface OpenedStore {
  store: AppStore;
  /** Resolves once the current state is in storage. It stays pending while writes fail. */
  flush(): Promise<void>;
  /** Stops all further writes. */
  close(): void;
}

export interface StoreOptions extends ThunkDependencies {
  storage: KeyValueStorage;
}

/**
 * Loads the stored state and resolves with a store that persists every change. When loading
 * fails it rejects with a `StorageLoadError` before a store exists, so nothing can be written.
 */
export async function openStore({ storage, clock, createId }: StoreOptions): Promise<OpenedStore> {
  const engine = createStorageEngine({
    storage,
    storedState: await readStoredState(storage),
    onWriteStatus: (isWriteFailing) => store.dispatch(writeStatusChanged({ isWriteFailing })),
  });
  // The published types of redux-persist omit its `deserialize` option.
  const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
    key: 'root',
    storage: engine,
    whitelist: [...PERSISTED_SLICES],
    stateReconciler: autoMergeLevel2,
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { clock, createId } },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () =>
      resolve({ store, flush: () => persistor.flush(), close: engine.close }),
    );
  });
}

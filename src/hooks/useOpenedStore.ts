import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { openStore, type OpenedStore } from '@/store/openStore';
import type { StorageLoadError } from '@/store/persistence/readStoredState';

export type StoreState =
  | { status: 'loading' }
  | { status: 'failed'; error: StorageLoadError }
  | ({ status: 'ready' } & OpenedStore);

/** Opens the store on mount, and again on each call of the returned function. */
export function useOpenedStore(): [state: StoreState, retry: () => void] {
  const { keyValueStorage, clock } = useServices();
  const [state, setState] = useState<StoreState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let openedStore: OpenedStore | undefined;
    openStore({ storage: keyValueStorage, clock, createId: randomUUID }).then(
      (opened) => {
        openedStore = opened;
        if (isCurrent) setState({ status: 'ready', ...opened });
        else opened.close();
      },
      (error: StorageLoadError) => isCurrent && setState({ status: 'failed', error }),
    );
    // redux-persist starts a write from a timer, and timers stop in the background.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void openedStore?.flush();
    });
    return () => {
      isCurrent = false;
      subscription.remove();
      openedStore?.close();
    };
  }, [keyValueStorage, clock, attemptCount]);

  return [state, () => setAttemptCount((count) => count + 1)];
}

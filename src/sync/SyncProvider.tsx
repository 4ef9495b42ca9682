import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/hooks';

import { createSyncEngine } from './syncEngine';
import { SyncEngineContext } from './SyncEngineContext';

interface SyncProviderProps {
  /** Resolves once the store's current state is in storage. */
  flush(): Promise<void>;
  children: ReactNode;
}

export function SyncProvider({ flush, children }: SyncProviderProps): ReactElement {
  const { apiBaseUrl, clock, deviceName, networkStatus, tokenStorage } = useServices();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const [engine] = useState(() => {
    if (apiBaseUrl === null) return null;
    const services = { baseUrl: apiBaseUrl, clock, deviceName, networkStatus, tokenStorage };
    return createSyncEngine({ ...services, store, flush, queryClient });
  });

  useEffect(() => {
    if (!engine) return undefined;
    // iOS reports `inactive` while a system dialog covers the app, which is still foreground.
    engine.setIsForeground(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      engine.setIsForeground(state !== 'background'),
    );
    const stopEngine = engine.start();
    return () => {
      subscription.remove();
      stopEngine();
    };
  }, [engine]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}

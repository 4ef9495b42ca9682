import { createContext, useContext } from 'react';

import type { SyncEngine } from './syncEngine';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

/** Null when this build has no server address. */
export function useSyncEngine(): SyncEngine | null {
  return useContext(SyncEngineContext);
}

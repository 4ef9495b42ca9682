import { useSyncExternalStore } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectDirtyRecordCount, selectIsSyncEnabled } from '@/store/syncSelectors';

import { createSyncActivityStore, type SyncActivity } from './syncActivity';
import { useSyncEngine } from './SyncEngineContext';
import { getSyncStatus, type SyncStatus } from './syncStatus';

const UNCONFIGURED_ACTIVITY = createSyncActivityStore();

export interface SyncSummary extends SyncActivity {
  status: SyncStatus;
  /** The dirty records that the server has not refused. */
  queuedCount: number;
}

export function useSyncSummary(): SyncSummary {
  const engine = useSyncEngine();
  const activityStore = engine?.session.activity ?? UNCONFIGURED_ACTIVITY;
  const activity = useSyncExternalStore(activityStore.subscribe, activityStore.get);
  const isEnabled = useAppSelector(selectIsSyncEnabled);
  const dirtyCount = useAppSelector((state) => (engine ? selectDirtyRecordCount(state) : 0));

  const queuedCount = Math.max(dirtyCount - activity.refusedCount, 0);
  return {
    ...activity,
    status: getSyncStatus({ isSetUp: engine !== null, isEnabled, activity, queuedCount }),
    queuedCount,
  };
}

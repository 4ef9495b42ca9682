import type { SyncActivity } from './syncActivity';

export type SyncStatus = 'notSetUp' | 'off' | 'relinkRequired' | 'paused' | 'syncing' | 'upToDate';

export interface SyncStatusInput {
  isSetUp: boolean;
  isEnabled: boolean;
  activity: SyncActivity;
  queuedCount: number;
}

export function getSyncStatus({
  isSetUp,
  isEnabled,
  activity: { isConnected, failure, progress, finishedAt },
  queuedCount,
}: SyncStatusInput): SyncStatus {
  if (!isSetUp) return 'notSetUp';
  if (!isEnabled) return 'off';
  // A retry shows as syncing only once it moves records, so the status does not flicker.
  if (progress) return 'syncing';
  if (failure === 'unauthorized') return 'relinkRequired';
  if (failure === 'unreachable' || !isConnected) return 'paused';
  return finishedAt === null || queuedCount > 0 ? 'syncing' : 'upToDate';
}

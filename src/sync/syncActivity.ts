import { shallowEqual } from 'react-redux';

import type { DeviceCredentials } from '@/api/types';
import type { Timestamp } from '@/domain/records';
import type { Unsubscribe } from '@/services/types';

export type SyncProgress =
  | { direction: 'push'; recordCount: number; totalCount: number }
  | { direction: 'pull'; recordCount: number };

/** What sync is doing. It is kept outside Redux, so that an empty pull dispatches nothing. */
export interface SyncActivity {
  /** This device's identity, once read from the token storage. */
  device: DeviceCredentials | null;
  isConnected: boolean;
  isRunning: boolean;
  /** Why the last cycle failed. */
  failure: 'unreachable' | 'unauthorized' | null;
  /** Set while the running cycle transfers more than one batch. */
  progress: SyncProgress | null;
  /** The dirty records that the server refused since launch. */
  refusedCount: number;
  /** When a cycle last finished since launch. */
  finishedAt: Timestamp | null;
}

export interface SyncActivityStore {
  get(): SyncActivity;
  update(changes: Partial<SyncActivity>): void;
  subscribe(listener: () => void): Unsubscribe;
}

const INITIAL_ACTIVITY: SyncActivity = {
  device: null,
  isConnected: true,
  isRunning: false,
  failure: null,
  progress: null,
  refusedCount: 0,
  finishedAt: null,
};

export function createSyncActivityStore(): SyncActivityStore {
  const listeners = new Set<() => void>();
  let activity = INITIAL_ACTIVITY;
  return {
    get: () => activity,
    update(changes) {
      const nextActivity = { ...activity, ...changes };
      if (shallowEqual(nextActivity, activity)) return;
      activity = nextActivity;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

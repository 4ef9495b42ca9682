import type { AppRecord } from '@/domain/records';
import type { Clock, TokenStorage } from '@/services/types';
import type { AppStore } from '@/store/openStore';

import { createBatchLimit, type BatchLimit } from './batchLimit';
import { createSyncActivityStore, type SyncActivityStore } from './syncActivity';

const MAX_PUSH_RECORD_COUNT = 1_000;
const MAX_PULL_RECORD_COUNT = 5_000;

export interface SyncDependencies {
  baseUrl: string;
  clock: Clock;
  deviceName: string;
  store: AppStore;
  /** Resolves once the store's current state is in storage. */
  flush(): Promise<void>;
  tokenStorage: TokenStorage;
}

/** The dependencies of sync, with the state that it keeps until the next launch. */
export interface SyncSession extends SyncDependencies {
  activity: SyncActivityStore;
  pushLimit: BatchLimit;
  pullLimit: BatchLimit;
  /** Record versions that got a 422. An edit makes a new object, which is pushed again. */
  refusedRecords: WeakSet<AppRecord>;
  /** Runs `task` after all earlier tasks, so that the token never changes during a cycle. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createSyncSession(dependencies: SyncDependencies): SyncSession {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    ...dependencies,
    activity: createSyncActivityStore(),
    pushLimit: createBatchLimit(MAX_PUSH_RECORD_COUNT, dependencies.clock),
    pullLimit: createBatchLimit(MAX_PULL_RECORD_COUNT, dependencies.clock),
    refusedRecords: new WeakSet(),
    runExclusively(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}

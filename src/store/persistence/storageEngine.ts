import { shallowEqual } from 'react-redux';
import type { Storage } from 'redux-persist';

import type { KeyValueStorage } from '@/services/types';

import { createEmptyRecords } from '../recordsState';
import {
  PREFERENCES_KEY,
  STORAGE_FORMAT_VERSION,
  SYNC_CHECKPOINT_KEY,
  VERSION_KEY,
  listChangedPartitions,
  type PersistedState,
  type StorageEntry,
  type StoredState,
} from './storageFormat';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

export interface StorageEngineOptions {
  storage: KeyValueStorage;
  /** The result of `readStoredState`. */
  storedState: StoredState | null;
  onWriteStatus(isWriteFailing: boolean): void;
}

export interface StorageEngine extends Storage {
  close(): void;
}

/** The batches that turn `previous` into `next`, in the order in which they must be written. */
function listWriteBatches(previous: StoredState | null, next: PersistedState): StorageEntry[][] {
  const versionBatch: StorageEntry[] = previous ? [] : [[VERSION_KEY, `${STORAGE_FORMAT_VERSION}`]];
  const dataBatch = listChangedPartitions(previous?.records ?? createEmptyRecords(), next.records);
  if (!shallowEqual(previous?.preferences, next.preferences)) {
    dataBatch.push([PREFERENCES_KEY, JSON.stringify(next.preferences)]);
  }
  // Last, so that a stored cursor never covers a record that is not stored.
  const checkpointBatch: StorageEntry[] = shallowEqual(
    previous?.syncCheckpoint,
    next.syncCheckpoint,
  )
    ? []
    : [[SYNC_CHECKPOINT_KEY, JSON.stringify(next.syncCheckpoint)]];
  return [versionBatch, dataBatch, checkpointBatch].filter((batch) => batch.length > 0);
}

/**
 * A redux-persist engine that receives the unserialized state and writes only the partitions
 * that changed. One write runs at a time, and a failed write is retried until it succeeds.
 */
export function createStorageEngine({
  storage,
  storedState,
  onWriteStatus,
}: StorageEngineOptions): StorageEngine {
  let writtenState = storedState;
  let pendingState: PersistedState | null = null;
  let writeQueue = Promise.resolve();
  let isClosed = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeBatches(batches: StorageEntry[][]): Promise<void> {
    for (const batch of batches) {
      if (!isClosed) await storage.multiSet(batch);
    }
  }

  async function writePendingState(): Promise<void> {
    const snapshot = pendingState;
    if (!snapshot) return;
    pendingState = null;

    // A failed attempt may have stored some keys, so the same snapshot is retried: comparing a
    // later one with `writtenState` could skip a key that the attempt overwrote.
    const batches = listWriteBatches(writtenState, snapshot);
    for (let failureCount = 0; !isClosed; failureCount += 1) {
      try {
        await writeBatches(batches);
      } catch {
        if (isClosed) return;
        onWriteStatus(true);
        const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
        await new Promise((resolve) => {
          retryTimer = setTimeout(resolve, delayMs);
        });
        continue;
      }
      writtenState = snapshot;
      if (failureCount > 0) onWriteStatus(false);
      return;
    }
  }

  return {
    getItem: async () => storedState,
    setItem(_key: string, state: PersistedState): Promise<void> {
      // Copied, because redux-persist mutates the object that it passes.
      pendingState = { ...state };
      writeQueue = writeQueue.then(writePendingState);
      return writeQueue;
    },
    removeItem: () => Promise.reject(new Error('The storage engine does not support purging')),
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}

import { isChildRecordType, isRootRecordType } from '@/domain/records';
import type { KeyValueStorage } from '@/services/types';

import { createEmptyRecords } from '../recordsState';
import {
  KEY_PREFIX,
  PREFERENCES_KEY,
  STORAGE_FORMAT_VERSION,
  SYNC_CHECKPOINT_KEY,
  VERSION_KEY,
  parsePartitionKey,
  type StoredState,
} from './storageFormat';

export type StorageLoadErrorCode = 'unreadable' | 'newerVersion';

export class StorageLoadError extends Error {
  constructor(
    readonly code: StorageLoadErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'StorageLoadError';
  }
}

async function listAppKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

function checkFormatVersion(versionText: string | null | undefined): void {
  const version = Number(versionText);
  if (version === STORAGE_FORMAT_VERSION) return;
  throw new StorageLoadError(
    version > STORAGE_FORMAT_VERSION ? 'newerVersion' : 'unreadable',
    `Stored format version is ${versionText}; expected ${STORAGE_FORMAT_VERSION}`,
  );
}

function parseObject(key: string, text: string | null): object {
  const value: unknown = JSON.parse(text ?? 'null');
  if (typeof value !== 'object' || value === null) {
    throw new Error(`Value of key "${key}" is not a JSON object or array`);
  }
  return value;
}

function addPartition(
  records: Record<string, Record<string, object>>,
  key: string,
  value: object,
): void {
  const { type, id, pageIndex } = parsePartitionKey(key);
  const table = records[type];
  if (table && isRootRecordType(type) && 'id' in value && value.id === id) {
    table[id] = value;
  } else if (table && isChildRecordType(type) && Array.isArray(value) && pageIndex !== null) {
    const pages = (table[id] ??= []) as unknown[][];
    // An interrupted write can store a page without the one before it.
    while (pages.length < pageIndex) pages.push([]);
    pages[pageIndex] = value;
  } else {
    throw new Error(`Value of key "${key}" is not a record partition`);
  }
}

async function parseStorage(storage: KeyValueStorage): Promise<StoredState | null> {
  const keys = await listAppKeys(storage);
  if (keys.length === 0) return null;

  const entries = await storage.multiGet(keys);
  checkFormatVersion(entries.find(([key]) => key === VERSION_KEY)?.[1]);

  const records = createEmptyRecords();
  const slices: Record<string, object> = {};
  for (const [key, text] of entries) {
    if (key === VERSION_KEY) continue;
    const value = parseObject(key, text);
    if (key === PREFERENCES_KEY) slices.preferences = value;
    else if (key === SYNC_CHECKPOINT_KEY) slices.syncCheckpoint = value;
    else addPartition(records, key, value);
  }
  return { ...slices, records };
}

/** Resolves with null on a fresh install. Rejects with a `StorageLoadError`; never writes. */
export async function readStoredState(storage: KeyValueStorage): Promise<StoredState | null> {
  try {
    return await parseStorage(storage);
  } catch (error) {
    if (error instanceof StorageLoadError) throw error;
    throw new StorageLoadError('unreadable', 'Stored state could not be read', { cause: error });
  }
}

/**
 * The unparsed stored values as one JSON object, for recovery by hand. Keys are read one at a
 * time, so that an unreadable value appears as null and does not hide the others.
 */
export async function exportRawStorage(storage: KeyValueStorage): Promise<string> {
  const valuesByKey: Record<string, string | null> = {};
  for (const key of await listAppKeys(storage)) {
    const [entry] = await storage.multiGet([key]).catch(() => []);
    valuesByKey[key] = entry?.[1] ?? null;
  }
  return JSON.stringify(valuesByKey);
}

import { CHILD_RECORD_TYPES, ROOT_RECORD_TYPES, type RootRecord } from '@/domain/records';

import type { Pages, RecordsState } from '../recordsState';
import type { RootState } from '../rootReducer';

export const STORAGE_FORMAT_VERSION = 1;

export const KEY_PREFIX = 'wellworn/';
export const VERSION_KEY = `${KEY_PREFIX}version`;
export const PREFERENCES_KEY = `${KEY_PREFIX}preferences`;
export const SYNC_CHECKPOINT_KEY = `${KEY_PREFIX}syncCheckpoint`;

export const PERSISTED_SLICES = ['records', 'preferences', 'syncCheckpoint'] as const;
export type PersistedState = Pick<RootState, (typeof PERSISTED_SLICES)[number]>;

/** What storage holds. A slice that was never written is absent. */
export type StoredState = Pick<PersistedState, 'records'> & Partial<PersistedState>;

export type StorageEntry = [key: string, value: string];

export interface PartitionAddress {
  type: string;
  /** The record's `id`, or the `itemId` of a page. */
  id: string;
  /** Null when the key does not end in one. */
  pageIndex: number | null;
}

export function parsePartitionKey(key: string): PartitionAddress {
  const [type = '', id = '', indexText = ''] = key.slice(KEY_PREFIX.length).split('/');
  return { type, id, pageIndex: /^\d+$/.test(indexText) ? Number(indexText) : null };
}

/** The root records and pages of `next` whose reference differs from that in `previous`. */
export function listChangedPartitions(previous: RecordsState, next: RecordsState): StorageEntry[] {
  const entries: StorageEntry[] = [];
  for (const type of ROOT_RECORD_TYPES) {
    if (next[type] === previous[type]) continue;
    for (const record of Object.values<RootRecord>(next[type])) {
      if (record === previous[type][record.id]) continue;
      entries.push([`${KEY_PREFIX}${type}/${record.id}`, JSON.stringify(record)]);
    }
  }
  for (const type of CHILD_RECORD_TYPES) {
    const previousPagesByItemId = previous[type];
    const nextPagesByItemId = next[type];
    if (nextPagesByItemId === previousPagesByItemId) continue;
    for (const itemId of Object.keys(nextPagesByItemId)) {
      const pages: Pages | undefined = nextPagesByItemId[itemId];
      const previousPages = previousPagesByItemId[itemId];
      if (pages === previousPages) continue;
      pages?.forEach((page, pageIndex) => {
        if (page === previousPages?.[pageIndex]) return;
        entries.push([`${KEY_PREFIX}${type}/${itemId}/${pageIndex}`, JSON.stringify(page)]);
      });
    }
  }
  return entries;
}

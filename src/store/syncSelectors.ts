import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  CHILD_RECORD_TYPES,
  ROOT_RECORD_TYPES,
  type AppRecord,
  type RootRecord,
} from '@/domain/records';

import type { Pages, RecordsState } from './recordsState';
import type { RootState } from './rootReducer';

// Memoized per table, item and page, so that logging a use rescans one page.

const filterDirtyRecords = weakMapMemoize((records: readonly AppRecord[]) =>
  records.filter((record) => record.isDirty),
);

const listDirtyRootRecords = weakMapMemoize((table: Readonly<Record<string, RootRecord>>) =>
  filterDirtyRecords(Object.values(table)),
);

const listDirtyChildRecords = weakMapMemoize((pages: Pages) =>
  pages.flatMap((page) => filterDirtyRecords(page)),
);

const listDirtyRecordGroups = weakMapMemoize((records: RecordsState): AppRecord[][] => [
  ...ROOT_RECORD_TYPES.map((type) => listDirtyRootRecords(records[type])),
  ...CHILD_RECORD_TYPES.flatMap((type) =>
    Object.values<Pages>(records[type]).map((pages) => listDirtyChildRecords(pages)),
  ),
]);

/** Root records first, then child records grouped by item. */
export function selectDirtyRecords(state: RootState): AppRecord[] {
  return listDirtyRecordGroups(state.records).flat();
}

export function selectDirtyRecordCount(state: RootState): number {
  return listDirtyRecordGroups(state.records).reduce((count, group) => count + group.length, 0);
}

export function selectIsSyncEnabled(state: RootState): boolean {
  return state.preferences.syncEnabled;
}

/** Whether this device has yet to finish a pull from its current sync group. */
export function selectIsFirstSync(state: RootState): boolean {
  return state.syncCheckpoint.lastSyncedAt === null;
}

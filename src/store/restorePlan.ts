import { isChildRecord, type AppRecord, type Item } from '@/domain/records';
import type { BackupRecord } from '@/formats/backupRecords';

import { createRecordLookup, type RecordsState } from './recordsState';

/** The changes that the user will see. Tombstones that hide nothing are not counted. */
export interface RestoreCounts {
  addedItems: number;
  /** The quantities of added usage records and the `initialUsageCount` of added items. */
  addedUses: number;
  updatedItems: number;
  /** Items that are live here and have a newer tombstone in the backup. */
  removedItems: number;
  otherChanges: number;
  /** Records whose version on this device is newer than the backup's. */
  keptEdits: number;
}

export interface RestorePlan {
  /** The backup's absent and newer records, marked dirty. */
  records: AppRecord[];
  /** This device's tombstones of items that are live in the backup. */
  deletedItems: Item[];
  counts: RestoreCounts;
}

/** Whether applying `counts` changes anything that the user can see. */
export function hasVisibleChanges({ keptEdits: _keptEdits, ...changes }: RestoreCounts): boolean {
  return Object.values(changes).some((count) => count > 0);
}

function toDirtyRecord(record: BackupRecord): AppRecord {
  return record.type === 'item'
    ? { ...record, isDirty: true, photoPath: null }
    : { ...record, isDirty: true };
}

function countChange(counts: RestoreCounts, record: AppRecord, stored?: AppRecord): void {
  const isLiveHere = stored !== undefined && !stored.deleted;
  if (record.deleted && !isLiveHere) return;

  if (record.type === 'item' && isLiveHere) {
    counts[record.deleted ? 'removedItems' : 'updatedItems'] += 1;
  } else if (record.type === 'item') {
    counts.addedItems += 1;
    counts.addedUses += record.initialUsageCount;
  } else if (record.type === 'usageRecord' && !isLiveHere) {
    counts.addedUses += record.quantity;
  } else {
    counts.otherChanges += 1;
  }
}

/** The backup's items whose newest version is a tombstone, which hides their child records. */
function findHiddenItemIds(
  state: RecordsState,
  backupRecords: readonly BackupRecord[],
): Set<string> {
  const hiddenItems = backupRecords.filter((record) => {
    if (record.type !== 'item') return false;
    const stored = state.item[record.id];
    return (stored && stored.updatedAt >= record.updatedAt ? stored : record).deleted;
  });
  return new Set(hiddenItems.map(({ id }) => id));
}

/** Compares a backup with the stored records. A stored record that is as new or newer is kept. */
export function planRestore(
  state: RecordsState,
  backupRecords: readonly BackupRecord[],
): RestorePlan {
  const findStored = createRecordLookup(state);
  const hiddenItemIds = findHiddenItemIds(state, backupRecords);
  const records: AppRecord[] = [];
  const deletedItems: Item[] = [];
  const counts: RestoreCounts = {
    addedItems: 0,
    addedUses: 0,
    updatedItems: 0,
    removedItems: 0,
    otherChanges: 0,
    keptEdits: 0,
  };

  for (const backupRecord of backupRecords) {
    const record = toDirtyRecord(backupRecord);
    const stored = findStored(record);
    if (!stored || record.updatedAt > stored.updatedAt) {
      const isStoredItem = record.type === 'item' && stored?.type === 'item';
      records.push(isStoredItem ? { ...record, photoPath: stored.photoPath } : record);
      const isHidden = isChildRecord(record) && hiddenItemIds.has(record.itemId);
      if (!isHidden) countChange(counts, record, stored);
    } else if (stored.type === 'item' && stored.deleted && !record.deleted) {
      deletedItems.push(stored);
    } else if (stored.updatedAt > record.updatedAt) {
      counts.keptEdits += 1;
    }
  }
  return { records, deletedItems, counts };
}

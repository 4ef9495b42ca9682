import type { BackupRecord } from './backupRecords';

export interface BackupContents {
  itemCount: number;
  /** The uses of live items, with those from before tracking began. */
  usageCount: number;
  coolingEntryCount: number;
}

/** Counts what the user would see of `records`. */
export function countBackupContents(records: readonly BackupRecord[]): BackupContents {
  const itemIds = new Set(
    records.filter(({ type, deleted }) => type === 'item' && !deleted).map(({ id }) => id),
  );
  const contents = { itemCount: itemIds.size, usageCount: 0, coolingEntryCount: 0 };
  for (const record of records) {
    if (record.deleted) continue;
    if (record.type === 'item') contents.usageCount += record.initialUsageCount;
    if (record.type === 'coolingEntry') contents.coolingEntryCount += 1;
    if (record.type === 'usageRecord' && itemIds.has(record.itemId)) {
      contents.usageCount += record.quantity;
    }
  }
  return contents;
}

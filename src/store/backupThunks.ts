import { toCalendarDate } from '@/domain/dates';
import { applyRecordChanges } from '@/domain/recordChanges';
import { getBackupFileName, serializeBackup, type Backup } from '@/formats/backupFile';
import type { ShareSheet } from '@/services/media';

import { preferencesChanged } from './preferencesSlice';
import { recordsStored } from './recordsSlice';
import { listAllRecords } from './recordsState';
import { planRestore, type RestoreCounts } from './restorePlan';
import type { AppThunk } from './rootReducer';

/** Rejects when the file cannot be shared, leaving `lastBackupAt` unchanged. */
export function shareBackup(shareSheet: Pick<ShareSheet, 'shareFile'>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const now = clock.now();
    await shareSheet.shareFile({
      name: getBackupFileName(toCalendarDate(now)),
      mimeType: 'application/json',
      content: serializeBackup(listAllRecords(getState().records), now),
    });
    dispatch(preferencesChanged({ lastBackupAt: now.toISOString() }));
  };
}

/**
 * Merges `backup` into the current records, which a sync may have changed since the preview.
 * `undeletedItemIds` names the items deleted since the backup that the user chose to bring back.
 */
export function restoreBackup(
  backup: Backup,
  undeletedItemIds: ReadonlySet<string>,
): AppThunk<RestoreCounts> {
  return (dispatch, getState, { clock }) => {
    const { records, deletedItems, counts } = planRestore(getState().records, backup.records);
    const undeletedItems = deletedItems
      .filter((item) => undeletedItemIds.has(item.id))
      .map((item) => applyRecordChanges(item, { deleted: false }, clock.now()));
    dispatch(recordsStored([...records, ...undeletedItems]));
    return { ...counts, addedItems: counts.addedItems + undeletedItems.length };
  };
}

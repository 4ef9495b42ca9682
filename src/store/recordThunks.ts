import {
  applyRecordChanges,
  buildNewRecord,
  pickChangedFields,
  type RecordChanges,
} from '@/domain/recordChanges';
import type { AppRecord, RecordFields, RecordOfType, RecordType } from '@/domain/records';

import { recordsStored } from './recordsSlice';
import { createRecordLookup } from './recordsState';
import type { AppThunk } from './rootReducer';

export function createRecord<Type extends RecordType>(
  type: Type,
  fields: RecordFields<RecordOfType<Type>>,
): AppThunk<RecordOfType<Type>> {
  return (dispatch, _getState, { clock, createId }) => {
    const record = buildNewRecord(type, createId(), fields, clock.now());
    dispatch(recordsStored([record]));
    return record;
  };
}

/** Applies `changes` to the stored version of each record, which may be newer than `records`. */
export function updateRecords<R extends AppRecord>(
  records: readonly R[],
  changes: RecordChanges<R>,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const findStored = createRecordLookup(getState().records);
    const now = clock.now();
    const changedRecords = records.flatMap((record) => {
      const stored = findStored(record);
      if (!stored) return [];
      const changed = applyRecordChanges(stored, changes, now);
      return changed === stored ? [] : [changed];
    });
    if (changedRecords.length > 0) dispatch(recordsStored(changedRecords));
  };
}

export function updateRecord<R extends AppRecord>(record: R, changes: RecordChanges<R>): AppThunk {
  return updateRecords([record], changes);
}

/**
 * Saves a form that was opened on `original`. Only the fields that the user changed are written,
 * so a synced change is never reverted. A deletion that synced meanwhile is undone.
 */
export function saveEditedRecord<R extends AppRecord>(
  original: R,
  fields: RecordChanges<R>,
): AppThunk {
  const changes = pickChangedFields(original, fields) as RecordChanges<R>;
  return updateRecord(original, { ...changes, deleted: false });
}

/** Writes the record's tombstone. An item's child records are hidden with it, not deleted. */
export function deleteRecord(record: AppRecord): AppThunk {
  return updateRecord(record, { deleted: true });
}

export function restoreRecord(record: AppRecord): AppThunk {
  return updateRecord(record, { deleted: false });
}

import { getExtendedWait } from '@/domain/coolingOff';
import { toCalendarDate } from '@/domain/dates';
import { fillItemDefaults } from '@/domain/items';
import { buildNewRecord } from '@/domain/recordChanges';
import {
  CHILD_RECORD_TYPES,
  type CalendarDate,
  type ChildRecord,
  type CoolingEntry,
  type RecordFields,
} from '@/domain/records';

import { recordsStored } from './recordsSlice';
import { createRecord, updateRecord, updateRecords } from './recordThunks';
import type { AppThunk } from './rootReducer';

export type EditedEntryFields = Omit<RecordFields<CoolingEntry>, 'state' | 'itemId' | 'decidedAt'>;

const UNDECIDED_FIELDS = { state: 'waiting', itemId: null, decidedAt: null } as const;

export function addCoolingEntry(fields: EditedEntryFields): AppThunk<CoolingEntry> {
  return createRecord('coolingEntry', { ...fields, ...UNDECIDED_FIELDS });
}

/**
 * Creates the entry's item unless it exists. The item takes the entry's `id`, so that two devices
 * that decide offline make one item, and its `updatedAt` from before the decision, so that an edit
 * of the item on either device is newer than the other device's copy.
 */
export function buyEntry(entry: CoolingEntry): AppThunk {
  return (dispatch, getState, { clock }) => {
    const now = clock.now();
    const today = toCalendarDate(now);
    const { id, name, price, currency, reason, updatedAt } = entry;
    const itemFields = fillItemDefaults(
      { name, price, currency, purchaseDate: today, notes: reason },
      now,
    );

    const storedItem = getState().records.item[id];
    if (!storedItem) {
      dispatch(recordsStored([{ ...buildNewRecord('item', id, itemFields, now), updatedAt }]));
    } else if (storedItem.deleted) {
      // The deleted item's uses, costs and history are only hidden, and would return with it.
      const childRecords = CHILD_RECORD_TYPES.flatMap<ChildRecord>(
        (type) => getState().records[type][id]?.flat() ?? [],
      );
      dispatch(updateRecords(childRecords, { deleted: true }));
      // An update, because the item must be newer than its tombstone.
      dispatch(updateRecord(storedItem, { ...itemFields, deleted: false }));
    }
    dispatch(updateRecord(entry, { state: 'bought', itemId: id, decidedAt: today }));
  };
}

export function skipEntry(entry: CoolingEntry): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(updateRecord(entry, { state: 'skipped', decidedAt: toCalendarDate(clock.now()) }));
  };
}

/** Returns the new `decideAfter`. */
export function extendEntry(entry: CoolingEntry, dayCount: number): AppThunk<CalendarDate> {
  return (dispatch, _getState, { clock }) => {
    const waitFields = getExtendedWait(entry, dayCount, toCalendarDate(clock.now()));
    dispatch(updateRecord(entry, { ...waitFields, ...UNDECIDED_FIELDS }));
    return waitFields.decideAfter;
  };
}

/** Reverts the decision and keeps `decideAfter`. */
export function reopenEntry(entry: CoolingEntry): AppThunk {
  return updateRecord(entry, UNDECIDED_FIELDS);
}

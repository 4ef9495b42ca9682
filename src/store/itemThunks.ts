import { toCalendarDate } from '@/domain/dates';
import {
  fillItemDefaults,
  getLatestUsageDate,
  getStatusFields,
  type NewItemFields,
  type StatusChange,
} from '@/domain/items';
import { pickChangedFields } from '@/domain/recordChanges';
import type { CalendarDate, Item, UsageRecord } from '@/domain/records';

import { selectStatusEvents } from './itemSelectors';
import { createRecord, updateRecord } from './recordThunks';
import type { AppThunk } from './rootReducer';

export function addItem(fields: NewItemFields): AppThunk<Item> {
  return (dispatch, _getState, { clock }) =>
    dispatch(createRecord('item', fillItemDefaults(fields, clock.now())));
}

/** Logs one use, by default on the latest date allowed, which for an owned item is today. */
export function logUsage(item: Item, date?: CalendarDate): AppThunk<UsageRecord> {
  return (dispatch, _getState, { clock }) => {
    const usageDate = date ?? getLatestUsageDate(item, toCalendarDate(clock.now()));
    return dispatch(
      createRecord('usageRecord', { itemId: item.id, date: usageDate, quantity: 1, note: null }),
    );
  };
}

/** Saving the current status again corrects its history entry instead of adding one. */
export function changeItemStatus(item: Item, change: StatusChange): AppThunk {
  return (dispatch, getState) => {
    const fields = getStatusFields(change);
    if (Object.keys(pickChangedFields(item, fields)).length === 0) return;

    const eventFields = { status: change.status, date: change.date, proceeds: fields.saleProceeds };
    const currentEvent = selectStatusEvents(getState(), item.id).find(
      (event) => event.status === item.status && event.date === item.statusDate,
    );
    dispatch(updateRecord(item, fields));
    if (currentEvent && change.status === item.status) {
      dispatch(updateRecord(currentEvent, eventFields));
    } else {
      dispatch(createRecord('statusEvent', { itemId: item.id, ...eventFields }));
    }
  };
}

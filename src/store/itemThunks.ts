import { toCalendarDate } from '@/domain/dates';
import {
  fillItemDefaults,
  getLatestUsageDate,
  getStatusFields,
  type NewItemFields,
  type StatusChange,
} from '@/domain/items';
import { pickChangedFields } from '@/domain/recordChanges';
import type { Item, UsageRecord } from '@/domain/records';

import { selectStatusEvents } from './itemSelectors';
import { createRecord, deleteRecord, updateRecord } from './recordThunks';
import type { AppThunk } from './rootReducer';

export function addItem(fields: NewItemFields): AppThunk<Item> {
  return (dispatch, _getState, { clock }) =>
    dispatch(createRecord('item', fillItemDefaults(fields, clock.now())));
}

export type UsageDetails = Partial<Pick<UsageRecord, 'date' | 'quantity' | 'note'>>;

/** Logs a use: by default one, on the latest date allowed, which for an owned item is today. */
export function logUsage(item: Item, details: UsageDetails = {}): AppThunk<UsageRecord> {
  return (dispatch, _getState, { clock }) => {
    const date = getLatestUsageDate(item, toCalendarDate(clock.now()));
    const fields = { itemId: item.id, date, quantity: 1, note: null, ...details };
    return dispatch(createRecord('usageRecord', fields));
  };
}

/** Saving the current status again corrects its history entry instead of adding one. */
export function changeItemStatus(item: Item, change: StatusChange): AppThunk {
  return (dispatch, getState) => {
    const fields = getStatusFields(change);
    if (Object.keys(pickChangedFields(item, fields)).length === 0) return;

    const eventFields = { status: change.status, date: change.date, proceeds: fields.saleProceeds };
    const currentEvent = selectStatusEvents(getState(), item.id).findLast(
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

/** Marks an active item idle from today. Returns a function that undoes it, history included. */
export function markItemIdle(item: Item): AppThunk<() => void> {
  return (dispatch, getState, { clock }) => {
    const date = getLatestUsageDate(item, toCalendarDate(clock.now()));
    dispatch(changeItemStatus(item, { status: 'idle', date, proceeds: null }));
    const [idleEvent] = selectStatusEvents(getState(), item.id).slice(-1);
    return () => {
      dispatch(updateRecord(item, { status: item.status, statusDate: item.statusDate }));
      if (idleEvent) dispatch(deleteRecord(idleEvent));
    };
  };
}

import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { AppRecord } from '@/domain/records';

import { createEmptyRecords, upsertRecords, type RecordsState } from './recordsState';

/** Stores the records exactly as given. Screens use the thunks, which set the sync metadata. */
export const recordsStored = createAction<readonly AppRecord[]>('records/stored');

// A plain reducer, because Immer's drafts and deep freeze take seconds on 100,000 records.
export function recordsReducer(
  state: RecordsState = createEmptyRecords(),
  action: UnknownAction,
): RecordsState {
  return recordsStored.match(action) ? upsertRecords(state, action.payload) : state;
}

import { shallowEqual } from 'react-redux';

import type { AppRecord } from '@/domain/records';

import { recordsStored } from './recordsSlice';
import { createRecordLookup, listAllRecords } from './recordsState';
import type { AppThunk } from './rootReducer';
import { syncCheckpointChanged } from './syncCheckpointSlice';
import { selectIsFirstSync } from './syncSelectors';

function storeRecords(records: readonly AppRecord[]): AppThunk {
  return (dispatch) => {
    if (records.length > 0) dispatch(recordsStored(records));
  };
}

/** Starts over as `deviceId`, whose sync group may hold none of the local records. */
export function resetSyncCheckpoint(deviceId: string): AppThunk {
  return (dispatch, getState) => {
    const cleanRecords = listAllRecords(getState().records).filter((record) => !record.isDirty);
    dispatch(storeRecords(cleanRecords.map((record) => ({ ...record, isDirty: true }))));
    dispatch(syncCheckpointChanged({ deviceId, cursor: null, lastSyncedAt: null }));
  };
}

/** Clears `isDirty`, except on records that were edited while the push was in flight. */
export function acknowledgePushedRecords(pushedRecords: readonly AppRecord[]): AppThunk {
  return (dispatch, getState) => {
    const findStored = createRecordLookup(getState().records);
    const acknowledgedRecords = pushedRecords.flatMap((pushed) => {
      const stored = findStored(pushed);
      return stored?.updatedAt === pushed.updatedAt ? [{ ...stored, isDirty: false }] : [];
    });
    dispatch(storeRecords(acknowledgedRecords));
  };
}

function keepPhotoPath(pulled: AppRecord, stored: AppRecord): AppRecord {
  if (pulled.type !== 'item' || stored.type !== 'item') return pulled;
  return { ...pulled, photoPath: stored.photoPath };
}

/**
 * A pulled record replaces the stored one unless that has a greater `updatedAt`. On a tie the
 * server keeps the version that arrived first, so taking the pulled one makes devices converge.
 */
export function mergePulledRecords(pulledRecords: readonly AppRecord[]): AppThunk {
  return (dispatch, getState) => {
    const findStored = createRecordLookup(getState().records);
    const isFirstSync = selectIsFirstSync(getState());
    const changedRecords = pulledRecords.flatMap((pulled) => {
      const stored = findStored(pulled);
      if (!stored) return [pulled];

      const isJoinedGroupSettings = isFirstSync && pulled.type === 'settings';
      if (stored.updatedAt > pulled.updatedAt && !isJoinedGroupSettings) return [];

      const merged = keepPhotoPath(pulled, stored);
      return shallowEqual(merged, stored) ? [] : [merged];
    });
    dispatch(storeRecords(changedRecords));
  };
}

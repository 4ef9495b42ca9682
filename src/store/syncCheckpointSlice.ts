import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Timestamp } from '@/domain/records';

/** How far this device has synced. It is always written after the records that it covers. */
export interface SyncCheckpoint {
  /** The server-side device that `cursor` belongs to. */
  deviceId: string | null;
  /** Opaque: parsing it as a `Date` would drop its microseconds. */
  cursor: string | null;
  /** When a finished pull last moved `cursor`. Null until the first pull has finished. */
  lastSyncedAt: Timestamp | null;
}

const initialState: SyncCheckpoint = { deviceId: null, cursor: null, lastSyncedAt: null };

const syncCheckpointSlice = createSlice({
  name: 'syncCheckpoint',
  initialState,
  reducers: {
    syncCheckpointChanged(state, action: PayloadAction<Partial<SyncCheckpoint>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { syncCheckpointChanged } = syncCheckpointSlice.actions;
export const syncCheckpointReducer = syncCheckpointSlice.reducer;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { isWriteFailing: false },
  reducers: {
    writeStatusChanged(state, action: PayloadAction<{ isWriteFailing: boolean }>) {
      state.isWriteFailing = action.payload.isWriteFailing;
    },
  },
});

export const { writeStatusChanged } = storageStatusSlice.actions;
export const storageStatusReducer = storageStatusSlice.reducer;

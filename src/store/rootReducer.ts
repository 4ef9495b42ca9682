import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { preferencesReducer } from './preferencesSlice';
import { recordsReducer } from './recordsSlice';
import { storageStatusReducer } from './storageStatusSlice';
import { syncCheckpointReducer } from './syncCheckpointSlice';

export const rootReducer = combineReducers({
  records: recordsReducer,
  preferences: preferencesReducer,
  syncCheckpoint: syncCheckpointReducer,
  storageStatus: storageStatusReducer,
});

export interface ThunkDependencies {
  clock: { now(): Date };
  createId(): string;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

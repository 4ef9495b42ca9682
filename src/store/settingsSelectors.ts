import { createSelector } from '@reduxjs/toolkit';

import {
  SETTINGS_ID,
  type Allowance,
  type Amount,
  type CurrencyCode,
  type Settings,
} from '@/domain/records';

import type { RootState } from './rootReducer';

export function selectSettings(state: RootState): Settings | undefined {
  return state.records.settings[SETTINGS_ID];
}

export const selectAllowances: (state: RootState) => Allowance[] = createSelector(
  (state: RootState) => state.records.allowance,
  (allowancesById) =>
    Object.values(allowancesById)
      .filter((allowance) => !allowance.deleted)
      .sort((first, second) => (first.currency < second.currency ? -1 : 1)),
);

export function selectAllowanceAmount(state: RootState, currency: CurrencyCode): Amount | null {
  const allowance = state.records.allowance[currency];
  return allowance && !allowance.deleted ? allowance.monthlyAmount : null;
}

import { createSelector } from '@reduxjs/toolkit';

import { groupEntries, type CoolingGroups } from '@/domain/coolingOff';
import type { CalendarDate, CoolingEntry, CurrencyCode } from '@/domain/records';

import type { RootState } from './rootReducer';

// Selectors in this file leave out tombstones.

export function selectCoolingEntry(state: RootState, entryId: string): CoolingEntry | undefined {
  const entry = state.records.coolingEntry[entryId];
  // `entryId` may come from a link, and could name an inherited property.
  return entry?.type === 'coolingEntry' && !entry.deleted ? entry : undefined;
}

export const selectCoolingEntries: (state: RootState) => readonly CoolingEntry[] = createSelector(
  (state: RootState) => state.records.coolingEntry,
  (entriesById) => Object.values(entriesById).filter((entry) => !entry.deleted),
);

export const selectCoolingGroups: (state: RootState, today: CalendarDate) => CoolingGroups =
  createSelector(
    [selectCoolingEntries, (_state: RootState, today: CalendarDate) => today],
    groupEntries,
  );

/** The currencies that have a total on hold or skipped, in alphabetical order. */
export const selectCoolingCurrencies: (state: RootState) => readonly CurrencyCode[] =
  createSelector(selectCoolingEntries, (entries) => {
    const countedEntries = entries.filter(({ state }) => state !== 'bought');
    return [...new Set(countedEntries.map(({ currency }) => currency))].sort();
  });

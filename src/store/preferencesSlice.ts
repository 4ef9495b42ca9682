import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { SortOrder } from '@/domain/itemOrder';
import type { CurrencyCode, Timestamp, TrackingMode } from '@/domain/records';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Choices that belong to this device. They are never synced or written to a backup file. */
export interface Preferences {
  appearance: Appearance;
  sortOrder: SortOrder;
  /** The selected currency tab, or null for the default currency. */
  selectedCurrency: CurrencyCode | null;
  syncEnabled: boolean;
  /** The last entitlement that `Billing` reported. */
  entitlement: Entitlement;
  lastBackupAt: Timestamp | null;
  widgetItemId: string | null;
  /** The figure on the item widget, or null for the item's tracking mode. */
  widgetFigure: TrackingMode | null;
  /** The currency of the month widget, or null for the default currency. */
  widgetCurrency: CurrencyCode | null;
}

const initialState: Preferences = {
  appearance: 'system',
  sortOrder: 'name',
  selectedCurrency: null,
  syncEnabled: true,
  entitlement: FREE_ENTITLEMENT,
  lastBackupAt: null,
  widgetItemId: null,
  widgetFigure: null,
  widgetCurrency: null,
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;

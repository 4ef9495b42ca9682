import { buildNewRecord } from '@/domain/recordChanges';
import {
  SETTINGS_ID,
  type Amount,
  type CurrencyCode,
  type RecordFields,
  type Settings,
} from '@/domain/records';

import { recordsStored } from './recordsSlice';
import { deleteRecord, updateRecord } from './recordThunks';
import type { AppThunk } from './rootReducer';

export type SettingsFields = RecordFields<Settings>;

/** The first change creates the record, taking its other fields from `defaults`. */
export function changeSettings(
  changes: Partial<SettingsFields>,
  defaults: SettingsFields,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const settings = getState().records.settings[SETTINGS_ID];
    if (settings) {
      dispatch(updateRecord(settings, changes));
    } else {
      const fields = { ...defaults, ...changes };
      dispatch(recordsStored([buildNewRecord('settings', SETTINGS_ID, fields, clock.now())]));
    }
  };
}

export function setAllowance(currency: CurrencyCode, monthlyAmount: Amount): AppThunk {
  return (dispatch, getState, { clock }) => {
    const allowance = getState().records.allowance[currency];
    if (allowance) {
      dispatch(updateRecord(allowance, { monthlyAmount, deleted: false }));
    } else {
      const fields = { currency, monthlyAmount };
      dispatch(recordsStored([buildNewRecord('allowance', currency, fields, clock.now())]));
    }
  };
}

export function removeAllowance(currency: CurrencyCode): AppThunk {
  return (dispatch, getState) => {
    const allowance = getState().records.allowance[currency];
    if (allowance) dispatch(deleteRecord(allowance));
  };
}

import { shallowEqual } from 'react-redux';

import type { Billing } from '@/services/billing';

import { preferencesChanged } from './preferencesSlice';
import type { AppThunk } from './rootReducer';

/** Stores the entitlement that `billing` reports. When it rejects, the stored one is kept. */
export function refreshEntitlement(billing: Billing): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previous = getState().preferences.entitlement;
    const entitlement = await billing.getEntitlement().catch(() => previous);
    // The store's payment dialog triggers a refresh, whose response can predate the purchase.
    const isStale = getState().preferences.entitlement !== previous;
    if (!isStale && !shallowEqual(entitlement, previous)) {
      dispatch(preferencesChanged({ entitlement }));
    }
  };
}

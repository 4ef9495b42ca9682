import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { refreshEntitlement } from '@/store/entitlementThunks';
import { useAppDispatch } from '@/store/hooks';

import { useEntitlement } from './useEntitlement';

/** Refreshes the entitlement on launch, on foreground and on expiry, when it may have renewed. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const isExpired = useEntitlement().status === 'expired';

  useEffect(() => {
    void dispatch(refreshEntitlement(billing));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(refreshEntitlement(billing));
    });
    return () => subscription.remove();
  }, [billing, dispatch]);

  useEffect(() => {
    if (isExpired) void dispatch(refreshEntitlement(billing));
  }, [isExpired, billing, dispatch]);
}

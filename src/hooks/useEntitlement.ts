import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { isEntitlementActive, type Entitlement } from '@/domain/entitlement';
import type { Timestamp } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';
import type { Clock, Unsubscribe } from '@/services/types';
import { useAppSelector } from '@/store/hooks';

// `setTimeout` overflows after 24 days, and does not follow a change of the device's clock.
const MAX_CHECK_INTERVAL_MS = 60_000;

export interface EntitlementState extends Entitlement {
  status: 'free' | 'active' | 'expired';
}

/** Calls `listener` whenever `clock` may have passed `expiresAt`. */
function subscribeToExpiry(expiresAt: Timestamp, clock: Clock, listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkExpiry(): void {
    const remainingMs = Date.parse(expiresAt) - clock.now().getTime();
    clearTimeout(timer);
    if (remainingMs > 0) {
      timer = setTimeout(checkExpiry, Math.min(remainingMs, MAX_CHECK_INTERVAL_MS));
    }
    listener();
  }
  checkExpiry();
  const subscription = AppState.addEventListener('change', checkExpiry);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The last entitlement that the store reported. `status` changes at the moment it expires. */
export function useEntitlement(): EntitlementState {
  const { clock } = useServices();
  const entitlement = useAppSelector((state) => state.preferences.entitlement);
  const { tier, expiresAt } = entitlement;
  const subscribe = useCallback(
    (listener: () => void) =>
      expiresAt ? subscribeToExpiry(expiresAt, clock, listener) : () => {},
    [expiresAt, clock],
  );
  const isActive = useSyncExternalStore(subscribe, () =>
    isEntitlementActive(entitlement, clock.now()),
  );

  if (tier === 'free') return { ...entitlement, status: 'free' };
  return { ...entitlement, status: isActive ? 'active' : 'expired' };
}

/** The one check that guards every Plus feature. */
export function useHasPlus(): boolean {
  return useEntitlement().status === 'active';
}

import { isEntitlementActive } from '@/domain/entitlement';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';

/** The one check that guards every Plus feature. */
export function useHasPlus(): boolean {
  const { clock } = useServices();
  return useAppSelector((state) => isEntitlementActive(state.preferences.entitlement, clock.now()));
}

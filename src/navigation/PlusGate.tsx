import type { ReactNode } from 'react';

import { useHasPlus } from '@/hooks/useEntitlement';
import { Paywall } from '@/screens/PaywallScreen/Paywall';

/** Shows the paywall in place of a Plus screen, which appears as soon as the user has Plus. */
export function PlusGate({ children }: { children: ReactNode }): ReactNode {
  return useHasPlus() ? children : <Paywall />;
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { useHasPlus } from '@/hooks/useEntitlement';
import type { ScreenProps } from '@/routes';

import { Paywall } from './Paywall';

/** Returns to the screen that opened it as soon as the user gets Plus. */
export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const hasPlus = useHasPlus();
  const [hadPlusOnOpen] = useState(hasPlus);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (hasPlus && !hadPlusOnOpen && isFocused) navigation.goBack();
  }, [hasPlus, hadPlusOnOpen, isFocused, navigation]);

  return <Paywall />;
}

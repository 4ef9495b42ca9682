import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/themes/tokens';

interface BottomInsets {
  /** The space under the tab bar or a footer button. */
  margin: number;
  /** The space that the floating tab bar covers. */
  tabBarClearance: number;
}

export function useBottomInsets(): BottomInsets {
  const margin = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return { margin, tabBarClearance: margin + sizes.tabBar };
}

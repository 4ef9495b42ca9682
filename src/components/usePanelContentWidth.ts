import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/themes/tokens';

/** The width between the gutters of a stack screen's panel. */
export function usePanelContentWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, sizes.readableWidth) - 2 * spacing.gutter;
}

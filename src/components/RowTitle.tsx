import type { ReactNode } from 'react';

import { useLayout } from '@/themes/LayoutContext';

import { AppText } from './AppText';

/** The name of an item or an entry in a list row. */
export function RowTitle({ children }: { children: string }): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <AppText variant="strong" numberOfLines={hasLargeText ? 4 : 2}>
      {children}
    </AppText>
  );
}

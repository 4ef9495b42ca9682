import type { ReactNode } from 'react';

import type { Item } from '@/domain/records';

export function ItemPhoto(_props: { item: Item }): ReactNode {
  return null;
}

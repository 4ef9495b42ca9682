import type { ReactNode } from 'react';

export function CoolingEntryScreen(): ReactNode {
  return null;
}

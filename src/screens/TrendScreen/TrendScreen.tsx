import type { ReactNode } from 'react';

export function TrendScreen(): ReactNode {
  return null;
}

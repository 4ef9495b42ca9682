import type { ReactNode } from 'react';

export function CoolingOffScreen(): ReactNode {
  return null;
}

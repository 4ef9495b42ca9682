import type { ReactNode } from 'react';

export function PlusCard(): ReactNode {
  return null;
}

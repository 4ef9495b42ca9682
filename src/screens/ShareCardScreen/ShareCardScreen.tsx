import type { ReactNode } from 'react';

export function ShareCardScreen(): ReactNode {
  return null;
}

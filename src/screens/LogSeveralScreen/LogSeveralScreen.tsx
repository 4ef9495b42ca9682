import type { ReactNode } from 'react';

export function LogSeveralScreen(): ReactNode {
  return null;
}

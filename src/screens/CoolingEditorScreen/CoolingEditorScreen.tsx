import type { ReactNode } from 'react';

export function CoolingEditorScreen(): ReactNode {
  return null;
}

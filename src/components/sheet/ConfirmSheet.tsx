import type { ReactNode } from 'react';

import { Confirmation, type ConfirmationProps } from './Confirmation';
import { Sheet } from './Sheet';

export function ConfirmSheet({
  title,
  ...confirmation
}: ConfirmationProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={confirmation.onCancel}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}

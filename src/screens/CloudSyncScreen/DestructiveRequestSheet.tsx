import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { Confirmation } from '@/components/sheet/Confirmation';
import { Sheet } from '@/components/sheet/Sheet';
import { showToast } from '@/components/Toast';

interface DestructiveRequestSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  errorMessage: string;
  sendRequest(): Promise<void>;
  onClose(): void;
}

/** Confirms a request that removes something from the server, and stays open if it fails. */
export function DestructiveRequestSheet({
  title,
  message,
  confirmLabel,
  successMessage,
  errorMessage,
  sendRequest,
  onClose,
}: DestructiveRequestSheetProps): ReactNode {
  const request = useMutation({
    mutationFn: () => sendRequest(),
    gcTime: 0,
    onSuccess: () => showToast({ message: successMessage }),
  });

  // The sheet stays open during the request, so that a failure is seen.
  function requestClose(): void {
    if (!request.isPending) onClose();
  }

  return (
    <Sheet title={title} canSwipeToClose={!request.isPending} onClose={requestClose}>
      {request.isError && <Notice tone="danger" message={errorMessage} />}
      <Confirmation
        message={message}
        confirmLabel={confirmLabel}
        isDestructive
        isBusy={request.isPending}
        onConfirm={() => request.mutate(undefined, { onSuccess: onClose })}
        onCancel={requestClose}
      />
    </Sheet>
  );
}

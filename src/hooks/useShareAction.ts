import { useState } from 'react';

interface ShareAction {
  startSharing(): void;
  isSharing: boolean;
  /** Whether the latest attempt rejected. */
  hasFailed: boolean;
}

/** Tracks the state of `shareFile`, which builds a file and opens the share sheet. */
export function useShareAction(shareFile: () => Promise<void>): ShareAction {
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  function startSharing(): void {
    setStatus('sharing');
    shareFile().then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return { startSharing, isSharing: status === 'sharing', hasFailed: status === 'failed' };
}

import { noop, type QueryClient } from '@tanstack/react-query';

import { getRetryAfterMs, isUnauthorizedError } from '@/api/apiErrors';
import { getBackoffDelayMs } from '@/api/backoff';

import { runSyncCycle } from './syncCycle';
import type { SyncSession } from './syncSession';

const CYCLE_QUERY_KEY = ['sync', 'cycle'];

export interface CycleScheduler {
  /** Starts a cycle, even during a backoff delay. A running cycle repeats if its pull has begun. */
  requestCycle(): void;
  /** Aborts the running cycle and its retries. */
  cancelCycle(): void;
}

export interface CycleSchedulerOptions {
  session: SyncSession;
  queryClient: QueryClient;
  shouldRetry(): boolean;
}

export function createCycleScheduler({
  session,
  queryClient,
  shouldRetry,
}: CycleSchedulerOptions): CycleScheduler {
  let runningSignal: AbortSignal | null = null;
  let isCycleRequested = false;

  function clearRequest(): void {
    isCycleRequested = false;
  }

  async function runRequestedCycles(signal: AbortSignal): Promise<null> {
    runningSignal = signal;
    try {
      do {
        await session.runExclusively(async () => {
          if (!signal.aborted) await runSyncCycle(session, { signal, onPullStart: clearRequest });
        });
      } while (isCycleRequested && !signal.aborted);
      return null;
    } finally {
      if (runningSignal === signal) runningSignal = null;
    }
  }

  function cancelCycle(): void {
    runningSignal = null;
    queryClient.removeQueries({ queryKey: CYCLE_QUERY_KEY });
  }

  function requestCycle(): void {
    isCycleRequested = true;
    if (runningSignal) return;

    cancelCycle();
    const cycle = queryClient.query({
      queryKey: CYCLE_QUERY_KEY,
      queryFn: ({ signal }) => runRequestedCycles(signal),
      networkMode: 'always',
      gcTime: Infinity,
      retry: (_failureCount, error) => !isUnauthorizedError(error) && shouldRetry(),
      retryDelay: (failureCount, error) =>
        Math.max(getBackoffDelayMs(failureCount), getRetryAfterMs(error)),
    });
    // The cycle has published its failure in `session.activity`.
    cycle.catch(noop);
  }

  return { requestCycle, cancelCycle };
}

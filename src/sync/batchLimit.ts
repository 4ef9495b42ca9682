import { REQUEST_TIMEOUT_MS } from '@/api/apiClient';
import { isOversizedRequestError } from '@/api/apiErrors';
import type { Clock } from '@/services/types';

/** A request this fast would finish within the timeout at twice the size. */
const FAST_REQUEST_MS = REQUEST_TIMEOUT_MS / 4;

/** The number of records per request. It halves after a timeout and doubles on a fast link. */
export interface BatchLimit {
  get(): number;
  /** Runs a request for `recordCount` records and adapts the limit to its outcome. */
  measureRequest<Result>(recordCount: number, sendRequest: () => Promise<Result>): Promise<Result>;
}

export function createBatchLimit(maximum: number, clock: Clock): BatchLimit {
  let limit = maximum;
  return {
    get: () => limit,
    async measureRequest(recordCount, sendRequest) {
      const startedAt = clock.now().getTime();
      try {
        const result = await sendRequest();
        const isFast = clock.now().getTime() - startedAt < FAST_REQUEST_MS;
        if (isFast) limit = Math.min(limit * 2, maximum);
        return result;
      } catch (error) {
        if (isOversizedRequestError(error)) limit = Math.ceil(recordCount / 2);
        throw error;
      }
    },
  };
}

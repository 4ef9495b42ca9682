const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential, with jitter so that devices do not all return at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

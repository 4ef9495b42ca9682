import { LIMITS } from './limits';
import type { TrackingMode } from './records';

export const EXPECTED_COUNT_RANGE = { minimum: 1, maximum: LIMITS.count } as const;

export const EXPECTED_COUNT_PRESETS: Record<TrackingMode, readonly number[]> = {
  day: [30, 365, 730, 1_825],
  use: [10, 30, 100, 365],
};

/** Half of `expectedCount` rounded up, `expectedCount` and its double, without duplicates. */
export function listScenarioCounts(expectedCount: number): number[] {
  return [...new Set([Math.ceil(expectedCount / 2), expectedCount, expectedCount * 2])];
}

import { useEffect, useState } from 'react';

const TICK_MS = 1_000;

/** The whole seconds left of `durationMs` from `startedAtMs`, updated every second. */
export function useRemainingSeconds(startedAtMs: number, durationMs: number): number {
  const [nowMs, setNowMs] = useState(startedAtMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const elapsedMs = Math.max(nowMs - startedAtMs, 0);
  return Math.max(Math.round((durationMs - elapsedMs) / TICK_MS), 0);
}

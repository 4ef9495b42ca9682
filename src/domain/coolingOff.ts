import { addDays, compareDates, countDaysBetween, getLaterDate } from './dates';
import { LIMITS } from './limits';
import { sumAmounts } from './money';
import type { Amount, CalendarDate, CoolingEntry, CoolingState, CurrencyCode } from './records';

export const DEFAULT_WAIT_DAYS = 30;
export const WAIT_DAY_PRESETS = [7, 14, 30] as const;
export const WAIT_DAY_RANGE = { minimum: 1, maximum: LIMITS.waitDays } as const;

export type Decision = 'bought' | 'skipped';

export function isDecision(state: CoolingState): state is Decision {
  return state === 'bought' || state === 'skipped';
}

/** `ready` is derived, not stored: storing it would overwrite another device's decision. */
export function getCoolingState(entry: CoolingEntry, today: CalendarDate): CoolingState {
  if (isDecision(entry.state)) return entry.state;
  return today >= entry.decideAfter ? 'ready' : 'waiting';
}

export function getDecisionDate(entry: CoolingEntry): CalendarDate {
  return entry.decidedAt ?? entry.decideAfter;
}

export interface WaitProgress {
  elapsedDayCount: number;
  remainingDayCount: number;
  /** From 0 on `addedAt` to 1 on `decideAfter`. */
  ratio: number;
}

export function calculateWaitProgress(entry: CoolingEntry, today: CalendarDate): WaitProgress {
  const elapsedDayCount = Math.max(0, countDaysBetween(entry.addedAt, today));
  const remainingDayCount = Math.max(0, countDaysBetween(today, entry.decideAfter));
  const ratio =
    remainingDayCount === 0 ? 1 : elapsedDayCount / (elapsedDayCount + remainingDayCount);
  return { elapsedDayCount, remainingDayCount, ratio };
}

export type WaitFields = Pick<CoolingEntry, 'waitDays' | 'decideAfter'>;

/** Adds `dayCount` to `decideAfter`, or to `today` when the wait has already ended. */
export function getExtendedWait(
  entry: CoolingEntry,
  dayCount: number,
  today: CalendarDate,
): WaitFields {
  const decideAfter = addDays(getLaterDate(entry.decideAfter, today), dayCount);
  // `decideAfter` is authoritative; `waitDays` must stay in the range that the server accepts.
  const totalDayCount = countDaysBetween(entry.addedAt, decideAfter);
  const { minimum, maximum } = WAIT_DAY_RANGE;
  return { decideAfter, waitDays: Math.min(Math.max(totalDayCount, minimum), maximum) };
}

export interface CoolingGroups {
  /** Earliest `decideAfter` first. */
  ready: CoolingEntry[];
  /** Earliest `decideAfter` first. */
  waiting: CoolingEntry[];
  /** Latest decision first. */
  decided: CoolingEntry[];
}

export function groupEntries(entries: readonly CoolingEntry[], today: CalendarDate): CoolingGroups {
  const sorted = [...entries].sort(
    (first, second) =>
      compareDates(first.decideAfter, second.decideAfter) || (first.id < second.id ? -1 : 1),
  );
  return {
    ready: sorted.filter((entry) => getCoolingState(entry, today) === 'ready'),
    waiting: sorted.filter((entry) => getCoolingState(entry, today) === 'waiting'),
    decided: sorted
      .filter((entry) => isDecision(entry.state))
      .sort((first, second) => compareDates(getDecisionDate(second), getDecisionDate(first))),
  };
}

export interface EntryTotal {
  entryCount: number;
  amount: Amount;
}

function sumEntries(entries: readonly CoolingEntry[]): EntryTotal {
  return { entryCount: entries.length, amount: sumAmounts(entries.map(({ price }) => price)) };
}

/** The totals of the `currency` entries. `onHold` covers the waiting and the ready ones. */
export function calculateCoolingTotals(
  entries: readonly CoolingEntry[],
  currency: CurrencyCode,
): { onHold: EntryTotal; skipped: EntryTotal } {
  const currencyEntries = entries.filter((entry) => entry.currency === currency);
  return {
    onHold: sumEntries(currencyEntries.filter(({ state }) => !isDecision(state))),
    skipped: sumEntries(currencyEntries.filter(({ state }) => state === 'skipped')),
  };
}

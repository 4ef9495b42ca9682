import { isDecision } from './coolingOff';
import { toLocalInstant } from './dates';
import type { CoolingEntry } from './records';

const REMINDER_HOUR = 9;

export interface ReminderTime {
  entry: CoolingEntry;
  fireAt: Date;
}

/** 9:00 local time on `decideAfter` for each undecided entry, where that is later than `now`. */
export function listReminderTimes(entries: readonly CoolingEntry[], now: Date): ReminderTime[] {
  return entries
    .filter(({ state }) => !isDecision(state))
    .map((entry) => ({ entry, fireAt: toLocalInstant(entry.decideAfter, REMINDER_HOUR) }))
    .filter(({ fireAt }) => fireAt > now);
}

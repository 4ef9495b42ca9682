import { sumUsageQuantities, type ItemSummary } from './costs';
import { validateUsageDate } from './dateRules';
import { addDays } from './dates';
import type { CalendarDate, UsageRecord } from './records';

const WEEK_DAY_COUNT = 7;

/** One date's uses by item id. An item without a use on that date has no entry. */
export type DailyUsage = ReadonlyMap<string, readonly UsageRecord[]>;

/** The seven days that end with `today`, earliest first. */
export function listRecentDates(today: CalendarDate): CalendarDate[] {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) =>
    addDays(today, index + 1 - WEEK_DAY_COUNT),
  );
}

interface LoggingDay {
  date: CalendarDate;
  today: CalendarDate;
  usage: DailyUsage;
}

/** The per-use items that accept a use on `date` or already have one, such as a synced use. */
export function listLoggableItems(
  summaries: readonly ItemSummary[],
  { date, today, usage }: LoggingDay,
): ItemSummary[] {
  return summaries.filter(
    ({ item }) =>
      item.trackingMode === 'use' &&
      (usage.has(item.id) || validateUsageDate(date, item, today) === null),
  );
}

/** Whether `usageRecords` hold more than a tick would recreate: a note, or more than one use. */
export function hasUsageDetails(usageRecords: readonly UsageRecord[]): boolean {
  return sumUsageQuantities(usageRecords) > 1 || usageRecords.some(({ note }) => note !== null);
}

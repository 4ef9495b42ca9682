import { calculateNetCost, countOwnedDays, sumExtraCosts, type ItemCostsInput } from './costs';
import { addDays, countDaysBetween, toCalendarDate } from './dates';
import { groupBy } from './groupBy';
import { getLatestUsageDate } from './items';
import { divideAmount, sumAmounts } from './money';
import type { Amount, CalendarDate, Item, TrackingMode } from './records';

/** An item's running totals at the end of each owned day. Day index 0 is the purchase date. */
export interface CostHistory {
  purchaseDate: CalendarDate;
  lastDayIndex: number;
  netCosts: readonly Amount[];
  usageCounts: readonly number[];
}

export interface CostReading {
  date: CalendarDate;
  /** The days owned or the uses up to `date`. */
  unitCount: number;
  /** Unrounded. Null before the first use. */
  unitCost: Amount | null;
}

type DayIndexLookup = (date: CalendarDate) => number;

/** A date outside the ownership dates maps to the nearest owned day, so its record still counts. */
function createDayIndexLookup(purchaseDate: CalendarDate, lastDayIndex: number): DayIndexLookup {
  return (date) => Math.min(Math.max(countDaysBetween(purchaseDate, date), 0), lastDayIndex);
}

/** `initialUsageCount` accrues evenly from the purchase date to the day the item was added. */
function countInitialUses(item: Item, dayIndex: number, addedDayIndex: number): number {
  if (dayIndex >= addedDayIndex) return item.initialUsageCount;
  return Math.floor((item.initialUsageCount * (dayIndex + 1)) / (addedDayIndex + 1));
}

function accumulateUsageCounts(
  { item, usageRecords }: ItemCostsInput,
  dayCount: number,
  getDayIndex: DayIndexLookup,
): number[] {
  const quantities = new Array<number>(dayCount).fill(0);
  for (const { date, quantity, deleted } of usageRecords) {
    const dayIndex = getDayIndex(date);
    if (!deleted) quantities[dayIndex] = (quantities[dayIndex] ?? 0) + quantity;
  }

  const addedDayIndex = getDayIndex(toCalendarDate(item.createdAt));
  let loggedCount = 0;
  return quantities.map((quantity, dayIndex) => {
    loggedCount += quantity;
    return loggedCount + countInitialUses(item, dayIndex, addedDayIndex);
  });
}

/** An extra cost counts from its date. The proceeds count on the last day, which is the sale. */
function accumulateNetCosts(
  { item, extraCosts }: ItemCostsInput,
  dayCount: number,
  getDayIndex: DayIndexLookup,
): Amount[] {
  const costsByDayIndex = groupBy(extraCosts, ({ date }) => getDayIndex(date));

  let grossCost = item.price;
  const grossCosts = Array.from({ length: dayCount - 1 }, (_, dayIndex) => {
    const dayCosts = costsByDayIndex.get(dayIndex);
    if (dayCosts) grossCost = sumAmounts([grossCost, sumExtraCosts(dayCosts)]);
    return grossCost;
  });
  return [...grossCosts, calculateNetCost(item, extraCosts)];
}

export function buildCostHistory(input: ItemCostsInput): CostHistory {
  const { purchaseDate } = input.item;
  const dayCount = countOwnedDays(purchaseDate, getLatestUsageDate(input.item, input.today));
  const getDayIndex = createDayIndexLookup(purchaseDate, dayCount - 1);
  return {
    purchaseDate,
    lastDayIndex: dayCount - 1,
    netCosts: accumulateNetCosts(input, dayCount, getDayIndex),
    usageCounts: accumulateUsageCounts(input, dayCount, getDayIndex),
  };
}

export function getUnitCountOnDay(
  history: CostHistory,
  mode: TrackingMode,
  dayIndex: number,
): number {
  return mode === 'day' ? dayIndex + 1 : (history.usageCounts[dayIndex] ?? 0);
}

export function getCostReading(
  history: CostHistory,
  mode: TrackingMode,
  dayIndex: number,
): CostReading {
  const unitCount = getUnitCountOnDay(history, mode, dayIndex);
  const netCost = history.netCosts[dayIndex] ?? '0';
  return {
    date: addDays(history.purchaseDate, dayIndex),
    unitCount,
    unitCost: unitCount === 0 ? null : divideAmount(netCost, unitCount),
  };
}

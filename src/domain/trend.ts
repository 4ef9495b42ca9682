import { getUnitCountOnDay, type CostHistory } from './costHistory';
import { addDays, addMonths, countDaysBetween } from './dates';
import { divideAmount, roundUnitCost } from './money';
import type { Amount, CalendarDate, CurrencyCode, TrackingMode } from './records';

export const TREND_RANGES = ['month', 'halfYear', 'year', 'all'] as const;
export type TrendRange = (typeof TREND_RANGES)[number];

const RANGE_MONTH_COUNTS = { month: 1, halfYear: 6, year: 12 } as const;
const AVERAGE_DAYS_PER_MONTH = 365.25 / 12;
const SHORTEST_MONTH_DAY_COUNT = 28;

/** Enough for every day of a month. More would draw each use of a long range as a jagged step. */
const MAX_POINT_COUNT = 40;

export interface TrendPoint {
  dayIndex: number;
  /** A float, for drawing only. */
  cost: number;
}

export interface TrendEndpoint {
  dayIndex: number;
  date: CalendarDate;
  /** Unrounded. */
  unitCost: Amount;
}

export interface Trend {
  /** The first day of the range that has a unit cost. */
  first: TrendEndpoint;
  last: TrendEndpoint;
  /** Whether `first` is the range's own start, and not a later purchase or first use. */
  coversRange: boolean;
  points: TrendPoint[];
}

export interface PeriodUsage {
  usageCount: number;
  /** Null when the period is shorter than a month. */
  monthlyAverage: number | null;
}

/** A range ends on the last owned day. It starts at 0 when the ownership is no longer than it. */
function getStartDayIndex({ purchaseDate, lastDayIndex }: CostHistory, range: TrendRange): number {
  if (range === 'all') return 0;
  const startDate = addMonths(addDays(purchaseDate, lastDayIndex), -RANGE_MONTH_COUNTS[range]);
  return Math.max(0, countDaysBetween(purchaseDate, startDate));
}

/** `all`, and the ranges that are shorter than the ownership. */
export function listTrendRanges(history: CostHistory): TrendRange[] {
  return TREND_RANGES.filter((range) => range === 'all' || getStartDayIndex(history, range) > 0);
}

/** Evenly spaced, with both ends included. */
function sampleDayIndexes(firstDayIndex: number, lastDayIndex: number): number[] {
  const span = lastDayIndex - firstDayIndex;
  if (span === 0) return [lastDayIndex];
  const stepCount = Math.min(span, MAX_POINT_COUNT - 1);
  return Array.from(
    { length: stepCount + 1 },
    (_, step) => firstDayIndex + Math.round((span * step) / stepCount),
  );
}

/** Null when `mode` is `use` and the item has no uses. */
export function calculateTrend(
  history: CostHistory,
  mode: TrackingMode,
  range: TrendRange,
): Trend | null {
  const firstCostDayIndex = mode === 'day' ? 0 : history.usageCounts.findIndex((uses) => uses > 0);
  if (firstCostDayIndex === -1) return null;

  const getNetCost = (dayIndex: number): Amount => history.netCosts[dayIndex] ?? '0';
  const getCount = (dayIndex: number): number => getUnitCountOnDay(history, mode, dayIndex);
  const getEndpoint = (dayIndex: number): TrendEndpoint => ({
    dayIndex,
    date: addDays(history.purchaseDate, dayIndex),
    unitCost: divideAmount(getNetCost(dayIndex), getCount(dayIndex)),
  });

  const startDayIndex = getStartDayIndex(history, range);
  const firstDayIndex = Math.max(startDayIndex, firstCostDayIndex);
  return {
    first: getEndpoint(firstDayIndex),
    last: getEndpoint(history.lastDayIndex),
    coversRange: startDayIndex > 0 && firstDayIndex === startDayIndex,
    points: sampleDayIndexes(firstDayIndex, history.lastDayIndex).map((dayIndex) => ({
      dayIndex,
      cost: Number(getNetCost(dayIndex)) / getCount(dayIndex),
    })),
  };
}

/** Compares the costs as displayed, so that equal figures never read as a change. */
export function getTrendDirection(
  { first, last }: Trend,
  currency: CurrencyCode,
): 'down' | 'up' | 'unchanged' {
  const firstCost = Number(roundUnitCost(first.unitCost, currency));
  const lastCost = Number(roundUnitCost(last.unitCost, currency));
  if (firstCost === lastCost) return 'unchanged';
  return lastCost < firstCost ? 'down' : 'up';
}

/** The uses after the range's start date, or all of them when it starts at the purchase. */
export function calculatePeriodUsage(history: CostHistory, range: TrendRange): PeriodUsage {
  const startDayIndex = getStartDayIndex(history, range);
  const baseDayIndex = startDayIndex === 0 ? -1 : startDayIndex;
  const dayCount = history.lastDayIndex - baseDayIndex;
  const usageCount =
    getUnitCountOnDay(history, 'use', history.lastDayIndex) -
    getUnitCountOnDay(history, 'use', baseDayIndex);
  const monthCount =
    range === 'all' || startDayIndex === 0
      ? dayCount / AVERAGE_DAYS_PER_MONTH
      : RANGE_MONTH_COUNTS[range];
  return {
    usageCount,
    monthlyAverage: dayCount < SHORTEST_MONTH_DAY_COUNT ? null : usageCount / monthCount,
  };
}

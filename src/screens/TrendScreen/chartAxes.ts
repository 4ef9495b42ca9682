import { scaleLinear, scaleLog } from 'd3-scale';

import { addDays, addMonths, countDaysBetween } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import type { Trend } from '@/domain/trend';
import type { DateStyle } from '@/i18n/formatters';

/** Beyond this ratio of highest to lowest cost, a linear axis flattens the line into an L. */
const MAX_LINEAR_RATIO = 40;
const COST_TICK_COUNT = 3;
const MAX_LOG_TICK_COUNT = 6;
const MIN_MONTH_TICK_DAY_SPAN = 100;
const MIN_YEAR_TICK_DAY_SPAN = 730;

export interface CostAxis {
  isLogarithmic: boolean;
  ticks: number[];
  /** From 0 at the bottom of the plot to 1 at its top. */
  getPosition(cost: number): number;
}

export interface DateTick {
  dayIndex: number;
  date: CalendarDate;
}

export interface DateAxis {
  ticks: DateTick[];
  dateStyle: DateStyle;
}

/** Every nth value, counted from the last, so that at most `maxCount` remain. */
function thinTicks<Tick>(ticks: readonly Tick[], maxCount: number): Tick[] {
  const step = Math.ceil(ticks.length / maxCount);
  return ticks.filter((_, index) => (ticks.length - 1 - index) % step === 0);
}

export function createCostAxis({ points }: Trend, goalCost: number | null): CostAxis {
  const positiveCosts = points.map(({ cost }) => cost).filter((cost) => cost > 0);
  const highestCost = Math.max(0, goalCost ?? 0, ...positiveCosts);
  const lowestCost = Math.min(...positiveCosts);

  if (positiveCosts.some((cost) => cost > lowestCost * MAX_LINEAR_RATIO)) {
    const domain = [Math.min(lowestCost, goalCost || lowestCost), highestCost];
    // A logarithmic axis has no 0, so a net cost of 0 is clamped to its bottom.
    const scale = scaleLog(domain, [0, 1]).nice().clamp(true);
    const powersOfTen = scale.ticks().filter((tick) => tick.toExponential(0).startsWith('1'));
    const ticks = thinTicks(powersOfTen, MAX_LOG_TICK_COUNT);
    return { isLogarithmic: true, ticks, getPosition: scale };
  }

  const scale = scaleLinear([0, highestCost || 1], [0, 1]).nice(COST_TICK_COUNT);
  return { isLogarithmic: false, ticks: scale.ticks(COST_TICK_COUNT), getPosition: scale };
}

/** The dates `stepMonthCount` months apart from `originDate` that lie within `trend`. */
function listPeriodStarts(
  { first, last }: Trend,
  originDate: CalendarDate,
  stepMonthCount: number,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let date = originDate; date <= last.date; date = addMonths(date, stepMonthCount)) {
    if (date >= first.date) dates.push(date);
  }
  return dates;
}

/** At most `maxTickCount` years, months or days, according to the length of the trend. */
export function createDateAxis(trend: Trend, maxTickCount: number): DateAxis {
  const { first, last } = trend;
  const daySpan = last.dayIndex - first.dayIndex;
  const toAxis = (dateStyle: DateStyle, dates: CalendarDate[]): DateAxis => ({
    dateStyle,
    ticks: thinTicks(dates, maxTickCount).map((date) => ({
      date,
      dayIndex: first.dayIndex + countDaysBetween(first.date, date),
    })),
  });

  if (daySpan >= MIN_YEAR_TICK_DAY_SPAN) {
    return toAxis('year', listPeriodStarts(trend, `${first.date.slice(0, 4)}-01-01`, 12));
  }
  if (daySpan >= MIN_MONTH_TICK_DAY_SPAN) {
    return toAxis('shortMonth', listPeriodStarts(trend, `${first.date.slice(0, 7)}-01`, 1));
  }
  const dates = Array.from({ length: daySpan + 1 }, (_, index) => addDays(first.date, index));
  return toAxis('monthDay', dates);
}

import Big from 'big.js';

import { getUnitCount, type ItemCosts } from './costs';
import { addDays, countDaysBetween } from './dates';
import { LIMITS } from './limits';
import { divideAmount } from './money';
import { isEndStatus, type Amount, type CalendarDate, type Item } from './records';

export interface GoalProgress {
  target: number;
  count: number;
  remainingCount: number;
  /** From 0 to 1. */
  ratio: number;
  isReached: boolean;
  /** The unit cost at `target`. */
  targetCost: Amount;
  /** When the average pace so far reaches `target`. Null if reached, ended or never used. */
  forecastDate: CalendarDate | null;
}

/** Null when the item has no goal. */
export function calculateGoalProgress(
  item: Item,
  costs: ItemCosts,
  today: CalendarDate,
): GoalProgress | null {
  const target = item.goalTarget;
  if (target === null) return null;

  const count = getUnitCount(costs, item.trackingMode);
  const remainingCount = Math.max(0, target - count);
  const remainingDayCount = Math.ceil((remainingCount * costs.dayCount) / count);
  const hasForecast =
    remainingCount > 0 &&
    count > 0 &&
    !isEndStatus(item.status) &&
    remainingDayCount <= countDaysBetween(today, LIMITS.latestDate);

  return {
    target,
    count,
    remainingCount,
    ratio: Math.min(1, count / target),
    isReached: remainingCount === 0,
    targetCost: divideAmount(costs.netCost, target),
    forecastDate: hasForecast ? addDays(today, remainingDayCount) : null,
  };
}

/** The smallest count that brings `netCost` to `targetCost` a unit. `targetCost` must be positive. */
export function calculateGoalTarget(netCost: Amount, targetCost: Amount): number {
  return Math.max(1, Big(netCost).div(targetCost).round(0, Big.roundUp).toNumber());
}

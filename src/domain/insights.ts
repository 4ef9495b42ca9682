import { getUnitCost, getUnitCount, isOwned, type ItemSummary } from './costs';
import { addDays, compareDates, toCalendarDate } from './dates';
import { groupBy } from './groupBy';
import { isZeroAmount, sumAmounts } from './money';
import { TRACKING_MODES, type Amount, type CalendarDate, type TrackingMode } from './records';

// Every `summaries` parameter in this file holds items of one currency.

const RECENT_PURCHASE_DAY_COUNT = 30;
const UNUSED_DAY_COUNT = 60;
const NEAR_GOAL_RATIO = 0.8;

export interface CategoryCost {
  category: string | null;
  costPerDay: Amount;
}

export interface RecentPurchases {
  itemCount: number;
  costPerDay: Amount;
}

export interface ValueRanking {
  category: string;
  mode: TrackingMode;
  best: ItemSummary;
  worst: ItemSummary;
}

function sumCostPerDay(summaries: readonly ItemSummary[]): Amount {
  return sumAmounts(summaries.map(({ costs }) => costs.costPerDay));
}

function groupByCategory(summaries: readonly ItemSummary[]): [string | null, ItemSummary[]][] {
  return [...groupBy(summaries, ({ item }) => item.category)];
}

/** The cost per day of the active and idle items of each category, highest first. */
export function calculateCategoryCosts(summaries: readonly ItemSummary[]): CategoryCost[] {
  return groupByCategory(summaries.filter(isOwned))
    .map(([category, group]) => ({ category, costPerDay: sumCostPerDay(group) }))
    .sort((first, second) => Number(second.costPerDay) - Number(first.costPerDay));
}

/** The part of the cost per day that comes from purchases under 30 days old. */
export function calculateRecentPurchases(summaries: readonly ItemSummary[]): RecentPurchases {
  // `dayCount` includes the purchase date, so it is the age plus 1.
  const recent = summaries
    .filter(isOwned)
    .filter(
      ({ costs }) => costs.dayCount <= RECENT_PURCHASE_DAY_COUNT && !isZeroAmount(costs.netCost),
    );
  return { itemCount: recent.length, costPerDay: sumCostPerDay(recent) };
}

function findExtremes(
  summaries: readonly ItemSummary[],
  mode: TrackingMode,
): Pick<ValueRanking, 'best' | 'worst'> | null {
  let best: { summary: ItemSummary; cost: number } | undefined;
  let worst: typeof best;
  for (const summary of summaries) {
    const unitCost = getUnitCost(summary.costs, mode);
    if (summary.item.trackingMode !== mode || unitCost === null) continue;
    const cost = Number(unitCost);
    if (!best || cost < best.cost) best = { summary, cost };
    if (!worst || cost > worst.cost) worst = { summary, cost };
  }
  return best && worst && best.cost < worst.cost
    ? { best: best.summary, worst: worst.summary }
    : null;
}

/**
 * The lowest and highest unit cost of each category and tracking mode, largest category first.
 * Gifts, items without a category and per-use items without uses are not ranked.
 */
export function rankValueByCategory(summaries: readonly ItemSummary[]): ValueRanking[] {
  return groupByCategory(summaries.filter(({ item }) => !isZeroAmount(item.price)))
    .sort((first, second) => second[1].length - first[1].length)
    .flatMap(([category, group]) =>
      TRACKING_MODES.flatMap((mode) => {
        const extremes = findExtremes(group, mode);
        return category !== null && extremes ? [{ category, mode, ...extremes }] : [];
      }),
    );
}

/** The date of the last logged use or, without one, the day the item was added. */
export function getUnusedSinceDate({ item, lastUsageDate }: ItemSummary): CalendarDate {
  return lastUsageDate ?? toCalendarDate(item.createdAt);
}

/** The active per-use items that have gone unused for 60 days or more, longest first. */
export function listUnusedItems(
  summaries: readonly ItemSummary[],
  today: CalendarDate,
): ItemSummary[] {
  const cutoffDate = addDays(today, -UNUSED_DAY_COUNT);
  return summaries
    .filter(({ item }) => item.status === 'active' && item.trackingMode === 'use')
    .map((summary) => ({ summary, date: getUnusedSinceDate(summary) }))
    .filter(({ date }) => date <= cutoffDate)
    .sort((first, second) => compareDates(first.date, second.date))
    .map(({ summary }) => summary);
}

function getGoalRatio({ item, costs }: ItemSummary): number {
  return item.goalTarget === null ? 0 : getUnitCount(costs, item.trackingMode) / item.goalTarget;
}

/** The active and idle items at 80% or more of a goal not yet reached, closest first. */
export function listItemsNearGoal(summaries: readonly ItemSummary[]): ItemSummary[] {
  return summaries
    .filter(isOwned)
    .filter((summary) => getGoalRatio(summary) >= NEAR_GOAL_RATIO && getGoalRatio(summary) < 1)
    .sort((first, second) => getGoalRatio(second) - getGoalRatio(first));
}

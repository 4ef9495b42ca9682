import { countDaysBetween, isSameMonth } from './dates';
import { createMemoizedSum, divideAmount, subtractAmounts, sumAmounts } from './money';
import {
  isEndStatus,
  type Amount,
  type CalendarDate,
  type CurrencyCode,
  type ExtraCost,
  type Item,
  type TrackingMode,
  type UsageRecord,
} from './records';

export interface ItemCostsInput {
  item: Item;
  usageRecords: readonly UsageRecord[];
  extraCosts: readonly ExtraCost[];
  today: CalendarDate;
}

/** Unrounded. */
export interface ItemCosts {
  netCost: Amount;
  dayCount: number;
  usageCount: number;
  costPerDay: Amount;
  /** Null when `usageCount` is 0. */
  costPerUse: Amount | null;
}

export interface ItemSummary {
  item: Item;
  costs: ItemCosts;
  lastUsageDate: CalendarDate | null;
}

/** The last day that counts as owned: the status date of an ended item, otherwise `today`. */
export function getOwnershipEndDate(item: Item, today: CalendarDate): CalendarDate {
  return isEndStatus(item.status) && item.statusDate ? item.statusDate : today;
}

/** Inclusive, and at least 1 even when `purchaseDate` is after `endDate`. */
export function countOwnedDays(purchaseDate: CalendarDate, endDate: CalendarDate): number {
  return Math.max(1, countDaysBetween(purchaseDate, endDate) + 1);
}

export function sumExtraCosts(extraCosts: readonly ExtraCost[]): Amount {
  return sumAmounts(extraCosts.filter((cost) => !cost.deleted).map((cost) => cost.amount));
}

export function sumUsageQuantities(usageRecords: readonly UsageRecord[]): number {
  return usageRecords.reduce((total, usage) => (usage.deleted ? total : total + usage.quantity), 0);
}

function calculateGrossCost(price: Amount, extraCosts: readonly ExtraCost[]): Amount {
  return extraCosts.length === 0 ? price : sumAmounts([price, sumExtraCosts(extraCosts)]);
}

/** Price plus extra costs minus proceeds, floored at 0. */
export function calculateNetCost(
  { price, saleProceeds }: Pick<Item, 'price' | 'saleProceeds'>,
  extraCosts: readonly ExtraCost[],
): Amount {
  return subtractAmounts(calculateGrossCost(price, extraCosts), saleProceeds ?? '0');
}

/** The part of the proceeds that exceeds the price and the extra costs, or 0. */
export function calculateSaleProfit(item: Item, extraCosts: readonly ExtraCost[]): Amount {
  return subtractAmounts(item.saleProceeds ?? '0', calculateGrossCost(item.price, extraCosts));
}

export function calculateItemCosts({
  item,
  usageRecords,
  extraCosts,
  today,
}: ItemCostsInput): ItemCosts {
  const netCost = calculateNetCost(item, extraCosts);
  const dayCount = countOwnedDays(item.purchaseDate, getOwnershipEndDate(item, today));
  const usageCount = item.initialUsageCount + sumUsageQuantities(usageRecords);
  return {
    netCost,
    dayCount,
    usageCount,
    costPerDay: divideAmount(netCost, dayCount),
    costPerUse: usageCount === 0 ? null : divideAmount(netCost, usageCount),
  };
}

export function getUnitCost(costs: ItemCosts, mode: TrackingMode): Amount | null {
  return mode === 'day' ? costs.costPerDay : costs.costPerUse;
}

export function getUnitCount(costs: ItemCosts, mode: TrackingMode): number {
  return mode === 'day' ? costs.dayCount : costs.usageCount;
}

export function isOwned({ item }: ItemSummary): boolean {
  return !isEndStatus(item.status);
}

// Logging a use creates a new list of summaries but changes neither of these totals.
const sumNetCostAmounts = createMemoizedSum();
const sumCostPerDayAmounts = createMemoizedSum();

/** `summaries` must share one currency. */
export function sumNetCosts(summaries: readonly ItemSummary[]): Amount {
  return sumNetCostAmounts(summaries.map(({ costs }) => costs.netCost));
}

/** The cost per day of the active and idle items. `summaries` must share one currency. */
export function sumOwnedCostPerDay(summaries: readonly ItemSummary[]): Amount {
  return sumCostPerDayAmounts(summaries.filter(isOwned).map(({ costs }) => costs.costPerDay));
}

/** The prices of the `currency` items bought in the month of `today`. */
export function calculateMonthlySpend(
  items: readonly Pick<Item, 'price' | 'currency' | 'purchaseDate'>[],
  currency: CurrencyCode,
  today: CalendarDate,
): Amount {
  const monthItems = items.filter(
    (item) => item.currency === currency && isSameMonth(item.purchaseDate, today),
  );
  return sumAmounts(monthItems.map((item) => item.price));
}

import { getUnitCost, type ItemSummary } from './costs';
import { groupBy } from './groupBy';
import { roundUnitCost } from './money';
import type { TrackingMode } from './records';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

/** The summaries of `itemIds` in that order, without deleted items or a second currency. */
export function listComparedSummaries(
  summaries: readonly ItemSummary[],
  itemIds: readonly string[],
): ItemSummary[] {
  const found = itemIds.flatMap((id) => summaries.find(({ item }) => item.id === id) ?? []);
  return found.filter(({ item }) => item.currency === found[0]?.item.currency);
}

/**
 * The items that can join `compared`: those of its currency, with its first item's category
 * first. With nothing compared yet, every item that shares its currency with another.
 */
export function listComparisonCandidates(
  summaries: readonly ItemSummary[],
  compared: readonly ItemSummary[],
): ItemSummary[] {
  const firstItem = compared[0]?.item;
  if (!firstItem) {
    const currencyGroups = groupBy(summaries, ({ item }) => item.currency);
    return summaries.filter(
      ({ item }) => (currencyGroups.get(item.currency)?.length ?? 0) >= MIN_COMPARED_COUNT,
    );
  }
  const candidates = summaries.filter(
    (summary) => summary.item.currency === firstItem.currency && !compared.includes(summary),
  );
  return [
    ...candidates.filter(({ item }) => item.category === firstItem.category),
    ...candidates.filter(({ item }) => item.category !== firstItem.category),
  ];
}

/**
 * The summaries with the lowest unit cost as displayed, so that equal figures tie. Empty when
 * fewer than two have a cost.
 */
export function findLowestUnitCosts(
  compared: readonly ItemSummary[],
  mode: TrackingMode,
): ItemSummary[] {
  const entries = compared.flatMap((summary) => {
    const unitCost = getUnitCost(summary.costs, mode);
    if (unitCost === null) return [];
    return [{ summary, cost: Number(roundUnitCost(unitCost, summary.item.currency)) }];
  });
  if (entries.length < MIN_COMPARED_COUNT) return [];
  const lowestCost = Math.min(...entries.map(({ cost }) => cost));
  return entries.filter(({ cost }) => cost === lowestCost).map(({ summary }) => summary);
}

/** The first item's tracking mode, or `day` when too few items have uses to compare. */
export function getHeadlineMode(compared: readonly ItemSummary[]): TrackingMode {
  const mode = compared[0]?.item.trackingMode ?? 'day';
  return findLowestUnitCosts(compared, mode).length > 0 ? mode : 'day';
}

import { getUnitCost, type ItemSummary } from './costs';
import { compareDates } from './dates';
import type { Item } from './records';

export const SORT_ORDERS = ['unitCost', 'name', 'purchaseDate', 'lastUsed'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export function sortItemsByName(items: readonly Item[], locale: string): Item[] {
  const { compare } = new Intl.Collator(locale, { numeric: true });
  return [...items].sort((first, second) => compare(first.name, second.name));
}

/** Per-day items, then per-use items; highest cost first, and items without uses last. */
function sortByUnitCost(summaries: readonly ItemSummary[]): ItemSummary[] {
  return summaries
    .map((summary) => ({
      summary,
      sectionIndex: summary.item.trackingMode === 'day' ? 0 : 1,
      cost: Number(getUnitCost(summary.costs, summary.item.trackingMode) ?? -1),
    }))
    .sort((first, second) => first.sectionIndex - second.sectionIndex || second.cost - first.cost)
    .map(({ summary }) => summary);
}

/** `summariesByName` must be in name order, which the stable sort keeps for ties. */
export function sortSummaries(
  summariesByName: readonly ItemSummary[],
  sortOrder: SortOrder,
): readonly ItemSummary[] {
  switch (sortOrder) {
    case 'name':
      return summariesByName;
    case 'unitCost':
      return sortByUnitCost(summariesByName);
    case 'purchaseDate':
      return [...summariesByName].sort((first, second) =>
        compareDates(second.item.purchaseDate, first.item.purchaseDate),
      );
    case 'lastUsed':
      return [...summariesByName].sort((first, second) =>
        compareDates(second.lastUsageDate ?? '', first.lastUsageDate ?? ''),
      );
  }
}

import type { ItemSummary } from '@/domain/costs';
import type { SortOrder } from '@/domain/itemOrder';
import type { CurrencyCode, ItemStatus, TrackingMode } from '@/domain/records';
import { matchesSearchTerms, parseSearchTerms } from '@/domain/search';

export interface ItemFilter {
  status: ItemStatus | null;
  category: string | null;
  query: string;
}

export const EMPTY_FILTER: ItemFilter = { status: null, category: null, query: '' };

export interface FilteredSummaries {
  /** The matches in the selected currency, which the total covers. */
  matches: ItemSummary[];
  /** The search's matches in other currencies. */
  otherMatches: ItemSummary[];
}

export function filterSummaries(
  summaries: readonly ItemSummary[],
  currency: CurrencyCode,
  { status, category, query }: ItemFilter,
): FilteredSummaries {
  const terms = parseSearchTerms(query);
  const allMatches = summaries.filter(
    ({ item }) =>
      (status === null || item.status === status) &&
      (category === null || item.category === category) &&
      matchesSearchTerms(item, terms),
  );
  return {
    matches: allMatches.filter(({ item }) => item.currency === currency),
    otherMatches:
      terms.length === 0 ? [] : allMatches.filter(({ item }) => item.currency !== currency),
  };
}

/** A string is the heading of the rows after it. */
export type ListRow = ItemSummary | TrackingMode | 'otherCurrencies';

/** `matches` must be in `sortOrder`. Costs per day and per use get a section each. */
export function buildListRows(
  { matches, otherMatches }: FilteredSummaries,
  sortOrder: SortOrder,
): ListRow[] {
  const rows: ListRow[] = [];
  let sectionMode: TrackingMode | undefined;
  for (const summary of matches) {
    if (sortOrder === 'unitCost' && summary.item.trackingMode !== sectionMode) {
      sectionMode = summary.item.trackingMode;
      rows.push(sectionMode);
    }
    rows.push(summary);
  }
  return otherMatches.length === 0 ? rows : [...rows, 'otherCurrencies', ...otherMatches];
}

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { listCategories } from '@/domain/categories';
import { calculateItemCosts, calculateMonthlySpend, type ItemSummary } from '@/domain/costs';
import { getDateRange } from '@/domain/dates';
import { sortItemsByName } from '@/domain/itemOrder';
import type {
  Amount,
  CalendarDate,
  ChildRecord,
  CurrencyCode,
  ExtraCost,
  Item,
  StatusEvent,
  UsageRecord,
} from '@/domain/records';

import type { Pages } from './recordsState';
import type { RootState } from './rootReducer';

// Selectors in this file leave out tombstones. Child records are in storage order.

const listLiveRecords = weakMapMemoize(<R extends ChildRecord>(pages: Pages<R> | undefined): R[] =>
  // An `itemId` from a link could name an inherited property.
  Array.isArray(pages) ? pages.flat().filter((record) => !record.deleted) : [],
);

export function selectUsageRecords(state: RootState, itemId: string): readonly UsageRecord[] {
  return listLiveRecords(state.records.usageRecord[itemId]);
}

export function selectExtraCosts(state: RootState, itemId: string): readonly ExtraCost[] {
  return listLiveRecords(state.records.extraCost[itemId]);
}

export function selectStatusEvents(state: RootState, itemId: string): readonly StatusEvent[] {
  return listLiveRecords(state.records.statusEvent[itemId]);
}

export function selectItem(state: RootState, itemId: string): Item | undefined {
  const item = state.records.item[itemId];
  // `itemId` may come from a link, and could name an inherited property.
  return item?.type === 'item' && !item.deleted ? item : undefined;
}

export const selectItems: (state: RootState) => readonly Item[] = createSelector(
  (state: RootState) => state.records.item,
  (itemsById) => Object.values(itemsById).filter((item) => !item.deleted),
);

export const selectItemsByName: (state: RootState, locale: string) => readonly Item[] =
  createSelector([selectItems, (_state: RootState, locale: string) => locale], sortItemsByName);

export const selectCategories: (state: RootState) => readonly string[] = createSelector(
  selectItems,
  listCategories,
);

/** The currencies of the items, in alphabetical order. */
export const selectItemCurrencies: (state: RootState) => readonly CurrencyCode[] = createSelector(
  selectItems,
  (items) => [...new Set(items.map((item) => item.currency))].sort(),
);

export const selectMonthlySpend: (
  state: RootState,
  currency: CurrencyCode,
  today: CalendarDate,
) => Amount = createSelector(
  [
    selectItems,
    (_state: RootState, currency: CurrencyCode) => currency,
    (_state: RootState, _currency: CurrencyCode, today: CalendarDate) => today,
  ],
  calculateMonthlySpend,
);

/** Memoized per item, so that logging a use recomputes one summary. */
const summarizeItem = weakMapMemoize(
  (
    item: Item,
    usagePages: Pages<UsageRecord> | undefined,
    extraCostPages: Pages<ExtraCost> | undefined,
    today: CalendarDate,
  ): ItemSummary => {
    const usageRecords = listLiveRecords(usagePages);
    const extraCosts = listLiveRecords(extraCostPages);
    return {
      item,
      costs: calculateItemCosts({ item, usageRecords, extraCosts, today }),
      lastUsageDate: getDateRange(usageRecords)?.last ?? null,
    };
  },
);

export function selectItemSummary(
  state: RootState,
  itemId: string,
  today: CalendarDate,
): ItemSummary | undefined {
  const item = selectItem(state, itemId);
  const { usageRecord, extraCost } = state.records;
  return item && summarizeItem(item, usageRecord[itemId], extraCost[itemId], today);
}

/** Every item's summary, in the name order of `locale`. */
export const selectItemSummaries: (
  state: RootState,
  locale: string,
  today: CalendarDate,
) => readonly ItemSummary[] = createSelector(
  [
    selectItemsByName,
    (state: RootState) => state.records.usageRecord,
    (state: RootState) => state.records.extraCost,
    (_state: RootState, _locale: string, today: CalendarDate) => today,
  ],
  (items, usagePages, extraCostPages, today) =>
    items.map((item) => summarizeItem(item, usagePages[item.id], extraCostPages[item.id], today)),
);

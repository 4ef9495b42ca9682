import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { sumUsageQuantities } from '@/domain/costs';
import type { DailyUsage } from '@/domain/dailyUsage';
import type { CalendarDate, CurrencyCode, Item, UsageRecord } from '@/domain/records';

import { selectItems, selectUsageRecords } from './itemSelectors';
import type { RootState } from './rootReducer';

/** Memoized per item, so that logging a use scans the records of one item. Dates are inclusive. */
const filterByDate = weakMapMemoize(
  (usageRecords: readonly UsageRecord[], firstDate: CalendarDate, lastDate: CalendarDate) =>
    usageRecords.filter(({ date }) => date >= firstDate && date <= lastDate),
);

function selectUsageBetween(
  state: RootState,
  itemId: string,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): readonly UsageRecord[] {
  return filterByDate(selectUsageRecords(state, itemId), firstDate, lastDate);
}

export const selectPerUseItems: (state: RootState) => readonly Item[] = createSelector(
  selectItems,
  (items) => items.filter((item) => item.trackingMode === 'use'),
);

/** The uses of the per-use items on `date`. */
export const selectDailyUsage = weakMapMemoize(
  (state: RootState, date: CalendarDate): DailyUsage =>
    new Map(
      selectPerUseItems(state)
        .map(({ id }) => [id, selectUsageBetween(state, id, date, date)] as const)
        .filter(([, usageRecords]) => usageRecords.length > 0),
    ),
);

/** The dates from `firstDate` to `lastDate` on which a per-use item was used. */
export const selectUsedDates = weakMapMemoize(
  (state: RootState, firstDate: CalendarDate, lastDate: CalendarDate): ReadonlySet<CalendarDate> =>
    new Set(
      selectPerUseItems(state)
        .flatMap(({ id }) => selectUsageBetween(state, id, firstDate, lastDate))
        .map(({ date }) => date),
    ),
);

/** The logged uses of the `currency` items in the month of `today`. */
export function selectMonthlyUsageCount(
  state: RootState,
  currency: CurrencyCode,
  today: CalendarDate,
): number {
  const month = today.slice(0, 7);
  const [firstDate, lastDate] = [`${month}-01`, `${month}-31`];
  return selectItems(state)
    .filter((item) => item.currency === currency)
    .map((item) => selectUsageBetween(state, item.id, firstDate, lastDate))
    .reduce((total, usageRecords) => total + sumUsageQuantities(usageRecords), 0);
}

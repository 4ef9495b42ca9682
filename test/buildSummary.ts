import { calculateItemCosts } from '@/domain/costs';

import { TODAY, buildItem, buildUsageRecord } from './builders';

/** Today's summary of a new item. `usageCount` uses are logged on `lastUsageDate`. */
export function buildSummary({ usageCount = 0, lastUsageDate = TODAY, ...fields } = {}) {
  const item = buildItem(fields);
  const usageRecords =
    usageCount > 0 ? [buildUsageRecord(item, { date: lastUsageDate, quantity: usageCount })] : [];
  return {
    item,
    costs: calculateItemCosts({ item, usageRecords, extraCosts: [], today: TODAY }),
    lastUsageDate: usageCount > 0 ? lastUsageDate : null,
  };
}

export function listNames(summaries) {
  return summaries.map(({ item }) => item.name);
}

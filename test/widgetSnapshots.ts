import { buildWidgetSnapshot } from '@/formats/widgetSnapshot';
import { calculateItemCosts } from '@/domain/costs';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';

import { TODAY } from './builders';

/** The snapshot of a lifetime subscriber whose item widget shows `item`. */
export function buildSnapshot({ item, today = TODAY, locale = 'en-US', ...overrides } = {}) {
  const costs = item && calculateItemCosts({ item, usageRecords: [], extraCosts: [], today });
  return buildWidgetSnapshot({
    t: createI18n(locale).t,
    formatters: createFormatters(locale),
    today,
    entitlement: { tier: 'lifetime', expiresAt: null },
    items: item ? [item] : [],
    itemId: item?.id ?? null,
    itemSummary: item && { item, costs, lastUsageDate: null },
    figure: null,
    logUseToken: 'token-1',
    currency: 'USD',
    allowance: null,
    ...overrides,
  });
}

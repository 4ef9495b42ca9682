import type { TFunction } from 'i18next';

import { calculateAllowanceRatio, calculateOverspend } from '@/domain/allowance';
import { getItemStyle } from '@/domain/categories';
import {
  isEndStatus,
  type Amount,
  type CalendarDate,
  type CurrencyCode,
  type Item,
  type TrackingMode,
} from '@/domain/records';
import type { Formatters } from '@/i18n/formatters';
import type { WidgetContent } from '@/services/widgets';
import { getWidgetColors } from '@/themes/widgetTokens';

import { buildItemUrl, buildLogUseUrl, WIDGET_URLS } from './widgetLinks';

const MAX_LABELLED_RATIO = 9.99;

const MESSAGES = {
  locked: { icon: 'lock', url: WIDGET_URLS.settings },
  noItems: { icon: 'plus', url: WIDGET_URLS.newItem },
  noChoice: { icon: 'tag', url: WIDGET_URLS.settings },
  deleted: { icon: 'tag', url: WIDGET_URLS.settings },
  outdated: { icon: 'refresh', url: WIDGET_URLS.settings },
} as const;

export interface WidgetLocale {
  t: TFunction;
  formatters: Formatters;
}

function addAccessibilityLabel(content: Omit<WidgetContent, 'accessibilityLabel'>): WidgetContent {
  const parts = [content.title, content.figure, content.caption];
  return { ...content, accessibilityLabel: parts.filter(Boolean).join(', ') };
}

export function buildMessageContent(message: keyof typeof MESSAGES, t: TFunction): WidgetContent {
  return addAccessibilityLabel({
    ...MESSAGES[message],
    title: t(`widgets.messages.${message}.title`),
    caption: t(`widgets.messages.${message}.caption`),
    colors: getWidgetColors(),
  });
}

interface ItemFigure {
  item: Item;
  mode: TrackingMode;
  /** Null for the cost per use of an unused item. */
  unitCost: Amount | null;
  logUseToken: string;
}

export function buildItemContent(
  { item, mode, unitCost, logUseToken }: ItemFigure,
  { t, formatters }: WidgetLocale,
): WidgetContent {
  const { icon, colorIndex } = getItemStyle(item);
  const isEnded = isEndStatus(item.status);
  const unitText = unitCost === null ? t('units.noUses') : t(`units.${mode}.per`);
  return addAccessibilityLabel({
    icon,
    title: item.name,
    ...(unitCost !== null && { figure: formatters.formatUnitCost(unitCost, item.currency) }),
    caption: isEnded ? `${unitText} · ${t(`status.${item.status}`)}` : unitText,
    ...(mode === 'use' &&
      !isEnded && {
        action: {
          label: '+1',
          accessibilityLabel: t('itemRow.logUse', { name: item.name }),
          url: buildLogUseUrl({ itemId: item.id, token: logUseToken }),
        },
      }),
    url: buildItemUrl(item.id),
    colors: getWidgetColors({ colorIndex }),
  });
}

interface MonthFigure {
  date: CalendarDate;
  currency: CurrencyCode;
  spend: Amount;
  allowance: Amount | null;
}

export function buildMonthContent(
  { date, currency, spend, allowance }: MonthFigure,
  { t, formatters: { formatAmount, formatDate, formatPercent } }: WidgetLocale,
): WidgetContent {
  const overspend = calculateOverspend(spend, allowance);
  const content = {
    icon: 'wallet',
    title: t('allowance.spentIn', { month: formatDate(date, 'month') }),
    figure: formatAmount(spend, currency),
    url: allowance === null ? WIDGET_URLS.allowances : WIDGET_URLS.items,
    colors: getWidgetColors({ isWarning: overspend !== null }),
  } as const;
  if (allowance === null) {
    return addAccessibilityLabel({ ...content, caption: t('widgets.noAllowance') });
  }

  const ratio = calculateAllowanceRatio(spend, allowance);
  const label =
    ratio > MAX_LABELLED_RATIO ? `>${formatPercent(MAX_LABELLED_RATIO)}` : formatPercent(ratio);
  return addAccessibilityLabel({
    ...content,
    caption:
      overspend === null
        ? t('widgets.ofAllowance', { amount: formatAmount(allowance, currency) })
        : t('widgets.overAllowance', { amount: formatAmount(overspend, currency) }),
    meter: { ratio: Math.min(1, ratio), label },
  });
}

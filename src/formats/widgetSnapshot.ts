import {
  calculateMonthlySpend,
  countOwnedDays,
  getUnitCost,
  type ItemSummary,
} from '@/domain/costs';
import { addDays, toLocalInstant } from '@/domain/dates';
import type { Entitlement } from '@/domain/entitlement';
import { divideAmount } from '@/domain/money';
import {
  isEndStatus,
  type Amount,
  type CalendarDate,
  type CurrencyCode,
  type Item,
  type TrackingMode,
} from '@/domain/records';
import type {
  WidgetContent,
  WidgetEntry,
  WidgetSnapshot,
  WidgetTimeline,
} from '@/services/widgets';

import {
  buildItemContent,
  buildMessageContent,
  buildMonthContent,
  type WidgetLocale,
} from './widgetContent';

/** After this many days without the app, a figure that depends on the date is withdrawn. */
const TIMELINE_DAY_COUNT = 60;

export interface WidgetInput extends WidgetLocale {
  today: CalendarDate;
  entitlement: Entitlement;
  items: readonly Item[];
  /** The chosen item's ID, or null before a choice. */
  itemId: string | null;
  /** Today's summary of `itemId`. Undefined when that item is deleted. */
  itemSummary: ItemSummary | undefined;
  /** Null for the item's own tracking mode. */
  figure: TrackingMode | null;
  logUseToken: string;
  currency: CurrencyCode;
  allowance: Amount | null;
}

function buildEntry(date: CalendarDate, content: WidgetContent): WidgetEntry {
  return { startsAt: toLocalInstant(date).toISOString(), content };
}

/** An entry for today and for each later date that `isChangeDate` accepts. */
function buildDatedTimeline(
  { today, t }: WidgetInput,
  buildContent: (date: CalendarDate) => WidgetContent,
  isChangeDate: (date: CalendarDate) => boolean = () => true,
): WidgetTimeline {
  const laterDates = Array.from({ length: TIMELINE_DAY_COUNT - 1 }, (_, index) =>
    addDays(today, index + 1),
  );
  const todayContent = buildContent(today);
  const outdatedContent = { ...buildMessageContent('outdated', t), url: todayContent.url };
  return [
    buildEntry(today, todayContent),
    ...laterDates.filter(isChangeDate).map((date) => buildEntry(date, buildContent(date))),
    buildEntry(addDays(today, TIMELINE_DAY_COUNT), outdatedContent),
  ];
}

function buildItemTimeline(input: WidgetInput): WidgetTimeline {
  const { today, items, itemId, itemSummary, figure, logUseToken, t } = input;
  if (!itemSummary) {
    const unchosenMessage = items.length === 0 ? 'noItems' : 'noChoice';
    const message = itemId === null ? unchosenMessage : 'deleted';
    return [buildEntry(today, buildMessageContent(message, t))];
  }

  const { item, costs } = itemSummary;
  const mode = figure ?? item.trackingMode;
  function buildContent(unitCost: Amount | null): WidgetContent {
    return buildItemContent({ item, mode, unitCost, logUseToken }, input);
  }
  if (mode === 'use' || isEndStatus(item.status)) {
    return [buildEntry(today, buildContent(getUnitCost(costs, mode)))];
  }
  return buildDatedTimeline(input, (date) =>
    buildContent(divideAmount(costs.netCost, countOwnedDays(item.purchaseDate, date))),
  );
}

function buildMonthTimeline(input: WidgetInput): WidgetTimeline {
  const { items, currency, allowance } = input;
  function buildContent(date: CalendarDate): WidgetContent {
    const spend = calculateMonthlySpend(items, currency, date);
    return buildMonthContent({ date, currency, spend, allowance }, input);
  }
  return buildDatedTimeline(input, buildContent, (date) => date.endsWith('-01'));
}

/** Replaces the entries from the entitlement's expiry onwards with the locked state. */
function applyEntitlement(
  input: WidgetInput,
  buildTimeline: (input: WidgetInput) => WidgetTimeline,
): WidgetTimeline {
  const { tier, expiresAt } = input.entitlement;
  const lockedEntry = buildEntry(input.today, buildMessageContent('locked', input.t));
  if (tier === 'free' || (expiresAt !== null && expiresAt <= lockedEntry.startsAt)) {
    return [lockedEntry];
  }

  const timeline = buildTimeline(input);
  if (expiresAt === null) return timeline;
  const [firstEntry, ...laterEntries] = timeline;
  return [
    firstEntry,
    ...laterEntries.filter(({ startsAt }) => startsAt < expiresAt),
    { ...lockedEntry, startsAt: expiresAt },
  ];
}

/** What both widgets show from the start of `today` onwards, on both platforms and in previews. */
export function buildWidgetSnapshot(input: WidgetInput): WidgetSnapshot {
  return {
    ItemWidget: applyEntitlement(input, buildItemTimeline),
    MonthWidget: applyEntitlement(input, buildMonthTimeline),
  };
}

/** The content of the last entry that has started, or of the first if the clock was set back. */
export function getCurrentContent(timeline: WidgetTimeline, now: Date): WidgetContent {
  const timestamp = now.toISOString();
  const startedEntries = timeline.filter(({ startsAt }) => startsAt <= timestamp);
  return (startedEntries.at(-1) ?? timeline[0]).content;
}

import type { TFunction } from 'i18next';

import { getUnitCost, getUnitCount, type ItemSummary } from '@/domain/costs';
import { calculateGoalProgress } from '@/domain/goals';
import { isZeroAmount } from '@/domain/money';
import { isEndStatus, type Amount, type CalendarDate, type Item } from '@/domain/records';
import type { Formatters } from '@/i18n/formatters';

export interface ShareFact {
  label: string;
  value: string;
}

/** All the text that leaves the app when an item is shared. Notes are no part of it. */
export interface ShareContent {
  name: string;
  /** Null for an active item. */
  status: string | null;
  figure: string;
  caption: string;
  /** From 0 to 1, or null without a goal. */
  goalRatio: number | null;
  /** Shown in place of the goal's dots. */
  facts: ShareFact[];
  counts: string;
  summaryText: string;
}

export interface ShareContext {
  t: TFunction;
  formatters: Formatters;
  today: CalendarDate;
}

function getCaption({ status, trackingMode }: Item, unitCost: Amount, t: TFunction): string {
  if (isEndStatus(status)) return t(`share.${trackingMode}.final`);
  // An idle item still counts days, but gets no uses.
  const isFalling = !isZeroAmount(unitCost) && (status === 'active' || trackingMode === 'day');
  return isFalling ? t(`share.${trackingMode}.falling`) : t(`units.${trackingMode}.per`);
}

export function buildShareContent(
  { item, costs }: ItemSummary,
  { t, formatters, today }: ShareContext,
): ShareContent {
  const mode = item.trackingMode;
  const otherMode = mode === 'day' ? 'use' : 'day';
  const formatCost = (cost: Amount): string => formatters.formatUnitCost(cost, item.currency);
  const joinParts = (parts: (string | null)[]): string => parts.filter(Boolean).join(' · ');

  const unitCost = getUnitCost(costs, mode);
  const otherCost = getUnitCost(costs, otherMode);
  const noUses = isEndStatus(item.status) ? t('share.neverUsed') : t('units.noUses');
  const netCost = formatters.formatAmount(costs.netCost, item.currency);
  const status = item.status === 'active' ? null : t(`status.${item.status}`);
  const goal = calculateGoalProgress(item, costs, today);

  const otherCount = getUnitCount(costs, otherMode);
  const counts = joinParts([
    goal && !goal.isReached
      ? t(`share.${mode}.progress`, { current: goal.count, count: goal.target })
      : t(`units.${mode}.count`, { count: getUnitCount(costs, mode) }),
    otherCount > 0 ? t(`units.${otherMode}.count`, { count: otherCount }) : null,
    goal?.isReached ? t('goal.reached') : null,
  ]);

  const facts: ShareFact[] = [{ label: t('common.netCost'), value: netCost }];
  if (unitCost !== null && otherCost !== null) {
    facts.push({ label: t(`units.${otherMode}.mode`), value: formatCost(otherCost) });
  }

  const summaryLines = [
    t('share.headline', {
      name: item.name,
      figure: unitCost === null ? noUses : t(`units.${mode}.cost`, { cost: formatCost(unitCost) }),
    }),
    joinParts([
      status,
      t('share.netCost', { amount: netCost }),
      otherCost && t(`units.${otherMode}.cost`, { cost: formatCost(otherCost) }),
    ]),
    counts,
    t('share.signature'),
  ];

  return {
    name: item.name,
    status,
    figure: unitCost === null ? noUses : formatCost(unitCost),
    caption:
      unitCost === null
        ? t('units.day.cost', { cost: formatCost(costs.costPerDay) })
        : getCaption(item, unitCost, t),
    goalRatio: goal?.ratio ?? null,
    facts,
    counts,
    summaryText: summaryLines.join('\n'),
  };
}

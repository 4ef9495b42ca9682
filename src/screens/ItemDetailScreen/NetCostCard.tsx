import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { Statistic } from '@/components/StatisticBlock';
import { SummaryCard } from '@/components/SummaryCard';
import { calculateSaleProfit, sumExtraCosts, type ItemSummary } from '@/domain/costs';
import { divideAmount, isZeroAmount } from '@/domain/money';
import { isEndStatus, type Amount } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { selectExtraCosts } from '@/store/itemSelectors';

const OUTLOOK_DAY_COUNT = 30;

export function NetCostCard({ summary: { item, costs } }: { summary: ItemSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatUnitCost, formatDate } = useFormatters();
  const extraCosts = useAppSelector((state) => selectExtraCosts(state, item.id));
  const formatMoney = (amount: Amount): string => formatAmount(amount, item.currency);

  function getOutlook(): Statistic {
    if (isEndStatus(item.status) && item.statusDate) {
      return { label: t(`statusSheet.date.${item.status}`), value: formatDate(item.statusDate) };
    }
    const isPerUse = item.trackingMode === 'use';
    const count = isPerUse ? costs.usageCount + 1 : costs.dayCount + OUTLOOK_DAY_COUNT;
    return {
      label: isPerUse ? t('detail.afterNextUse') : t('detail.inDays', { count: OUTLOOK_DAY_COUNT }),
      value: formatUnitCost(divideAmount(costs.netCost, count), item.currency),
    };
  }

  /** Null when the net cost is simply the price. */
  function getBreakdown(): string | null {
    if (extraCosts.length === 0 && item.saleProceeds === null) return null;
    const profit = calculateSaleProfit(item, extraCosts);
    const terms = [
      t('detail.breakdown.price', { amount: formatMoney(item.price) }),
      extraCosts.length > 0 &&
        t('detail.breakdown.extras', { amount: formatMoney(sumExtraCosts(extraCosts)) }),
      item.saleProceeds !== null &&
        t('detail.breakdown.proceeds', { amount: formatMoney(item.saleProceeds) }),
    ];
    const calculation = terms.filter(Boolean).join(' ');
    return isZeroAmount(profit)
      ? `${calculation} = ${formatMoney(costs.netCost)}`
      : t('detail.breakdown.profit', { calculation, amount: formatMoney(profit) });
  }

  const breakdown = getBreakdown();
  return (
    <>
      <SummaryCard
        statistics={[
          { label: t('common.netCost'), value: formatMoney(costs.netCost) },
          getOutlook(),
        ]}
      />
      {breakdown && (
        <AppText variant="label" color="onGradient">
          {breakdown}
        </AppText>
      )}
    </>
  );
}

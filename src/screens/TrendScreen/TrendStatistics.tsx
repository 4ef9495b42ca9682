import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { OutlinedCard } from '@/components/OutlinedCard';
import { StatisticBlock, type Statistic } from '@/components/StatisticBlock';
import type { ItemSummary } from '@/domain/costs';
import type { TrackingMode } from '@/domain/records';
import type { PeriodUsage } from '@/domain/trend';
import { useFormatters } from '@/i18n/LocaleProvider';

interface TrendStatisticsProps {
  summary: ItemSummary;
  mode: TrackingMode;
  usage: PeriodUsage;
}

export function TrendStatistics({ summary, mode, usage }: TrendStatisticsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatters();
  const { item, costs } = summary;

  function listStatistics(): Statistic[] {
    const daysOwned = { label: t('trend.daysOwned'), value: formatNumber(costs.dayCount) };
    if (mode === 'day') {
      const netCost = formatAmount(costs.netCost, item.currency);
      return [daysOwned, { label: t('common.netCost'), value: netCost }];
    }
    return [
      { label: t('trend.periodUses'), value: formatNumber(usage.usageCount) },
      usage.monthlyAverage === null
        ? daysOwned
        : { label: t('trend.monthlyUses'), value: formatNumber(usage.monthlyAverage, 1) },
    ];
  }

  return (
    <OutlinedCard>
      <Columns>
        {listStatistics().map((statistic) => (
          <StatisticBlock key={statistic.label} {...statistic} />
        ))}
      </Columns>
    </OutlinedCard>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroFigure } from '@/components/screen/HeroFigure';
import { isEndStatus, type Item, type TrackingMode } from '@/domain/records';
import { getTrendDirection, type Trend, type TrendRange } from '@/domain/trend';
import { useFormatters } from '@/i18n/LocaleProvider';

interface TrendHeroProps {
  item: Item;
  mode: TrackingMode;
  range: TrendRange;
  trend: Trend | null;
}

export function TrendHero({ item, mode, range, trend }: TrendHeroProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatUnitCost } = useFormatters();
  const hasEnded = isEndStatus(item.status);
  const label = hasEnded ? t(`trend.finalHeading.${mode}`) : t(`trend.heading.${mode}`);
  if (!trend) return <HeroFigure label={label} figure={t('units.noUses')} />;

  function describeChange(trend: Trend): string {
    if (trend.points.length === 1 && !hasEnded) return t('trend.firstPoint');
    const date = formatDate(trend.first.date);
    const direction = getTrendDirection(trend, item.currency);
    if (direction === 'unchanged') return t('trend.unchanged', { date });
    // "A year ago" holds only for a full range that ends today; the text of `all` names the date.
    const period = trend.coversRange && !hasEnded ? range : 'all';
    const cost = formatUnitCost(trend.first.unitCost, item.currency);
    return t(`trend.${direction}.${period}`, { cost, date });
  }

  return (
    <HeroFigure
      label={label}
      figure={formatUnitCost(trend.last.unitCost, item.currency)}
      caption={describeChange(trend)}
    />
  );
}

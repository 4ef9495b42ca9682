import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroFigure } from '@/components/screen/HeroFigure';
import { isOwned, sumNetCosts, sumOwnedCostPerDay, type ItemSummary } from '@/domain/costs';
import type { CurrencyCode } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';

interface ItemTotalsProps {
  summaries: readonly ItemSummary[];
  currency: CurrencyCode;
}

export function ItemTotals({ summaries, currency }: ItemTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatUnitCost } = useFormatters();
  const hasOwnedItem = summaries.some(isOwned);
  return (
    <HeroFigure
      label={t('items.netCost', { count: summaries.length })}
      figure={formatAmount(sumNetCosts(summaries), currency)}
      caption={
        hasOwnedItem
          ? t('items.costPerDay', { cost: formatUnitCost(sumOwnedCostPerDay(summaries), currency) })
          : t('items.nothingOwned')
      }
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyTabs } from '@/components/CurrencyTabs';
import { TabHeading } from '@/components/screen/TabHeading';
import { SummaryCard } from '@/components/SummaryCard';
import { calculateCoolingTotals } from '@/domain/coolingOff';
import { useSelectedCurrency } from '@/hooks/useSelectedCurrency';
import { useFormatters } from '@/i18n/LocaleProvider';
import { selectCoolingCurrencies, selectCoolingEntries } from '@/store/coolingSelectors';
import { useAppSelector } from '@/store/hooks';

export function CoolingTotals(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatters();
  const entries = useAppSelector(selectCoolingEntries);
  const selection = useSelectedCurrency(useAppSelector(selectCoolingCurrencies));
  const currency = selection.selectedCurrency;
  const { onHold, skipped } = calculateCoolingTotals(entries, currency);
  return (
    <>
      <TabHeading title={t('tabs.coolingOff')}>
        {selection.currencies.length > 1 && <CurrencyTabs {...selection} />}
      </TabHeading>
      <SummaryCard
        statistics={[
          {
            label: t('cooling.onHoldTotal', { number: formatNumber(onHold.entryCount) }),
            value: formatAmount(onHold.amount, currency),
          },
          {
            label: t('cooling.skippedTotal', { number: formatNumber(skipped.entryCount) }),
            value: formatAmount(skipped.amount, currency),
          },
        ]}
      />
    </>
  );
}

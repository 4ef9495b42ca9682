import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { divideAmount } from '@/domain/money';
import type { Amount, CurrencyCode, TrackingMode } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';

import { AppText } from './AppText';
import { Columns } from './Columns';
import { Figure } from './Figure';
import { OutlinedCard } from './OutlinedCard';

// A longer cost would be too small to read in a column, so the scenarios stack.
const MAX_COLUMN_COST_LENGTH = 10;

interface UnitCostScenariosProps {
  title: string;
  price: Amount;
  currency: CurrencyCode;
  mode: TrackingMode;
  counts: readonly number[];
  /** When given, the other counts are muted. */
  emphasizedCount?: number;
}

/** The unit cost of `price` at each of `counts`, side by side. */
export function UnitCostScenarios({
  title,
  price,
  currency,
  mode,
  counts,
  emphasizedCount,
}: UnitCostScenariosProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  const scenarios = counts.map((count) => ({
    count,
    cost: formatUnitCost(divideAmount(price, count), currency),
  }));
  const Container = scenarios.some(({ cost }) => cost.length > MAX_COLUMN_COST_LENGTH)
    ? Fragment
    : Columns;

  function renderScenario(
    { count, cost }: { count: number; cost: string },
    index: number,
  ): ReactNode {
    const countText = t(`units.${mode}.count`, { count });
    const isMuted = emphasizedCount !== undefined && count !== emphasizedCount;
    return (
      <View
        key={index}
        accessible
        role="group"
        aria-label={`${countText}: ${t(`units.${mode}.cost`, { cost })}`}
      >
        <Figure
          text={cost}
          variant="amountMedium"
          color={isMuted ? 'onSurfaceMuted' : 'onSurface'}
        />
        <AppText variant="caption" color="onSurfaceMuted">
          {countText}
        </AppText>
      </View>
    );
  }

  return (
    <OutlinedCard>
      <AppText variant="overline" color="onSurfaceMuted" role="heading">
        {title}
      </AppText>
      <Container>{scenarios.map(renderScenario)}</Container>
    </OutlinedCard>
  );
}

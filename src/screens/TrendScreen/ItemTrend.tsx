import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { StateMessage } from '@/components/StateMessage';
import { TrackingModeControl } from '@/components/TrackingModeControl';
import { buildCostHistory } from '@/domain/costHistory';
import type { ItemSummary } from '@/domain/costs';
import { calculateGoalProgress } from '@/domain/goals';
import {
  calculatePeriodUsage,
  calculateTrend,
  listTrendRanges,
  type TrendRange,
} from '@/domain/trend';
import { useLogUse } from '@/hooks/useLogUse';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { selectExtraCosts, selectUsageRecords } from '@/store/itemSelectors';

import { createCostAxis } from './chartAxes';
import { TrendChart } from './TrendChart';
import { TrendHero } from './TrendHero';
import { TrendStatistics } from './TrendStatistics';

interface ItemTrendProps {
  summary: ItemSummary;
  onBack(): void;
}

export function ItemTrend({ summary, onBack }: ItemTrendProps): ReactNode {
  const { t } = useTranslation();
  const { item, costs } = summary;
  const today = useToday();
  const logUse = useLogUse();
  const usageRecords = useAppSelector((state) => selectUsageRecords(state, item.id));
  const extraCosts = useAppSelector((state) => selectExtraCosts(state, item.id));
  const [mode, setMode] = useState(item.trackingMode);
  const [chosenRange, setChosenRange] = useState<TrendRange>('year');

  const history = useMemo(
    () => buildCostHistory({ item, usageRecords, extraCosts, today }),
    [item, usageRecords, extraCosts, today],
  );
  const ranges = listTrendRanges(history);
  const range = ranges.includes(chosenRange) ? chosenRange : 'all';
  const trend = calculateTrend(history, mode, range);
  const goal = mode === item.trackingMode ? calculateGoalProgress(item, costs, today) : null;
  const costAxis = trend && createCostAxis(trend, goal && Number(goal.targetCost));

  const hasInitialUses = mode === 'use' && item.initialUsageCount > 0;
  const footnotes = [
    trend && trend.points.length > 1 && t('trend.touchHint'),
    costAxis?.isLogarithmic && t('trend.logScale'),
    hasInitialUses && t('trend.initialUses', { count: item.initialUsageCount }),
  ];

  return (
    <Screen
      topBar={<TopBar title={item.name} onBack={onBack} />}
      hero={<TrendHero item={item} mode={mode} range={range} trend={trend} />}
    >
      <TrackingModeControl value={mode} onChange={setMode} />
      {trend && costAxis ? (
        <>
          <TrendChart
            key={`${mode}/${range}`}
            history={history}
            trend={trend}
            costAxis={costAxis}
            mode={mode}
            currency={item.currency}
            goalCost={goal?.targetCost ?? null}
          />
          {ranges.length > 1 && (
            <View style={styles.ranges}>
              <ChipRow>
                {ranges.map((option) => (
                  <Chip
                    key={option}
                    label={t(`trend.ranges.${option}`)}
                    role="radio"
                    isSelected={option === range}
                    onPress={() => setChosenRange(option)}
                  />
                ))}
              </ChipRow>
            </View>
          )}
          <TrendStatistics
            summary={summary}
            mode={mode}
            usage={calculatePeriodUsage(history, range)}
          />
          <AppText variant="caption" color="onSurfaceMuted">
            {footnotes.filter(Boolean).join('\n')}
          </AppText>
        </>
      ) : (
        <StateMessage
          icon="chart-line"
          title={t('trend.noUses.title')}
          message={t('trend.noUses.message')}
        >
          <Button label={t('usage.log')} icon="plus" onPress={() => logUse(item)} />
        </StateMessage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ranges: { flexDirection: 'row', justifyContent: 'center', marginVertical: -6 },
});

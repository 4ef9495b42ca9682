import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Meter } from '@/components/Meter';
import { SplitRow } from '@/components/SplitRow';
import type { ItemSummary } from '@/domain/costs';
import { calculateGoalProgress, type GoalProgress } from '@/domain/goals';
import { isEndStatus } from '@/domain/records';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { spacing } from '@/themes/tokens';

export function GoalSection({ summary: { item, costs } }: { summary: ItemSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatUnitCost, formatDate } = useFormatters();
  const goal = calculateGoalProgress(item, costs, useToday());
  if (!goal) return null;

  const mode = item.trackingMode;
  const isEnded = isEndStatus(item.status);
  const target = t(`units.${mode}.count`, { count: goal.target });
  const title = t('goal.title', { target });

  function describeProgress({ count, targetCost, forecastDate, isReached }: GoalProgress): string {
    const cost = t(`units.${mode}.cost`, { cost: formatUnitCost(targetCost, item.currency) });
    if (isEnded) return t('goal.ended', { total: t(`units.${mode}.count`, { count }), target });
    if (isReached) return t('goal.passed', { cost });
    if (!forecastDate) return t('goal.noForecast', { cost });
    return mode === 'day'
      ? t('goal.forecastDay', { cost, date: formatDate(forecastDate) })
      : t('goal.forecastMonth', { cost, month: formatDate(forecastDate, 'monthYear') });
  }

  return (
    <View style={styles.section}>
      <SplitRow>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {goal.isReached && <Badge label={t('goal.reached')} tone="success" icon="check-bold" />}
        {!goal.isReached && !isEnded && (
          <AppText variant="caption" color="onSurfaceMuted">
            {t('goal.remaining', { count: goal.remainingCount })}
          </AppText>
        )}
      </SplitRow>
      <Meter label={title} ratio={goal.ratio} tone={goal.isReached ? 'success' : 'primary'} />
      <AppText variant="caption" color="onSurfaceMuted">
        {describeProgress(goal)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { getUnitCost, getUnitCount, type ItemSummary } from '@/domain/costs';
import type { TrackingMode } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';
import { spacing } from '@/themes/tokens';

/** The tracking mode's figure as the headline, with the other one beside it. */
export function CostFigures({ summary: { item, costs } }: { summary: ItemSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  const { isCompact } = useLayout();

  function renderFigure(mode: TrackingMode): ReactNode {
    const isHeadline = mode === item.trackingMode;
    const cost = getUnitCost(costs, mode);
    const text = cost === null ? t('units.noUses') : formatUnitCost(cost, item.currency);
    const unit = t(`units.${mode}.per`);
    const count = t(`units.${mode}.count`, { count: getUnitCount(costs, mode) });
    const align = isHeadline || isCompact ? 'left' : 'right';
    const color = isHeadline ? 'headline' : 'onGradient';
    return (
      <View
        accessible
        role="group"
        aria-label={cost === null ? text : `${text} ${unit}, ${count}`}
        style={!isCompact && (isHeadline ? styles.headline : styles.alternate)}
      >
        {cost === null ? (
          <Figure
            text={text}
            variant={isHeadline ? 'title' : 'amountSmall'}
            color={color}
            align={align}
          />
        ) : (
          <Figure
            text={text}
            variant={isHeadline ? 'amountLarge' : 'amountMedium'}
            color={color}
            align={align}
          />
        )}
        <AppText variant="label" color={isHeadline ? 'onSurface' : 'onGradient'} align={align}>
          {unit} · {count}
        </AppText>
      </View>
    );
  }

  return (
    <View style={isCompact ? styles.stack : styles.row}>
      {renderFigure(item.trackingMode)}
      {renderFigure(item.trackingMode === 'day' ? 'use' : 'day')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginBottom: spacing.xs },
  stack: { gap: spacing.sm, marginBottom: spacing.xs },
  headline: { flex: 4 },
  alternate: { flex: 3 },
});

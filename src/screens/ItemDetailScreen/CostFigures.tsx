import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { useUnitCostTexts } from '@/components/useUnitCostTexts';
import type { ItemSummary } from '@/domain/costs';
import type { TrackingMode } from '@/domain/records';
import { useLayout } from '@/themes/LayoutContext';
import { spacing } from '@/themes/tokens';

const HEADLINE_VARIANTS = { cost: 'amountLarge', noUses: 'title' } as const;
const ALTERNATE_VARIANTS = { cost: 'amountMedium', noUses: 'amountSmall' } as const;

/** The tracking mode's figure as the headline, with the other one beside it. */
export function CostFigures({ summary }: { summary: ItemSummary }): ReactNode {
  const { t } = useTranslation();
  const getUnitCostTexts = useUnitCostTexts();
  const { isCompact } = useLayout();
  const { trackingMode } = summary.item;

  function renderFigure(mode: TrackingMode): ReactNode {
    const isHeadline = mode === trackingMode;
    const { costText, unitText, countText } = getUnitCostTexts(summary, mode);
    const text = costText ?? t('units.noUses');
    const variants = isHeadline ? HEADLINE_VARIANTS : ALTERNATE_VARIANTS;
    const align = isHeadline || isCompact ? 'left' : 'right';
    return (
      <View
        accessible
        role="group"
        aria-label={costText === null ? text : `${text} ${unitText}, ${countText}`}
        style={!isCompact && (isHeadline ? styles.headline : styles.alternate)}
      >
        <Figure
          text={text}
          variant={costText === null ? variants.noUses : variants.cost}
          color={isHeadline ? 'headline' : 'onGradient'}
          align={align}
        />
        <AppText variant="label" color={isHeadline ? 'onSurface' : 'onGradient'} align={align}>
          {unitText} · {countText}
        </AppText>
      </View>
    );
  }

  return (
    <View style={isCompact ? styles.stack : styles.row}>
      {renderFigure(trackingMode)}
      {renderFigure(trackingMode === 'day' ? 'use' : 'day')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginBottom: spacing.xs },
  stack: { gap: spacing.sm, marginBottom: spacing.xs },
  headline: { flex: 4 },
  alternate: { flex: 3 },
});

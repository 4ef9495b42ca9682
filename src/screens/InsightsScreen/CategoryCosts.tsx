import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { SplitRow } from '@/components/SplitRow';
import { getCategoryStyle } from '@/domain/categories';
import type { ItemSummary } from '@/domain/costs';
import { calculateCategoryCosts, calculateRecentPurchases } from '@/domain/insights';
import type { CurrencyCode } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles, useTheme } from '@/themes/ThemeContext';
import { getCategoryColor } from '@/themes/themes';
import { radii, spacing } from '@/themes/tokens';

import { ExpandButton } from './ExpandButton';

const COLLAPSED_COUNT = 6;
// Longer texts move above their bars, where they have the whole width.
const MAX_INLINE_NAME_LENGTH = 11;
const MAX_INLINE_COST_LENGTH = 8;
const BAR_HEIGHT = 8;

interface CategoryBarProps {
  category: string | null;
  name: string;
  costText: string;
  /** From 0 to 1. */
  ratio: number;
  isStacked: boolean;
}

function CategoryBar({ category, name, costText, ratio, isStacked }: CategoryBarProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const backgroundColor = getCategoryColor(theme, getCategoryStyle(category).colorIndex);
  const bar = (
    <View style={[styles.track, !isStacked && styles.inlineTrack]}>
      {ratio > 0 && <View style={[styles.fill, { backgroundColor, width: `${ratio * 100}%` }]} />}
    </View>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${t('units.day.cost', { cost: costText })}`}
      style={styles.category}
    >
      <SplitRow>
        <AppText variant="label" style={!isStacked && styles.inlineName}>
          {name}
        </AppText>
        {!isStacked && bar}
        <AppText variant="labelStrong" align="right" style={!isStacked && styles.inlineCost}>
          {costText}
        </AppText>
      </SplitRow>
      {isStacked && bar}
    </View>
  );
}

interface CategoryCostsProps {
  summaries: readonly ItemSummary[];
  currency: CurrencyCode;
}

export function CategoryCosts({ summaries, currency }: CategoryCostsProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  const { isCompact } = useLayout();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const categoryCosts = useMemo(() => calculateCategoryCosts(summaries), [summaries]);
  const recent = useMemo(() => calculateRecentPurchases(summaries), [summaries]);

  const highestCost = Number(categoryCosts[0]?.costPerDay ?? 0);
  const bars = categoryCosts
    .slice(0, isExpanded ? undefined : COLLAPSED_COUNT)
    .map(({ category, costPerDay }) => ({
      category,
      name: category ?? t('insights.categories.none'),
      costText: formatUnitCost(costPerDay, currency),
      ratio: highestCost === 0 ? 0 : Number(costPerDay) / highestCost,
    }));
  const hasLongText = bars.some(
    ({ name, costText }) =>
      name.length > MAX_INLINE_NAME_LENGTH || costText.length > MAX_INLINE_COST_LENGTH,
  );

  return (
    <Section
      title={t('insights.categories.title')}
      accessory={
        categoryCosts.length > COLLAPSED_COUNT && (
          <ExpandButton
            totalCount={categoryCosts.length}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      <View style={styles.content}>
        {bars.map((bar) => (
          <CategoryBar key={bar.category ?? ''} {...bar} isStacked={isCompact || hasLongText} />
        ))}
        {bars.length === 0 && (
          <AppText color="onSurfaceMuted">{t('insights.categories.nothingOwned')}</AppText>
        )}
        {recent.itemCount > 0 && (
          <AppText variant="caption" color="onSurfaceMuted">
            {t('insights.categories.recent', {
              count: recent.itemCount,
              cost: formatUnitCost(recent.costPerDay, currency),
            })}
          </AppText>
        )}
      </View>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.md },
  category: { gap: spacing.xs },
  inlineName: { width: 84 },
  inlineCost: { minWidth: 60 },
  track: { height: BAR_HEIGHT, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  inlineTrack: { flex: 1 },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.full },
}));

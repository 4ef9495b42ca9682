import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Figure } from '@/components/Figure';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { useUnitCostTexts } from '@/components/useUnitCostTexts';
import type { ItemSummary } from '@/domain/costs';
import { rankValueByCategory } from '@/domain/insights';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

const RANK_BADGES = {
  best: { tone: 'success', icon: 'arrow-down' },
  worst: { tone: 'warning', icon: 'arrow-up' },
} as const;

interface ValueCardProps {
  rank: keyof typeof RANK_BADGES;
  summary: ItemSummary;
}

function ValueCard({ rank, summary }: ValueCardProps): ReactNode {
  const { t } = useTranslation();
  const getUnitCostTexts = useUnitCostTexts();
  const { isCompact } = useLayout();
  const styles = useStyles();
  const navigation = useNavigation();
  const { item } = summary;
  const label = t(`insights.value.${rank}`);
  const { costText, unitText, countText } = getUnitCostTexts(summary);
  return (
    <Touchable
      label={`${label}: ${item.name}, ${costText} ${unitText}, ${countText}`}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={[styles.card, !isCompact && styles.equalWidth]}
    >
      <Badge label={label} {...RANK_BADGES[rank]} />
      <AppText variant="strong" numberOfLines={3} style={styles.name}>
        {item.name}
      </AppText>
      <Figure text={costText ?? t('units.noUses')} variant="amountMedium" color="onSurface" />
      <AppText variant="caption" color="onSurfaceMuted">
        {unitText} · {countText}
      </AppText>
    </Touchable>
  );
}

export function ValueRankings({ summaries }: { summaries: readonly ItemSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const styles = useStyles();
  const [chosenCategory, setChosenCategory] = useState<string>();
  const rankings = useMemo(() => rankValueByCategory(summaries), [summaries]);
  const categories = [...new Set(rankings.map(({ category }) => category))];
  const selectedCategory = categories.find((name) => name === chosenCategory) ?? categories[0];

  return (
    <Section title={t('insights.value.title')}>
      <View style={styles.stack}>
        {categories.length > 0 && (
          <ChipRow isScrollable>
            {categories.map((category) => (
              <Chip
                key={category}
                label={category}
                role="radio"
                isSelected={category === selectedCategory}
                onPress={() => setChosenCategory(category)}
              />
            ))}
          </ChipRow>
        )}
        {rankings
          .filter(({ category }) => category === selectedCategory)
          .map(({ mode, best, worst }) => (
            <View key={mode} style={isCompact ? styles.stack : styles.row}>
              <ValueCard rank="best" summary={best} />
              <ValueCard rank="worst" summary={worst} />
            </View>
          ))}
        <AppText variant="caption" color="onSurfaceMuted">
          {rankings.length > 0 ? t('insights.value.note') : t('insights.value.empty')}
        </AppText>
      </View>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    alignItems: 'flex-start',
    padding: 14,
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.border,
  },
  equalWidth: { flex: 1 },
  name: { flexGrow: 1, maxWidth: '100%', marginTop: spacing.sm, marginBottom: spacing.xs },
}));

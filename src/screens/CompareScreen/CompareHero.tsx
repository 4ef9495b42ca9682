import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { findLowestUnitCosts, getHeadlineMode } from '@/domain/comparison';
import { getUnitCost, getUnitCount, type ItemSummary } from '@/domain/costs';
import { useFormatters } from '@/i18n/LocaleProvider';

export function CompareHero({ compared }: { compared: readonly ItemSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  const mode = getHeadlineMode(compared);
  const [lowest, ...tied] = findLowestUnitCosts(compared, mode);

  if (!lowest) {
    return (
      <View>
        <AppText variant="title" color="headline">
          {t('compare.headline')}
        </AppText>
        <AppText variant="label" color="onGradient">
          {t('compare.pickFirst')}
        </AppText>
      </View>
    );
  }

  const cost = formatUnitCost(getUnitCost(lowest.costs, mode) ?? '0', lowest.item.currency);
  const label = t(`compare.lowest.${mode}`);
  const isTie = tied.length > 0;
  const title = isTie ? t('compare.tie') : lowest.item.name;
  const caption = isTie
    ? t(`units.${mode}.cost`, { cost })
    : t(`compare.result.${mode}`, { cost, count: getUnitCount(lowest.costs, mode) });
  return (
    <View accessible role="group" aria-label={`${label}, ${title}, ${caption}`}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="title" color="headline" numberOfLines={3}>
        {title}
      </AppText>
      <AppText variant="label" color="onGradient">
        {caption}
      </AppText>
    </View>
  );
}

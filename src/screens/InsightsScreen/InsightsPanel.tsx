import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CurrencyTabs } from '@/components/CurrencyTabs';
import { ListScreen } from '@/components/screen/ListScreen';
import { TabHeading } from '@/components/screen/TabHeading';
import { Section } from '@/components/Section';
import { SummaryCard } from '@/components/SummaryCard';
import { MIN_COMPARED_COUNT } from '@/domain/comparison';
import { sumOwnedCostPerDay } from '@/domain/costs';
import { useItemSummaries } from '@/hooks/useItemSummaries';
import { usePlusBadge } from '@/hooks/usePlusBadge';
import { useSelectedCurrency } from '@/hooks/useSelectedCurrency';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { selectItemCurrencies } from '@/store/itemSelectors';
import { selectMonthlyUsageCount } from '@/store/usageSelectors';
import { spacing } from '@/themes/tokens';

import { CategoryCosts } from './CategoryCosts';
import { ExpandButton } from './ExpandButton';
import { InsightItemRow } from './InsightItemRow';
import { useItemLists, type ItemListName } from './useItemLists';
import { ValueRankings } from './ValueRankings';

const LIST_NAMES: readonly ItemListName[] = ['goals', 'unused'];
const COLLAPSED_COUNT = 3;

interface Row {
  listName: ItemListName;
  /** Absent in the list's heading. */
  itemId?: string;
}

export function InsightsPanel(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatUnitCost } = useFormatters();
  const navigation = useNavigation();
  const plusBadge = usePlusBadge();
  const today = useToday();
  const currencySelection = useSelectedCurrency(useAppSelector(selectItemCurrencies));
  const currency = currencySelection.selectedCurrency;
  const allSummaries = useItemSummaries();
  const summaries = useMemo(
    () => allSummaries.filter(({ item }) => item.currency === currency),
    [allSummaries, currency],
  );
  const usageCount = useAppSelector((state) => selectMonthlyUsageCount(state, currency, today));
  const itemLists = useItemLists(summaries, currency);
  const [expanded, setExpanded] = useState({ goals: false, unused: false });

  const statistics = [
    {
      label: t('insights.costPerDay'),
      value: formatUnitCost(sumOwnedCostPerDay(summaries), currency),
    },
    {
      label: t('insights.monthlyUses', { month: formatDate(today, 'month') }),
      value: formatNumber(usageCount),
    },
  ];

  const rows = LIST_NAMES.flatMap((listName): Row[] => {
    const itemIds = itemLists[listName].slice(0, expanded[listName] ? undefined : COLLAPSED_COUNT);
    if (itemIds.length === 0) return [];
    return [{ listName }, ...itemIds.map((itemId) => ({ listName, itemId }))];
  });

  function renderRow({ listName, itemId }: Row): ReactNode {
    if (itemId) return <InsightItemRow itemId={itemId} listName={listName} />;
    const totalCount = itemLists[listName].length;
    return (
      <View style={styles.section}>
        <Section
          title={t(`insights.${listName}.title`)}
          accessory={
            totalCount > COLLAPSED_COUNT && (
              <ExpandButton
                totalCount={totalCount}
                isExpanded={expanded[listName]}
                onPress={() => setExpanded({ ...expanded, [listName]: !expanded[listName] })}
              />
            )
          }
        />
      </View>
    );
  }

  return (
    <ListScreen
      isTabRoot
      hero={
        <>
          <TabHeading title={t('tabs.insights')}>
            <CurrencyTabs {...currencySelection} />
          </TabHeading>
          <SummaryCard statistics={statistics} />
        </>
      }
      panelHeader={<CategoryCosts summaries={summaries} currency={currency} />}
      rows={rows}
      getRowKey={({ listName, itemId }) => `${listName}/${itemId ?? 'heading'}`}
      getRowType={({ listName, itemId }) => (itemId ? listName : 'heading')}
      renderRow={renderRow}
      panelFooter={
        <View style={[styles.section, styles.footer]}>
          <ValueRankings summaries={summaries} />
          {summaries.length >= MIN_COMPARED_COUNT && (
            <Button
              label={t('insights.compare')}
              icon="scale-balance"
              badge={plusBadge}
              variant="secondary"
              onPress={() => navigation.navigate('Compare')}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
  footer: { gap: spacing.lg },
});

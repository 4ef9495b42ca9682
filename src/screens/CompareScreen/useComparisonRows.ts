import { useTranslation } from 'react-i18next';

import { useUnitCostTexts } from '@/components/useUnitCostTexts';
import { findLowestUnitCosts } from '@/domain/comparison';
import type { ItemSummary } from '@/domain/costs';
import { TRACKING_MODES, type Item, type TrackingMode } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';

export interface ComparisonCell {
  item: Item;
  /** Null for the cost per use of an item without uses. */
  text: string | null;
  isLowest: boolean;
}

export interface ComparisonRow {
  label: string;
  cells: ComparisonCell[];
  /** The whole row as one sentence. */
  accessibilityLabel: string;
}

export function useComparisonRows(compared: readonly ItemSummary[]): ComparisonRow[] {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatters();
  const getUnitCostTexts = useUnitCostTexts();

  function describeCell({ item, text, isLowest }: ComparisonCell): string {
    const description = `${item.name} ${text ?? t('units.noUses')}`;
    return isLowest ? `${description}, ${t('compare.lowestMark')}` : description;
  }

  function buildRow(
    label: string,
    getText: (summary: ItemSummary) => string | null,
    lowest: readonly ItemSummary[] = [],
  ): ComparisonRow {
    const cells = compared.map((summary) => ({
      item: summary.item,
      text: getText(summary),
      isLowest: lowest.includes(summary),
    }));
    return { label, cells, accessibilityLabel: `${label}: ${cells.map(describeCell).join('; ')}` };
  }

  function buildUnitCostRow(mode: TrackingMode): ComparisonRow {
    return buildRow(
      t(`units.${mode}.mode`),
      (summary) => getUnitCostTexts(summary, mode).costText,
      findLowestUnitCosts(compared, mode),
    );
  }

  return [
    buildRow(t('common.price'), ({ item }) => formatAmount(item.price, item.currency)),
    buildRow(t('common.netCost'), ({ item, costs }) => formatAmount(costs.netCost, item.currency)),
    buildRow(t('compare.days'), ({ costs }) => formatNumber(costs.dayCount)),
    buildRow(t('compare.uses'), ({ costs }) => formatNumber(costs.usageCount)),
    ...TRACKING_MODES.map(buildUnitCostRow),
  ];
}

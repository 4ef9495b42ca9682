import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckCircle } from '@/components/CheckCircle';
import { ItemAvatar } from '@/components/ItemAvatar';
import { RowTitle } from '@/components/RowTitle';
import { Touchable } from '@/components/Touchable';
import { useListRowStyles } from '@/components/useListRowStyles';
import { sumUsageQuantities, type ItemSummary } from '@/domain/costs';
import type { Item, UsageRecord } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';

interface UsageCheckRowProps {
  summary: ItemSummary;
  photoUri: string | null;
  /** The item's uses on the selected date. Absent when it has none. */
  usageRecords: readonly UsageRecord[] | undefined;
  onToggle(item: Item): void;
}

/** Memoized: pass a stable `onToggle`. */
export const UsageCheckRow = memo(function UsageCheckRow({
  summary: { item, costs },
  photoUri,
  usageRecords,
  onToggle,
}: UsageCheckRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatUnitCost } = useFormatters();
  const { hasLargeText } = useLayout();
  const rowStyles = useListRowStyles();

  const quantity = sumUsageQuantities(usageRecords ?? []);
  const isChecked = quantity > 0;
  const note = usageRecords?.find((usageRecord) => usageRecord.note)?.note;
  const costText =
    costs.costPerUse === null
      ? t('units.noUses')
      : t('units.use.cost', { cost: formatUnitCost(costs.costPerUse, item.currency) });
  const labelParts = [
    item.name,
    costText,
    quantity > 1 && t('units.use.count', { count: quantity }),
    note,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onToggle(item)}
      style={[rowStyles.row, rowStyles.divider]}
    >
      {!hasLargeText && <ItemAvatar item={item} photoUri={photoUri} />}
      <View style={rowStyles.text}>
        <RowTitle>{item.name}</RowTitle>
        <AppText variant="caption" color="onSurfaceMuted">
          {costText}
        </AppText>
        {note && (
          <AppText variant="caption" numberOfLines={1}>
            {note}
          </AppText>
        )}
      </View>
      {quantity > 1 && <AppText variant="labelStrong">×{formatNumber(quantity)}</AppText>}
      <CheckCircle isChecked={isChecked} checkedColor="success" size={30} />
    </Touchable>
  );
});

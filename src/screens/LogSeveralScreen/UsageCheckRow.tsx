import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ItemAvatar } from '@/components/ItemAvatar';
import { Touchable } from '@/components/Touchable';
import { sumUsageQuantities, type ItemSummary } from '@/domain/costs';
import type { Item, UsageRecord } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { sizes, spacing } from '@/themes/tokens';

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
  const styles = useStyles();

  const quantity = sumUsageQuantities(usageRecords ?? []);
  const isChecked = quantity > 0;
  const note = usageRecords?.find((usageRecord) => usageRecord.note)?.note;
  const costText =
    costs.costPerUse === null
      ? t('units.noUses')
      : t('units.use.cost', { cost: formatUnitCost(costs.costPerUse, item.currency) });
  const sentence = [
    item.name,
    costText,
    quantity > 1 && t('units.use.count', { count: quantity }),
    note,
  ];

  return (
    <Touchable
      label={sentence.filter(Boolean).join(', ')}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onToggle(item)}
      style={styles.row}
    >
      {!hasLargeText && <ItemAvatar item={item} photoUri={photoUri} />}
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={hasLargeText ? 4 : 2}>
          {item.name}
        </AppText>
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
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? 'success' : 'onSurfaceMuted'}
        size={30}
      />
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceMuted,
  },
  text: { flex: 1, gap: 2 },
}));

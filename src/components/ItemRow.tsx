import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getUnitCost, getUnitCount, type ItemSummary } from '@/domain/costs';
import { isEndStatus, type CalendarDate, type Item } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { radii, sizes, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ItemAvatar } from './ItemAvatar';
import { LogUseButton } from './LogUseButton';
import { StatusBadge } from './StatusBadge';
import { Touchable } from './Touchable';

// A longer cost moves under the name, where it has the row's whole width.
const MAX_INLINE_COST_LENGTH = 10;

interface ItemRowProps {
  summary: ItemSummary;
  photoUri: string | null;
  today: CalendarDate;
  isSelected?: boolean;
  onPress(item: Item): void;
  onLogUse(item: Item): void;
}

/** Memoized: pass stable callbacks. */
export const ItemRow = memo(function ItemRow({
  summary,
  photoUri,
  today,
  isSelected = false,
  onPress,
  onLogUse,
}: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  const { isCompact, hasLargeText } = useLayout();
  const styles = useStyles();

  const { item, costs, lastUsageDate } = summary;
  const mode = item.trackingMode;
  const unitCost = getUnitCost(costs, mode);
  const costText = unitCost === null ? null : formatUnitCost(unitCost, item.currency);
  const unitText = costText === null ? t('units.noUses') : t(`units.${mode}.per`);
  const countText = t(`units.${mode}.count`, { count: getUnitCount(costs, mode) });
  const isUsedToday = lastUsageDate === today;
  const canLogUse = mode === 'use' && !isEndStatus(item.status);
  const isStacked = isCompact || (costText?.length ?? 0) > MAX_INLINE_COST_LENGTH;

  const sentence = [
    item.name,
    costText === null ? unitText : `${costText} ${unitText}`,
    countText,
    t(`status.${item.status}`),
    isUsedToday && t('itemRow.usedToday'),
  ];

  return (
    <View style={styles.row}>
      {isSelected && <View style={styles.selection} />}
      <Touchable
        label={sentence.filter(Boolean).join(', ')}
        onPress={() => onPress(item)}
        style={styles.main}
      >
        {!hasLargeText && <ItemAvatar item={item} photoUri={photoUri} />}
        <View style={isStacked ? styles.stackedText : styles.inlineText}>
          <View style={styles.description}>
            <AppText variant="strong" numberOfLines={hasLargeText ? 4 : 2}>
              {item.name}
            </AppText>
            <View style={styles.line}>
              <StatusBadge status={item.status} />
              <AppText variant="caption" color="onSurfaceMuted">
                {countText}
              </AppText>
            </View>
          </View>
          <View style={isStacked ? styles.line : styles.inlineCost}>
            {costText !== null && <AppText variant="amountSmall">{costText}</AppText>}
            <AppText variant="caption" color="onSurfaceMuted" align="right">
              {unitText}
            </AppText>
          </View>
        </View>
        {!canLogUse && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" color="onSurfaceMuted" />
          </View>
        )}
      </Touchable>
      {canLogUse && (
        <LogUseButton
          itemName={item.name}
          isUsedToday={isUsedToday}
          onPress={() => onLogUse(item)}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceMuted,
  },
  selection: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: -10,
    right: -10,
    borderRadius: radii.group,
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingVertical: 10,
  },
  inlineText: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stackedText: { flex: 1, gap: spacing.xs },
  description: { flexShrink: 1, gap: 3 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  inlineCost: { alignItems: 'flex-end', maxWidth: 112 },
  chevron: { width: sizes.touchTarget, alignItems: 'center' },
}));

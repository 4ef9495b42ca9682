import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemSummary } from '@/domain/costs';
import { isEndStatus, type CalendarDate, type Item } from '@/domain/records';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { radii, sizes, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ItemAvatar } from './ItemAvatar';
import { LogUseButton } from './LogUseButton';
import { RowTitle } from './RowTitle';
import { StatusBadge } from './StatusBadge';
import { Touchable } from './Touchable';
import { useListRowStyles } from './useListRowStyles';
import { useUnitCostTexts } from './useUnitCostTexts';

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
  const getUnitCostTexts = useUnitCostTexts();
  const { isCompact, hasLargeText } = useLayout();
  const rowStyles = useListRowStyles();
  const styles = useStyles();

  const { item, lastUsageDate } = summary;
  const { costText, unitText, countText } = getUnitCostTexts(summary);
  const isUsedToday = lastUsageDate === today;
  const canLogUse = item.trackingMode === 'use' && !isEndStatus(item.status);
  const isStacked = isCompact || (costText?.length ?? 0) > MAX_INLINE_COST_LENGTH;

  const labelParts = [
    item.name,
    costText === null ? t('units.noUses') : `${costText} ${unitText}`,
    countText,
    t(`status.${item.status}`),
    isUsedToday && t('itemRow.usedToday'),
  ];

  return (
    <View style={[styles.container, rowStyles.divider]}>
      {isSelected && <View style={styles.selection} />}
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(item)}
        style={[rowStyles.row, styles.main]}
      >
        {!hasLargeText && <ItemAvatar item={item} photoUri={photoUri} />}
        <View style={isStacked ? rowStyles.stackedText : rowStyles.inlineText}>
          <View style={styles.description}>
            <RowTitle>{item.name}</RowTitle>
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
              {costText === null ? t('units.noUses') : unitText}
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
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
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
  main: { flex: 1 },
  description: { flexShrink: 1, gap: 3 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  inlineCost: { alignItems: 'flex-end', maxWidth: 112 },
  chevron: { width: sizes.touchTarget, alignItems: 'center' },
}));

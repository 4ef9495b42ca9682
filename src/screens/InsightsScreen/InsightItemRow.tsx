import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { playSuccessHaptic } from '@/components/haptics';
import { ItemAvatar } from '@/components/ItemAvatar';
import { LogUseButton } from '@/components/LogUseButton';
import { RowTitle } from '@/components/RowTitle';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useListRowStyles } from '@/components/useListRowStyles';
import type { ItemSummary } from '@/domain/costs';
import { calculateGoalProgress } from '@/domain/goals';
import { getUnusedSinceDate } from '@/domain/insights';
import type { Item } from '@/domain/records';
import { useItemSummary } from '@/hooks/useItemSummaries';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLogUse } from '@/hooks/useLogUse';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppDispatch } from '@/store/hooks';
import { markItemIdle } from '@/store/itemThunks';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

import type { ItemListName } from './useItemLists';

function MarkIdleButton({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const guardDoubleTap = useDoubleTapGuard();

  function markIdle(): void {
    const undo = dispatch(markItemIdle(item));
    playSuccessHaptic();
    showToast({
      message: t('insights.unused.marked', { name: item.name }),
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  return (
    <Button
      label={t('insights.unused.markIdle')}
      accessibilityLabel={t('insights.unused.markNamedIdle', { name: item.name })}
      variant="secondary"
      size="small"
      onPress={guardDoubleTap(markIdle)}
      style={{ flexShrink: 1 }}
    />
  );
}

interface InsightItemRowProps {
  itemId: string;
  listName: ItemListName;
}

export function InsightItemRow({ itemId, listName }: InsightItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const { isCompact, hasLargeText } = useLayout();
  const rowStyles = useListRowStyles();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const logUse = useLogUse();
  const getPhotoUri = usePhotoUri();
  const summary = useItemSummary(itemId);
  if (!summary) return null;

  const { item, costs, lastUsageDate } = summary;
  const goal = listName === 'goals' ? calculateGoalProgress(item, costs, today) : null;

  function describeItem(summary: ItemSummary): string {
    if (goal?.isReached) return t('goal.reached');
    if (goal) {
      const remaining = t(`insights.goals.${item.trackingMode}`, { count: goal.remainingCount });
      return `${formatPercent(goal.ratio)} · ${remaining}`;
    }
    const date = formatDate(getUnusedSinceDate(summary));
    return t(lastUsageDate ? 'insights.unused.lastUsed' : 'insights.unused.added', { date });
  }

  const description = describeItem(summary);
  const isStacked = isCompact && listName === 'unused';
  return (
    <View style={[styles.container, rowStyles.divider, isStacked && styles.stackedContainer]}>
      <Touchable
        label={`${item.name}, ${description}`}
        onPress={() => navigation.navigate('ItemDetail', { itemId })}
        style={[rowStyles.row, !isStacked && styles.flexible]}
      >
        {!hasLargeText && <ItemAvatar item={item} photoUri={getPhotoUri(item)} />}
        <View style={rowStyles.text}>
          <RowTitle>{item.name}</RowTitle>
          <AppText variant="caption" color="onSurfaceMuted">
            {description}
          </AppText>
          {goal && (
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${goal.ratio * 100}%` }]} />
            </View>
          )}
        </View>
      </Touchable>
      <View style={[styles.actions, !isCompact && styles.inlineActions]}>
        {listName === 'unused' && <MarkIdleButton item={item} />}
        {item.trackingMode === 'use' && (
          <LogUseButton
            itemName={item.name}
            isUsedToday={lastUsageDate === today}
            onPress={() => logUse(item)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  stackedContainer: { flexDirection: 'column', alignItems: 'stretch', paddingBottom: spacing.md },
  flexible: { flex: 1 },
  track: { marginTop: 3, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  fill: { height: 4, borderRadius: radii.full, backgroundColor: colors.success },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // A long label wraps inside its button and leaves the name its room.
  inlineActions: { maxWidth: '48%' },
}));

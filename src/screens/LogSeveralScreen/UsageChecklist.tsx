import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { NoMatchingItems } from '@/components/NoMatchingItems';
import { ListScreen } from '@/components/screen/ListScreen';
import { TopBar } from '@/components/screen/TopBar';
import { StateMessage } from '@/components/StateMessage';
import { listCategories } from '@/domain/categories';
import { listLoggableItems } from '@/domain/dailyUsage';
import type { CalendarDate } from '@/domain/records';
import { matchesSearchTerms, parseSearchTerms } from '@/domain/search';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useSortedSummaries } from '@/hooks/useSortedSummaries';
import { useToday } from '@/hooks/useToday';
import { useRelativeDate } from '@/i18n/useRelativeDate';
import { useAppSelector } from '@/store/hooks';
import { selectDailyUsage, selectPerUseItems } from '@/store/usageSelectors';
import { spacing } from '@/themes/tokens';

import { DaySelector } from './DaySelector';
import { ItemFilterBar, type LoggingFilter } from './ItemFilterBar';
import { RemovalSheet } from './RemovalSheet';
import { UsageCheckRow } from './UsageCheckRow';
import { useUsageToggle } from './useUsageToggle';

const EMPTY_FILTER: LoggingFilter = { query: '', category: null };

export function UsageChecklist({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatRelativeDate = useRelativeDate(today);
  const getPhotoUri = usePhotoUri();
  // The day selector gives way to the keyboard, which would otherwise cover the search results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // Null stands for today, so that the selection follows the date past midnight.
  const [earlierDate, setEarlierDate] = useState<CalendarDate | null>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const date = earlierDate ?? today;

  const summaries = useSortedSummaries('lastUsed');
  const perUseItems = useAppSelector(selectPerUseItems);
  const usage = useAppSelector((state) => selectDailyUsage(state, date));
  const { toggleUsage, pendingRemoval, removeUsage, cancelRemoval } = useUsageToggle(date);
  const categories = useMemo(() => listCategories(perUseItems), [perUseItems]);
  const loggable = useMemo(
    () => listLoggableItems(summaries, { date, today, usage }),
    [summaries, date, today, usage],
  );
  const terms = parseSearchTerms(filter.query);
  const rows = loggable.filter(
    ({ item }) =>
      (filter.category === null || item.category === filter.category) &&
      matchesSearchTerms(item, terms),
  );

  const day = formatRelativeDate(date);
  return (
    <>
      <ListScreen
        topBar={<TopBar title={t('items.logSeveral')} onBack={onClose} />}
        hero={
          !isKeyboardVisible && (
            <DaySelector
              date={date}
              onSelect={(nextDate) => setEarlierDate(nextDate === today ? null : nextDate)}
            />
          )
        }
        panelHeader={
          !isKeyboardVisible && (
            <AppText variant="caption" color="onSurfaceMuted" style={styles.hint}>
              {t('logSeveral.hint')}
            </AppText>
          )
        }
        pinnedBar={<ItemFilterBar filter={filter} categories={categories} onChange={setFilter} />}
        rows={rows}
        getRowKey={({ item }) => item.id}
        renderRow={(summary) => (
          <UsageCheckRow
            summary={summary}
            photoUri={getPhotoUri(summary.item)}
            usageRecords={usage.get(summary.item.id)}
            onToggle={toggleUsage}
          />
        )}
        emptyState={
          loggable.length === 0 ? (
            <StateMessage
              icon="calendar-remove-outline"
              title={t('logSeveral.noneOwned.title')}
              message={t('logSeveral.noneOwned.message')}
            />
          ) : (
            <NoMatchingItems onClearFilter={() => setFilter(EMPTY_FILTER)} />
          )
        }
        footer={
          <>
            <AppText
              variant="label"
              color="onSurfaceMuted"
              align="center"
              accessibilityLiveRegion="polite"
            >
              {usage.size === 0
                ? t('logSeveral.countNone', { day })
                : t('logSeveral.count', { day, count: usage.size })}
            </AppText>
            <Button label={t('common.done')} onPress={onClose} />
          </>
        }
      />
      {pendingRemoval && (
        <RemovalSheet removal={pendingRemoval} onConfirm={removeUsage} onCancel={cancelRemoval} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: spacing.md } });

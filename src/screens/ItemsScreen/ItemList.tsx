import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { CurrencyTabs } from '@/components/CurrencyTabs';
import { ItemRow } from '@/components/ItemRow';
import { NoMatchingItems } from '@/components/NoMatchingItems';
import { ListScreen } from '@/components/screen/ListScreen';
import type { Item } from '@/domain/records';
import { useLogUse } from '@/hooks/useLogUse';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useSelectedCurrency } from '@/hooks/useSelectedCurrency';
import { useSortedSummaries } from '@/hooks/useSortedSummaries';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { selectItemCurrencies } from '@/store/itemSelectors';
import { spacing } from '@/themes/tokens';

import { FilterBar } from './FilterBar';
import { buildListRows, EMPTY_FILTER, filterSummaries, type ListRow } from './itemFilter';
import { ItemTotals } from './ItemTotals';
import { ListToolbar } from './ListToolbar';
import { MonthlySpend } from './MonthlySpend';
import { useItemFilter } from './useItemFilter';

interface ItemListProps {
  selectedItemId?: string;
  /** Must be stable, or every row re-renders with the list. */
  onOpenItem(item: Item): void;
}

export function ItemList({ selectedItemId, onOpenItem }: ItemListProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const logUse = useLogUse();
  const getPhotoUri = usePhotoUri();
  const sortOrder = useAppSelector((state) => state.preferences.sortOrder);
  const summaries = useSortedSummaries(sortOrder);
  const currencySelection = useSelectedCurrency(useAppSelector(selectItemCurrencies));
  const currency = currencySelection.selectedCurrency;
  const filterState = useItemFilter(currency);
  // The totals give way to the keyboard, which would otherwise cover the search results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isKeyboardOverResults = isKeyboardVisible && filterState.isSearchOpen;

  const filtered = useMemo(
    () => filterSummaries(summaries, currency, filterState.filter),
    [summaries, currency, filterState.filter],
  );
  const rows = useMemo(() => buildListRows(filtered, sortOrder), [filtered, sortOrder]);

  function renderRow(row: ListRow): ReactNode {
    if (typeof row === 'string') {
      return (
        <AppText variant="overline" color="onSurfaceMuted" role="heading" style={styles.heading}>
          {row === 'otherCurrencies' ? t('items.otherCurrencies') : t(`units.${row}.mode`)}
        </AppText>
      );
    }
    return (
      <ItemRow
        summary={row}
        photoUri={getPhotoUri(row.item)}
        today={today}
        isSelected={row.item.id === selectedItemId}
        onPress={onOpenItem}
        onLogUse={logUse}
      />
    );
  }

  return (
    <ListScreen
      isTabRoot
      hero={
        !isKeyboardOverResults && (
          <>
            <CurrencyTabs {...currencySelection} />
            <ItemTotals summaries={filtered.matches} currency={currency} />
            <MonthlySpend currency={currency} />
          </>
        )
      }
      panelHeader={<ListToolbar sortOrder={sortOrder} />}
      pinnedBar={<FilterBar {...filterState} />}
      rows={rows}
      getRowKey={(row) => (typeof row === 'string' ? row : row.item.id)}
      getRowType={(row) => typeof row}
      renderRow={renderRow}
      emptyState={<NoMatchingItems onClearFilter={() => filterState.setFilter(EMPTY_FILTER)} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});

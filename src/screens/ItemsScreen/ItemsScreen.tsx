import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { SplitView } from '@/components/screen/SplitView';
import { useHasOpenSheet } from '@/components/sheet/SheetProvider';
import type { Item } from '@/domain/records';
import { useSelectedCurrency } from '@/hooks/useSelectedCurrency';
import { useSortedSummaries } from '@/hooks/useSortedSummaries';
import { ItemDetail } from '@/screens/ItemDetailScreen/ItemDetail';
import { useAppSelector } from '@/store/hooks';
import { selectItemCurrencies, selectItems } from '@/store/itemSelectors';
import { useLayout } from '@/themes/LayoutContext';

import { EmptyItems } from './EmptyItems';
import { ItemList } from './ItemList';

/** The detail pane shows the tapped item, and at first the top one of the selected currency. */
function ListWithDetail(): ReactNode {
  const summaries = useSortedSummaries(useAppSelector((state) => state.preferences.sortOrder));
  const { selectedCurrency } = useSelectedCurrency(useAppSelector(selectItemCurrencies));
  const [selection, setSelection] = useState({ itemId: '', currencyTab: selectedCurrency });
  const showItem = useCallback(
    (item: Item) => setSelection((current) => ({ ...current, itemId: item.id })),
    [],
  );

  const summary =
    summaries.find(
      ({ item }) => item.id === selection.itemId && selection.currencyTab === selectedCurrency,
    ) ?? summaries.find(({ item }) => item.currency === selectedCurrency);
  // The top item is remembered too, so that the pane stays on it when the order changes.
  if (
    summary &&
    (summary.item.id !== selection.itemId || selectedCurrency !== selection.currencyTab)
  ) {
    setSelection({ itemId: summary.item.id, currencyTab: selectedCurrency });
  }

  return (
    <SplitView sidePane={<ItemList selectedItemId={summary?.item.id} onOpenItem={showItem} />}>
      {summary && <ItemDetail key={summary.item.id} summary={summary} />}
    </SplitView>
  );
}

/** Follows the window except while a sheet is open, whose typed text a new layout would discard. */
function useHasTwoPanes(): boolean {
  const { isWide } = useLayout();
  const hasOpenSheet = useHasOpenSheet();
  const [hasTwoPanes, setHasTwoPanes] = useState(isWide);
  if (hasTwoPanes !== isWide && !hasOpenSheet) setHasTwoPanes(isWide);
  return hasTwoPanes;
}

export function ItemsScreen(): ReactNode {
  const navigation = useNavigation();
  const hasTwoPanes = useHasTwoPanes();
  const hasItems = useAppSelector((state) => selectItems(state).length > 0);
  const openItem = useCallback(
    (item: Item) => navigation.navigate('ItemDetail', { itemId: item.id }),
    [navigation],
  );

  if (!hasItems) return <EmptyItems />;
  return hasTwoPanes ? <ListWithDetail /> : <ItemList onOpenItem={openItem} />;
}

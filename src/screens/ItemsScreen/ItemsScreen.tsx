import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { SplitView } from '@/components/screen/SplitView';
import type { Item } from '@/domain/records';
import { useSelectedCurrency } from '@/hooks/useSelectedCurrency';
import { useSortedSummaries } from '@/hooks/useSortedSummaries';
import { ItemDetail } from '@/screens/ItemDetailScreen/ItemDetail';
import { useAppSelector } from '@/store/hooks';
import { selectItemCurrencies, selectItems } from '@/store/itemSelectors';
import { useLayout } from '@/themes/LayoutContext';

import { EmptyItems } from './EmptyItems';
import { ItemList } from './ItemList';

/** The detail pane shows the tapped item, and until then the first of the selected currency. */
function ListWithDetail(): ReactNode {
  const summaries = useSortedSummaries(useAppSelector((state) => state.preferences.sortOrder));
  const { selectedCurrency } = useSelectedCurrency(useAppSelector(selectItemCurrencies));
  const [tappedItemId, setTappedItemId] = useState<string | null>(null);
  const showItem = useCallback((item: Item) => setTappedItemId(item.id), []);
  const summary =
    summaries.find(({ item }) => item.id === tappedItemId) ??
    summaries.find(({ item }) => item.currency === selectedCurrency);
  return (
    <SplitView sidePane={<ItemList selectedItemId={summary?.item.id} onOpenItem={showItem} />}>
      {summary && <ItemDetail key={summary.item.id} summary={summary} />}
    </SplitView>
  );
}

export function ItemsScreen(): ReactNode {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const hasItems = useAppSelector((state) => selectItems(state).length > 0);
  const openItem = useCallback(
    (item: Item) => navigation.navigate('ItemDetail', { itemId: item.id }),
    [navigation],
  );

  if (!hasItems) return <EmptyItems />;
  return isWide ? <ListWithDetail /> : <ItemList onOpenItem={openItem} />;
}

import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import { StateMessage } from '@/components/StateMessage';
import type { Item } from '@/domain/records';
import { useItemSummary } from '@/hooks/useItemSummaries';
import { ItemDetail } from '@/screens/ItemDetailScreen/ItemDetail';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/itemSelectors';
import { useLayout } from '@/themes/LayoutContext';

import { EmptyItems } from './EmptyItems';
import { ItemList } from './ItemList';

function ListWithDetail(): ReactNode {
  const { t } = useTranslation();
  const [selectedItemId, setSelectedItemId] = useState('');
  const summary = useItemSummary(selectedItemId);
  const selectItem = useCallback((item: Item) => setSelectedItemId(item.id), []);
  return (
    <SplitView sidePane={<ItemList selectedItemId={selectedItemId} onOpenItem={selectItem} />}>
      {summary ? (
        <ItemDetail key={selectedItemId} summary={summary} />
      ) : (
        <Screen>
          <StateMessage
            icon="gesture-tap"
            title={t('items.noSelection.title')}
            message={t('items.noSelection.message')}
          />
        </Screen>
      )}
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

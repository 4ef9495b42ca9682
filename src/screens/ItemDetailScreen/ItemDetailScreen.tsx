import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { useItemSummary } from '@/hooks/useItemSummaries';
import type { ScreenProps } from '@/routes';

import { ItemDetail } from './ItemDetail';

export function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>): ReactNode {
  const summary = useItemSummary(route.params.itemId);
  if (!summary) return <MissingRecordScreen onBack={navigation.goBack} />;
  return <ItemDetail key={summary.item.id} summary={summary} onBack={navigation.goBack} />;
}

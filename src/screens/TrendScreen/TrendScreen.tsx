import { useLayoutEffect, type ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { useItemSummary } from '@/hooks/useItemSummaries';
import type { ScreenProps } from '@/routes';

import { ItemTrend } from './ItemTrend';

export function TrendScreen({ navigation, route }: ScreenProps<'Trend'>): ReactNode {
  const summary = useItemSummary(route.params.itemId);

  // From iOS 26 a swipe anywhere goes back, which would take a drag across the chart.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (!summary) return <MissingRecordScreen onBack={navigation.goBack} />;
  return <ItemTrend key={summary.item.id} summary={summary} onBack={navigation.goBack} />;
}

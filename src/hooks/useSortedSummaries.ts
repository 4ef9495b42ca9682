import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { ItemSummary } from '@/domain/costs';
import { sortSummaries, type SortOrder } from '@/domain/itemOrder';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { selectItemsByName } from '@/store/itemSelectors';

import { useItemSummaries } from './useItemSummaries';
import { useToday } from './useToday';

function getSortedIndexes(summaries: readonly ItemSummary[], sortOrder: SortOrder): number[] {
  const indexes = new Map(summaries.map((summary, index) => [summary, index]));
  return sortSummaries(summaries, sortOrder).flatMap((summary) => indexes.get(summary) ?? []);
}

/**
 * Current summaries in `sortOrder`. Logging a use does not reorder them until the screen is next
 * focused, so that rows never move under the user's finger.
 */
export function useSortedSummaries(sortOrder: SortOrder): readonly ItemSummary[] {
  const summaries = useItemSummaries();
  const { locale } = useFormatters();
  const items = useAppSelector((state) => selectItemsByName(state, locale));
  const [focusCount, setFocusCount] = useState(0);
  useFocusEffect(useCallback(() => setFocusCount((count) => count + 1), []));

  const orderKey = `${sortOrder}/${useToday()}/${focusCount}`;
  const [order, setOrder] = useState(() => ({
    orderKey,
    items,
    indexes: getSortedIndexes(summaries, sortOrder),
  }));
  if (order.orderKey !== orderKey || order.items !== items) {
    setOrder({ orderKey, items, indexes: getSortedIndexes(summaries, sortOrder) });
  }

  return useMemo(
    () => order.indexes.flatMap((index) => summaries[index] ?? []),
    [order, summaries],
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { ItemSummary } from '@/domain/costs';
import { listItemsNearGoal, listUnusedItems } from '@/domain/insights';
import type { CalendarDate, CurrencyCode } from '@/domain/records';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/itemSelectors';

export type ItemListName = 'goals' | 'unused';
export type ItemLists = Record<ItemListName, readonly string[]>;

function buildItemLists(summaries: readonly ItemSummary[], today: CalendarDate): ItemLists {
  return {
    goals: listItemsNearGoal(summaries).map(({ item }) => item.id),
    unused: listUnusedItems(summaries, today).map(({ item }) => item.id),
  };
}

/**
 * The ids of the items near a goal and of the unused items. Logging a use does not change them
 * until the screen is next focused, so that rows never move under the user's finger.
 */
export function useItemLists(summaries: readonly ItemSummary[], currency: CurrencyCode): ItemLists {
  const today = useToday();
  const items = useAppSelector(selectItems);
  const [focusCount, setFocusCount] = useState(0);
  useFocusEffect(useCallback(() => setFocusCount((count) => count + 1), []));

  const key = `${currency}/${today}/${focusCount}`;
  const [snapshot, setSnapshot] = useState(() => ({
    key,
    items,
    lists: buildItemLists(summaries, today),
  }));
  if (snapshot.key !== key || snapshot.items !== items) {
    setSnapshot({ key, items, lists: buildItemLists(summaries, today) });
  }
  return snapshot.lists;
}

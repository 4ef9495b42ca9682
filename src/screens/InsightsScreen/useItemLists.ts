import type { ItemSummary } from '@/domain/costs';
import { listItemsNearGoal, listUnusedItems } from '@/domain/insights';
import type { CalendarDate, CurrencyCode } from '@/domain/records';
import { useFocusSnapshot } from '@/hooks/useFocusSnapshot';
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

/** The ids of the items near a goal and of the unused items, as of the last focus. */
export function useItemLists(summaries: readonly ItemSummary[], currency: CurrencyCode): ItemLists {
  const today = useToday();
  const items = useAppSelector(selectItems);
  return useFocusSnapshot(() => buildItemLists(summaries, today), [currency, today, items]);
}

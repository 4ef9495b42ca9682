import type { ItemSummary } from '@/domain/costs';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { selectItemSummaries, selectItemSummary } from '@/store/itemSelectors';

import { useToday } from './useToday';

/** Every item with today's costs, in name order. */
export function useItemSummaries(): readonly ItemSummary[] {
  const { locale } = useFormatters();
  const today = useToday();
  return useAppSelector((state) => selectItemSummaries(state, locale, today));
}

/** Undefined when the item is deleted or unknown. */
export function useItemSummary(itemId: string): ItemSummary | undefined {
  const today = useToday();
  return useAppSelector((state) => selectItemSummary(state, itemId, today));
}

import { useMemo } from 'react';

import type { ItemSummary } from '@/domain/costs';
import { sortSummaries, type SortOrder } from '@/domain/itemOrder';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { selectItemsByName } from '@/store/itemSelectors';

import { useFocusSnapshot } from './useFocusSnapshot';
import { useItemSummaries } from './useItemSummaries';
import { useToday } from './useToday';

function getSortedIndexes(summaries: readonly ItemSummary[], sortOrder: SortOrder): number[] {
  const indexes = new Map(summaries.map((summary, index) => [summary, index]));
  return sortSummaries(summaries, sortOrder).flatMap((summary) => indexes.get(summary) ?? []);
}

/** Current summaries in `sortOrder`. Logging a use reorders them only on the next focus. */
export function useSortedSummaries(sortOrder: SortOrder): readonly ItemSummary[] {
  const summaries = useItemSummaries();
  const { locale } = useFormatters();
  const items = useAppSelector((state) => selectItemsByName(state, locale));
  const today = useToday();
  const sortedIndexes = useFocusSnapshot(
    () => getSortedIndexes(summaries, sortOrder),
    [sortOrder, today, items],
  );
  return useMemo(
    () => sortedIndexes.flatMap((index) => summaries[index] ?? []),
    [sortedIndexes, summaries],
  );
}

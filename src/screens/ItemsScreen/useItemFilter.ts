import { useMemo, useState } from 'react';

import { listCategories } from '@/domain/categories';
import { ITEM_STATUSES, type CurrencyCode, type ItemStatus } from '@/domain/records';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/itemSelectors';

import { EMPTY_FILTER, type ItemFilter } from './itemFilter';

export interface ItemFilterState {
  filter: ItemFilter;
  setFilter(filter: ItemFilter): void;
  isSearchOpen: boolean;
  setIsSearchOpen(isOpen: boolean): void;
  /** The values that the items of the currency have. */
  statuses: ItemStatus[];
  categories: string[];
}

export function useItemFilter(currency: CurrencyCode): ItemFilterState {
  const items = useAppSelector(selectItems);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  // A filter must not hide an item that was just added.
  const [itemCount, setItemCount] = useState(items.length);
  if (items.length !== itemCount) {
    setItemCount(items.length);
    if (items.length > itemCount) setFilter(EMPTY_FILTER);
  }

  const { statuses, categories } = useMemo(() => {
    const currencyItems = items.filter((item) => item.currency === currency);
    return {
      statuses: ITEM_STATUSES.filter((status) =>
        currencyItems.some((item) => item.status === status),
      ),
      categories: listCategories(currencyItems),
    };
  }, [items, currency]);

  // A choice is cleared when its chip disappears.
  const status = statuses.find((candidate) => candidate === filter.status) ?? null;
  const category = categories.find((candidate) => candidate === filter.category) ?? null;
  if (status !== filter.status || category !== filter.category)
    setFilter({ ...filter, status, category });

  return { filter, setFilter, isSearchOpen, setIsSearchOpen, statuses, categories };
}

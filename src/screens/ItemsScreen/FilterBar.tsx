import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { SearchField } from '@/components/SearchField';

import type { ItemFilterState } from './useItemFilter';

export function FilterBar({
  filter,
  setFilter,
  isSearchOpen,
  setIsSearchOpen,
  statuses,
  categories,
}: ItemFilterState): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {isSearchOpen && (
        <SearchField
          label={t('items.search')}
          query={filter.query}
          autoFocus
          onChange={(query) => setFilter({ ...filter, query })}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
      <ChipRow isScrollable>
        {!isSearchOpen && (
          <Chip
            label={t('items.search')}
            icon="magnify"
            isLabelHidden
            onPress={() => setIsSearchOpen(true)}
          />
        )}
        <Chip
          label={t('common.all')}
          role="checkbox"
          isSelected={filter.status === null && filter.category === null}
          onPress={() => setFilter({ ...filter, status: null, category: null })}
        />
        {statuses.map((status) => (
          <Chip
            key={status}
            label={t(`status.${status}`)}
            role="checkbox"
            isSelected={status === filter.status}
            onPress={() =>
              setFilter({ ...filter, status: status === filter.status ? null : status })
            }
          />
        ))}
        {categories.map((category) => (
          <Chip
            key={category}
            label={category}
            role="checkbox"
            isSelected={category === filter.category}
            onPress={() =>
              setFilter({ ...filter, category: category === filter.category ? null : category })
            }
          />
        ))}
      </ChipRow>
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { SearchField } from '@/components/SearchField';
import { spacing } from '@/themes/tokens';

export interface LoggingFilter {
  query: string;
  category: string | null;
}

interface ItemFilterBarProps {
  filter: LoggingFilter;
  categories: readonly string[];
  onChange(filter: LoggingFilter): void;
}

export function ItemFilterBar({ filter, categories, onChange }: ItemFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('items.search')}
        query={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      {categories.length > 0 && (
        <ChipRow isScrollable>
          {[null, ...categories].map((category) => (
            <Chip
              key={category ?? ''}
              label={category ?? t('common.all')}
              role="radio"
              isSelected={category === filter.category}
              onPress={() => onChange({ ...filter, category })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: spacing.xs, paddingTop: 6 } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OutlinedCard } from '@/components/OutlinedCard';
import { SplitRow } from '@/components/SplitRow';
import type { Item } from '@/domain/records';

import { CellValue } from './CellValue';
import { ItemChoiceRow } from './ItemChoiceRow';
import type { ComparisonRow } from './useComparisonRows';

interface ComparisonListProps {
  items: readonly Item[];
  rows: readonly ComparisonRow[];
  onRemove(item: Item): void;
}

/** One card per figure, for when the table's columns would cut an amount off. */
export function ComparisonList({ items, rows, onRemove }: ComparisonListProps): ReactNode {
  return (
    <>
      <View>
        {items.map((item) => (
          <ItemChoiceRow key={item.id} item={item} action="remove" onPress={onRemove} />
        ))}
      </View>
      {rows.map(({ label, cells, accessibilityLabel }) => (
        <OutlinedCard key={label} accessible role="group" aria-label={accessibilityLabel}>
          <AppText variant="overline" color="onSurfaceMuted">
            {label}
          </AppText>
          {cells.map((cell) => (
            <SplitRow key={cell.item.id}>
              <AppText numberOfLines={2} style={styles.name}>
                {cell.item.name}
              </AppText>
              <CellValue cell={cell} />
            </SplitRow>
          ))}
        </OutlinedCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });

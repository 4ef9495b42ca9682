import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ItemAvatar } from '@/components/ItemAvatar';
import { Touchable } from '@/components/Touchable';
import { MAX_COMPARED_COUNT } from '@/domain/comparison';
import type { Item } from '@/domain/records';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { createStyles } from '@/themes/ThemeContext';
import { radii, sizes, spacing } from '@/themes/tokens';

import { CellValue } from './CellValue';
import type { ComparisonRow } from './useComparisonRows';

export const LABEL_COLUMN_WIDTH = 76;

interface ComparisonTableProps {
  items: readonly Item[];
  rows: readonly ComparisonRow[];
  onRemove(item: Item): void;
}

/** One column per item. */
export function ComparisonTable({ items, rows, onRemove }: ComparisonTableProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPhotoUri = usePhotoUri();
  return (
    <View>
      <View style={[styles.row, styles.headerRow]}>
        {items.map((item) => (
          <Touchable
            key={item.id}
            label={t('compare.remove', { name: item.name })}
            onPress={() => onRemove(item)}
            style={styles.cell}
          >
            <ItemAvatar item={item} photoUri={getPhotoUri(item)} />
            <View style={styles.removeMark}>
              <Icon name="close" size={12} />
            </View>
            <AppText
              variant="labelStrong"
              align="right"
              numberOfLines={3}
              shrinkFactor={items.length === MAX_COMPARED_COUNT ? 0.9 : 1}
              style={styles.name}
            >
              {item.name}
            </AppText>
          </Touchable>
        ))}
      </View>
      {rows.map(({ label, cells, accessibilityLabel }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={accessibilityLabel}
          style={styles.row}
        >
          <AppText variant="caption" color="onSurfaceMuted" style={styles.label}>
            {label}
          </AppText>
          {cells.map((cell) => (
            <View key={cell.item.id} style={styles.cell}>
              <CellValue cell={cell} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceMuted,
  },
  headerRow: {
    alignItems: 'stretch',
    paddingLeft: LABEL_COLUMN_WIDTH,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  label: { width: LABEL_COLUMN_WIDTH },
  cell: { flex: 1, alignItems: 'flex-end' },
  name: { maxWidth: '100%', marginTop: 6, paddingLeft: spacing.sm },
  removeMark: {
    position: 'absolute',
    top: -5,
    right: -6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surfaceMuted,
  },
}));

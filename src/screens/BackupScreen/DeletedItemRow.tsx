import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckCircle } from '@/components/CheckCircle';
import { ItemAvatar } from '@/components/ItemAvatar';
import { Touchable } from '@/components/Touchable';
import { useListRowStyles } from '@/components/useListRowStyles';
import type { Item } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';
import { spacing } from '@/themes/tokens';

interface DeletedItemRowProps {
  item: Item;
  isSelected: boolean;
  onPress(): void;
}

export function DeletedItemRow({ item, isSelected, onPress }: DeletedItemRowProps): ReactNode {
  const { formatAmount, formatDate } = useFormatters();
  const { hasLargeText } = useLayout();
  const rowStyles = useListRowStyles();
  const details = [formatAmount(item.price, item.currency), formatDate(item.purchaseDate)];
  return (
    <Touchable
      label={[item.name, ...details].join(', ')}
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[rowStyles.row, styles.row]}
    >
      {!hasLargeText && <ItemAvatar item={item} />}
      <View style={styles.text}>
        <AppText variant="strong">{item.name}</AppText>
        <AppText variant="caption" color="onSurfaceMuted">
          {details.join(' · ')}
        </AppText>
      </View>
      <CheckCircle isChecked={isSelected} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  text: { flex: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ItemAvatar } from '@/components/ItemAvatar';
import { RowTitle } from '@/components/RowTitle';
import { Touchable } from '@/components/Touchable';
import type { Item } from '@/domain/records';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';
import { spacing } from '@/themes/tokens';

interface ItemChoiceRowProps {
  item: Item;
  action: 'add' | 'remove';
  onPress(item: Item): void;
}

export function ItemChoiceRow({ item, action, onPress }: ItemChoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { hasLargeText } = useLayout();
  const getPhotoUri = usePhotoUri();
  const details = [item.category, formatAmount(item.price, item.currency)];
  return (
    <Touchable
      label={t(action === 'add' ? 'compare.addNamed' : 'compare.remove', { name: item.name })}
      onPress={() => onPress(item)}
      style={styles.row}
    >
      {!hasLargeText && <ItemAvatar item={item} photoUri={getPhotoUri(item)} />}
      <View style={styles.text}>
        <RowTitle>{item.name}</RowTitle>
        <AppText variant="caption" color="onSurfaceMuted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Icon
        name={action === 'add' ? 'plus-circle-outline' : 'close'}
        color={action === 'add' ? 'primary' : 'onSurfaceMuted'}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** The action of a screen that is empty until there is an item. */
export function AddItemButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('items.empty.add')}
      icon="plus"
      onPress={() => navigation.navigate('ItemEditor')}
    />
  );
}

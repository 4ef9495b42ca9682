import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Section';
import { ChoiceSheet } from '@/components/sheet/ChoiceSheet';
import { SplitRow } from '@/components/SplitRow';
import { TextButton } from '@/components/TextButton';
import { SORT_ORDERS, type SortOrder } from '@/domain/itemOrder';
import { useAppDispatch } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

export function ListToolbar({ sortOrder }: { sortOrder: SortOrder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  return (
    <Section
      title={t('items.title')}
      accessory={
        <SplitRow style={{ columnGap: 18, flexShrink: 1 }}>
          <TextButton
            label={t('items.logSeveral')}
            icon="calendar-check-outline"
            color="onSurfaceMuted"
            onPress={() => navigation.navigate('LogSeveral')}
          />
          <TextButton
            label={t(`items.sort.${sortOrder}.short`)}
            accessibilityLabel={t('items.sort.current', {
              order: t(`items.sort.${sortOrder}.label`),
            })}
            icon="swap-vertical"
            color="onSurfaceMuted"
            onPress={() => setIsChoosingOrder(true)}
          />
        </SplitRow>
      }
    >
      {isChoosingOrder && (
        <ChoiceSheet
          title={t('items.sort.title')}
          choices={SORT_ORDERS.map((order) => ({
            value: order,
            label: t(`items.sort.${order}.label`),
            description: t(`items.sort.${order}.description`),
          }))}
          value={sortOrder}
          onSelect={(order) => dispatch(preferencesChanged({ sortOrder: order }))}
          onClose={() => setIsChoosingOrder(false)}
        />
      )}
    </Section>
  );
}

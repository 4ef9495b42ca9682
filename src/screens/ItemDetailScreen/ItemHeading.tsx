import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ItemAvatar } from '@/components/ItemAvatar';
import type { ItemSummary } from '@/domain/costs';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';
import { spacing } from '@/themes/tokens';

import { StatusSheet } from './StatusSheet';

// A longer name needs the whole width, so the status moves beneath it.
const MAX_INLINE_NAME_LENGTH = 30;

export function ItemHeading({ summary }: { summary: ItemSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getPhotoUri = usePhotoUri();
  const [isChangingStatus, setIsChangingStatus] = useState(false);
  const { item } = summary;
  const { isCompact, hasLargeText } = useLayout();
  const isStacked = isCompact || item.name.length > MAX_INLINE_NAME_LENGTH;
  const date = formatDate(item.purchaseDate);
  const status = t(`status.${item.status}`);

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <View style={[styles.row, isStacked ? styles.fullWidth : styles.flexible]}>
        {!hasLargeText && <ItemAvatar item={item} photoUri={getPhotoUri(item)} />}
        <View style={styles.flexible}>
          <AppText variant="subtitle" role="heading">
            {item.name}
          </AppText>
          <AppText variant="caption" color="onGradient">
            {item.category
              ? t('detail.categoryBought', { category: item.category, date })
              : t('detail.bought', { date })}
          </AppText>
        </View>
      </View>
      <Chip
        label={status}
        accessibilityLabel={t('statusSheet.open', { status })}
        trailingIcon="chevron-down"
        isOnGradient
        onPress={() => setIsChangingStatus(true)}
      />
      {isChangingStatus && <StatusSheet item={item} onClose={() => setIsChangingStatus(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { alignItems: 'flex-start', gap: spacing.xs },
  flexible: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
});

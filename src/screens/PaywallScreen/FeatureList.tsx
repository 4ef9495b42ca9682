import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { spacing } from '@/themes/tokens';

const FEATURES = [
  { name: 'photos', icon: 'camera-outline' },
  { name: 'trends', icon: 'chart-line' },
  { name: 'compare', icon: 'scale-balance' },
  { name: 'widgets', icon: 'widgets-outline' },
  { name: 'export', icon: 'tray-arrow-up' },
] as const;

export function FeatureList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} role="listitem" style={styles.feature}>
          <Icon name={icon} color="headline" />
          <AppText variant="input">{t(`plus.features.${name}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

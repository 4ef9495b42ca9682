import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/themes/tokens';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface TopBarProps {
  title?: string;
  onBack?(): void;
  /** Shows a cross instead of the back arrow. */
  onClose?(): void;
  /** Icon buttons at the trailing end. */
  children?: ReactNode;
}

export function TopBar({ title, onBack, onClose, children }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && <IconButton label={t('common.back')} icon="chevron-left" onPress={onBack} />}
      {onClose && <IconButton label={t('common.close')} icon="close" onPress={onClose} />}
      <View style={styles.title}>
        {title && (
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    minHeight: sizes.topBar,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});

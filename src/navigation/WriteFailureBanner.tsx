import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/store/hooks';
import { createStyles } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

/** While a storage write is failing, shows that above `children`, whichever screen is open. */
export function WriteFailureBanner({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWriteFailing = useAppSelector((state) => state.storageStatus.isWriteFailing);
  return (
    <>
      {isWriteFailing && (
        <View style={[styles.banner, { paddingTop: insets.top }]}>
          <Notice tone="danger" message={t('recovery.writeFailing')} />
        </View>
      )}
      <SafeAreaInsetsContext value={isWriteFailing ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { paddingHorizontal: spacing.sm, backgroundColor: colors.dangerMuted },
}));

import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

// These replace the library's parts, which announce untranslated labels.

export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={t('common.dialog')}
      style={styles.container}
    >
      {children}
    </View>
  );
}

export function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View style={[styles.backdrop, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.md },
  handle: { width: 40, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
}));

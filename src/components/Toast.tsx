import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { radii, sizes, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import { Touchable } from './Touchable';

const VISIBILITY_MS = 5_000;

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export function showToast(content: ToastContent): void {
  Toast.show({ type: 'app', props: content, visibilityTime: VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function ToastCard({ message, isError, action }: ToastContent): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useLayout();

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View style={styles.card}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color="onToast" />
      <SplitRow style={styles.content}>
        <AppText
          variant="label"
          color="onToast"
          style={[styles.message, hasLargeText && styles.fullWidth]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={runAction} style={styles.action}>
            <AppText variant="labelStrong" color="onToast">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </SplitRow>
    </View>
  );
}

// The library only moves a hidden toast off screen, where a screen reader would still find it.
const toastConfig: ToastConfig = {
  app: ({ isVisible, props }) => isVisible && <ToastCard {...(props as ToastContent)} />,
};

/** `isBelowTopBar` keeps a screen's back button reachable while a toast shows. */
export function ToastHost({ isBelowTopBar }: { isBelowTopBar: boolean }): ReactNode {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + (isBelowTopBar ? sizes.topBar : 0);
  return (
    <View style={[styles.host, { top }]}>
      <Toast config={toastConfig} topOffset={spacing.xs} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '92%',
    maxWidth: sizes.readableWidth,
    minHeight: sizes.button,
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderRadius: radii.group,
    backgroundColor: colors.toast,
    boxShadow: `0 10px 24px ${colors.shadow}`,
  },
  content: { flex: 1 },
  message: { flexGrow: 1, flexBasis: 160, paddingVertical: spacing.xs },
  fullWidth: { flexBasis: '100%' },
  action: { justifyContent: 'center', alignItems: 'flex-end' },
}));

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';

import { SheetProvider } from '@/components/sheet/SheetProvider';
import { ToastHost } from '@/components/Toast';
import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { usePhotoCleanup } from '@/hooks/usePhotoCleanup';
import { useReminders } from '@/hooks/useReminders';
import { useWidgets } from '@/hooks/useWidgets';
import type { StackParams } from '@/routes';
import { useTheme } from '@/themes/ThemeContext';

import { linking } from './linking';
import { RootNavigator } from './RootNavigator';
import { WriteFailureBanner } from './WriteFailureBanner';

/** A component of its own, so that these subscriptions never re-render the navigator. */
function BackgroundEffects(): ReactNode {
  useEntitlementRefresh();
  usePhotoCleanup();
  useReminders();
  useWidgets();
  return null;
}

function NavigationToastHost({
  navigationRef,
}: {
  navigationRef: NavigationContainerRef<StackParams>;
}): ReactNode {
  const isAboveTabs = useSyncExternalStore(
    (onChange) => navigationRef.addListener('state', onChange),
    () => navigationRef.isReady() && navigationRef.getRootState()?.index !== 0,
  );
  return <ToastHost isBelowTopBar={isAboveTabs} />;
}

export function AppNavigation(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <SheetProvider>
        <WriteFailureBanner>
          <RootNavigator />
        </WriteFailureBanner>
      </SheetProvider>
      {isReady && <NavigationToastHost navigationRef={navigationRef} />}
      {/* A reminder or a widget that launched the app navigates as soon as this mounts. */}
      {isReady && <BackgroundEffects />}
    </NavigationContainer>
  );
}

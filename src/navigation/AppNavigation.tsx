import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';

import { SheetProvider } from '@/components/sheet/SheetProvider';
import { ToastHost } from '@/components/Toast';
import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { usePhotoCleanup } from '@/hooks/usePhotoCleanup';
import { useReminders } from '@/hooks/useReminders';
import { useWidgets } from '@/hooks/useWidgets';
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

export function AppNavigation(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  return (
    <NavigationContainer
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
      <ToastHost />
      {/* A reminder or a widget that launched the app navigates as soon as this mounts. */}
      {isReady && <BackgroundEffects />}
    </NavigationContainer>
  );
}

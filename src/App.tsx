import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SYSTEM_LANGUAGE } from '@/domain/records';
import { useOpenedStore } from '@/hooks/useOpenedStore';
import { useSettings } from '@/hooks/useSettings';
import { TodayProvider } from '@/hooks/useToday';
import { resolveLocale } from '@/i18n/languages';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { AppNavigation } from '@/navigation/AppNavigation';
import { RecoveryScreen } from '@/screens/RecoveryScreen/RecoveryScreen';
import { NativeComponentsContext, ServicesContext, useServices } from '@/services/ServicesContext';
import type { NativeComponents, Services } from '@/services/types';
import { useAppSelector } from '@/store/hooks';
import type { OpenedStore } from '@/store/openStore';
import type { Appearance } from '@/store/preferencesSlice';
import { SyncProvider } from '@/sync/SyncProvider';
import { fontSources } from '@/themes/fonts';
import { ThemeProvider } from '@/themes/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

interface PresentationProps {
  appearance: Appearance;
  language: string;
  children: ReactNode;
}

function Presentation({ appearance, language, children }: PresentationProps): ReactNode {
  const { deviceLocale, textScale } = useServices();
  return (
    <ThemeProvider appearance={appearance} textScale={textScale}>
      <LocaleProvider locale={resolveLocale(language, deviceLocale)}>{children}</LocaleProvider>
    </ThemeProvider>
  );
}

function MainContent(): ReactNode {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const { language } = useSettings();
  return (
    <Presentation appearance={appearance} language={language}>
      {/* Below the store and sync, which keep running through a render error. */}
      <ErrorBoundary
        renderFallback={(retry) => <RecoveryScreen cause="renderError" onRetry={retry} />}
      >
        <AppNavigation />
      </ErrorBoundary>
    </Presentation>
  );
}

function createQueryClient(): QueryClient {
  // A request made offline fails and is reported, instead of waiting unseen.
  const options = { networkMode: 'always' } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

function StoreRoot({ store, flush }: Pick<OpenedStore, 'store' | 'flush'>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <StoreProvider store={store}>
      <QueryClientProvider client={queryClient}>
        <TodayProvider>
          <SyncProvider flush={flush}>
            <MainContent />
          </SyncProvider>
        </TodayProvider>
      </QueryClientProvider>
    </StoreProvider>
  );
}

/** Keeps the splash screen up until the fonts and the stored data are loaded. */
function Startup(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [storeState, retry] = useOpenedStore();
  // After a font error the app runs with the system font.
  const isLoading = storeState.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (storeState.status === 'failed') {
    return (
      <Presentation appearance="system" language={SYSTEM_LANGUAGE}>
        <RecoveryScreen cause={storeState.error.code} onRetry={retry} />
      </Presentation>
    );
  }
  return <StoreRoot store={storeState.store} flush={storeState.flush} />;
}

export interface AppProps {
  services: Services;
  nativeComponents: NativeComponents;
}

export function App({ services, nativeComponents }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <NativeComponentsContext value={nativeComponents}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <Startup />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </NativeComponentsContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

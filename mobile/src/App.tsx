import './i18n/i18n';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashBoundary } from './components/CrashBoundary';
import { ICON_FONT_ASSETS } from './components/Icon';
import { RootView } from './components/layout/RootView';
import { ToastHost } from './components/ToastHost';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { useLanguagePreference } from './hooks/useLanguage';
import { PushGatewayContext } from './hooks/usePushGateway';
import { SessionGate } from './navigation/SessionGate';
import { NotificationHost } from './screens/alerts/NotificationHost';
import type { PushGateway } from './services/notifications/push-gateway';
import { registerNotificationHandlers } from './services/notifications/system';
import { loadClockQueue } from './store/clock-queue/entries';
import { useAppSelector } from './store/hooks';
import { decideFromNotification } from './store/notifications/decisions';
import { loadStore, type AppStore } from './store/store';
import { ThemeProvider } from './theme/ThemeProvider';
import { FONT_ASSETS } from './theme/typography';

void preventAutoHideAsync();
// At module scope, because the system starts the app without React for a notification's button.
registerNotificationHandlers(decideFromNotification);

interface AppProps {
  /** Without one, alerts show as banners while the app is open. */
  pushGateway?: PushGateway;
}

const AppContent = memo(function AppContent({ pushGateway }: AppProps): ReactNode {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  useLanguagePreference();
  useAppLifecycle();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider appearance={appearance}>
      <StatusBar style="light" />
      <PushGatewayContext value={pushGateway}>
        <CrashBoundary>
          <SessionGate>
            <NotificationHost />
          </SessionGate>
        </CrashBoundary>
      </PushGatewayContext>
      <ToastHost />
    </ThemeProvider>
  );
});

export function App({ pushGateway }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    void loadStore().then((loadedStore) =>
      // With the queue loaded, Home's first frame has the right clock button.
      loadedStore.dispatch(loadClockQueue()).finally(() => setStore(loadedStore)),
    );
  }, []);

  // A browser has to download the fonts, and swaps them in by itself. A phone needs them first.
  const canRenderText = areFontsLoaded || fontError || Platform.OS === 'web';
  if (!store || !canRenderText) return null;
  return (
    <RootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={store}>
          <AppContent pushGateway={pushGateway} />
        </StoreProvider>
      </SafeAreaProvider>
    </RootView>
  );
}

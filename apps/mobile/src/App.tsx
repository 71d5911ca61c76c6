import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MessageHost } from './components/messages/MessageHost';
import { ServicesContext } from './contexts/ServicesContext';
import { StoreContext } from './contexts/StoreContext';
import { ThemeContext } from './contexts/ThemeContext';
import { AppNavigator } from './navigation/AppNavigator';
import { CrashPage } from './pages/failure/CrashPage';
import { StorageFailurePage } from './pages/failure/StorageFailurePage';
import { createStores, type Stores } from './stores/createStores';
import { DARK_THEME, LIGHT_THEME } from './theme/colors';
import { FONT_ASSETS } from './theme/typography';
import type { Services } from './types/services';

type StartupResult = { stores: Stores } | { stores: null; error: unknown };

export function App({ services }: { services: Services }): ReactElement | null {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState(() => startStores(services));
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (!isReady) return;
    services.hideSplashScreen();
    const frame = requestAnimationFrame(() => void startup.stores?.completeStartup());
    return () => cancelAnimationFrame(frame);
  }, [isReady, services, startup]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <ServicesContext value={services}>
            <StatusBar style="auto" />
            {startup.stores ? (
              <StoreContext value={startup.stores}>
                <ErrorBoundary FallbackComponent={CrashPage}>
                  <AppNavigator />
                </ErrorBoundary>
              </StoreContext>
            ) : (
              <StorageFailurePage
                error={startup.error}
                onRetry={() => setStartup(startStores(services))}
              />
            )}
            <MessageHost />
          </ServicesContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function startStores(services: Services): StartupResult {
  try {
    return { stores: createStores(services) };
  } catch (error) {
    console.warn('Failed to open the database.', error);
    return { stores: null, error };
  }
}

const styles = StyleSheet.create({ root: { flex: 1 } });

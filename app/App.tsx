import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppNavigation } from '@/app/navigation/AppNavigation';
import { DatabaseProvider } from '@/app/startup/DatabaseProvider';
import { RecoveryBoundary } from '@/app/startup/RecoveryBoundary';
import { SettingsProvider } from '@/app/startup/SettingsProvider';
import { useBundledFonts } from '@/app/startup/useBundledFonts';
import { ToastView } from '@/components/ToastView';
import { OverlayProvider } from '@/context/OverlayContext';
import { ServicesContext } from '@/context/ServicesContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { ToastProvider } from '@/context/ToastContext';
import type { Services } from '@/services/services';
import { DEFAULT_SETTINGS } from '@/types/settings';

interface AppProps {
  services: Services;
  queryClient: QueryClient;
}

export function App({ services, queryClient }: AppProps): ReactElement | null {
  const areFontsSettled = useBundledFonts();
  if (!areFontsSettled) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            {/* Themes the error screens that appear before the stored settings can be read. */}
            <ThemeProvider settings={DEFAULT_SETTINGS}>
              <ToastProvider>
                <DatabaseProvider>
                  <RecoveryBoundary>
                    <SettingsProvider>
                      <OverlayProvider>
                        <AppNavigation />
                      </OverlayProvider>
                      <ToastView />
                    </SettingsProvider>
                  </RecoveryBoundary>
                </DatabaseProvider>
              </ToastProvider>
            </ThemeProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemedRoot } from '@/components/ThemedRoot';
import { AppearanceProvider } from '@/context/AppearanceContext';
import { ServicesContext } from '@/context/ServicesContext';
import { SessionProvider } from '@/context/SessionContext';
import { ToastProvider } from '@/context/ToastContext';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ErrorScreen } from '@/screens/status/ErrorScreen';
// Evaluated at start-up: on the web it adds the live region, which must exist before its first message.
import '@/services/screenReader';
import type { Services } from '@/services/types';
import { FONT_SOURCES } from '@/theme/fonts';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <AppearanceProvider>
          <ThemedRoot>
            {/* The session stands outside the boundary, so the queue keeps syncing after a screen fails. */}
            <SessionProvider>
              <ErrorBoundary FallbackComponent={ErrorScreen} onError={() => void hideAsync()}>
                <ToastProvider>{(areFontsLoaded || fontError) && <AppNavigation />}</ToastProvider>
              </ErrorBoundary>
            </SessionProvider>
          </ThemedRoot>
        </AppearanceProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

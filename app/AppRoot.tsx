import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ColorProvider } from '@/context/ColorProvider';
import { LayoutProvider } from '@/context/LayoutProvider';
import { LocaleProvider } from '@/context/LocaleProvider';
import type { AppServices } from '@/services/appServices';
import { AppLauncher } from './AppLauncher';
import { FailureScreen } from './screens/FailureScreen';

// Most reads take a few milliseconds. React Query's default timer would paint a skeleton first.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

interface AppRootProps {
  services: AppServices;
}

/** Data changes only through writes, which invalidate it, so queries never expire or retry. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
    },
  });
}

export function AppRoot({ services }: AppRootProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <LocaleProvider services={services}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="auto" />
              <ColorProvider>
                <LayoutProvider>
                  <ErrorBoundary
                    onError={services.hideSplashScreen}
                    fallbackRender={({ error, resetErrorBoundary }) => (
                      <FailureScreen
                        kind="crash"
                        error={error as unknown}
                        onRetry={resetErrorBoundary}
                      />
                    )}
                  >
                    <AppLauncher services={services} />
                  </ErrorBoundary>
                </LayoutProvider>
              </ColorProvider>
            </QueryClientProvider>
          </LocaleProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

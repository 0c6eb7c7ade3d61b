import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountProvider } from './components/app/AccountProvider';
import { ThemedProvider } from './components/app/ThemedProvider';
import { ErrorBoundary } from './components/ui';
import { useAppStart } from './hooks/app/useAppStart';
import { AppNavigation } from './navigation/AppNavigation';
import { createLinkSource } from './navigation/linkSource';
import type { DeviceServices } from './services/device';
import { ServicesContext } from './services/ServicesContext';

/** The splash screen stays up while this renders nothing. */
export function App({ services }: { services: DeviceServices }): ReactElement | null {
  const isReady = useAppStart(services);
  const [linkSource] = useState(() => createLinkSource(services.notifier));
  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemedProvider>
              <ErrorBoundary>
                <AccountProvider>
                  <AppNavigation linkSource={linkSource} />
                </AccountProvider>
              </ErrorBoundary>
            </ThemedProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/Startup/ErrorBoundary';
import { StoreProvider } from './src/components/Startup/StoreProvider';
import { ToastHost } from './src/components/UI/Toast';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/Services';
import { ServicesContext } from './src/services/ServicesContext';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider preload={false}>
            <StoreProvider>
              <ErrorBoundary crashReporter={services.crashReporter}>
                <AppNavigator />
              </ErrorBoundary>
            </StoreProvider>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/Startup/ErrorBoundary';
import { StoreProvider } from './src/components/Startup/StoreProvider';
import { useToastAnnouncements } from './src/hooks/useToastAnnouncements';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/Services';
import { ServicesContext } from './src/services/ServicesContext';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  useToastAnnouncements(services.announceMessage);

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
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

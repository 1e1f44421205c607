import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Toast } from '@/components/ui/toast';
import { ServicesContext, type Services } from '@/services/services';
import { createStores, StoresContext } from '@/stores/stores';

import { BackgroundTasks } from './background-tasks';
import { ErrorBoundary } from './error-boundary';
import { LaunchGate } from './launch-gate';
import { RootNavigator } from './root-navigator';
import { ThemeProvider } from './theme-provider';

/** Sheets render in `Portal.Host`, below every app-wide context and the error boundary. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() =>
    createStores(services.storage, services.system.getRegionalSettings()),
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <LaunchGate>
              <BackgroundTasks />
              <ThemeProvider>
                <ErrorBoundary>
                  <Portal.Host>
                    <RootNavigator />
                    <Toast />
                  </Portal.Host>
                </ErrorBoundary>
              </ThemeProvider>
            </LaunchGate>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

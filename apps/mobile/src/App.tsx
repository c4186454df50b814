import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Snackbar } from './containers/Snackbar';
import type { AppDependencies } from './dependencies';
import { DependenciesContext } from './hooks/useDependencies';
import { AppNavigator } from './navigation/AppNavigator';
import { ErrorBoundary } from './screens/error/ErrorBoundary';
import { startServices } from './services/startServices';
import { createStores } from './store/createStores';
import { StoresContext } from './store/storeHooks';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [stores] = useState(() => createStores(dependencies));

  useEffect(() => {
    dependencies.hideSplash();
    return startServices(dependencies, stores);
  }, [dependencies, stores]);

  function handleRenderError(error: unknown) {
    stores.diagnosticsStore.getState().recordError(error);
    stores.sessionStore.getState().endSession('finished');
  }

  return (
    <DependenciesContext value={dependencies}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <ErrorBoundary onError={handleRenderError}>
                <AppNavigator />
              </ErrorBoundary>
              <Snackbar />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </DependenciesContext>
  );
}

import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { EnvironmentContext } from '../services/device';
import { watchConnectivity } from '../services/sync';
import { SnackbarProvider } from '../shared/components';
import { colors } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator, type RootNavigatorProps } from './navigation/RootNavigator';
import type { Runtime } from './store';

export function App({
  runtime,
  buildLinking,
}: { runtime: Runtime } & RootNavigatorProps): ReactElement {
  const { store, persistor, environment } = runtime;
  useEffect(() => watchConnectivity(store.dispatch, environment.apiUrl), [store, environment]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <EnvironmentContext value={environment}>
          <Provider store={store}>
            <ErrorBoundary crashReporter={environment.device.crashReporter}>
              <PersistGate persistor={persistor}>
                <SnackbarProvider>
                  <RootNavigator buildLinking={buildLinking} />
                </SnackbarProvider>
              </PersistGate>
            </ErrorBoundary>
          </Provider>
        </EnvironmentContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import CatalogSync from './components/catalog/CatalogSync.js';
import CrashScreen from './components/navigation/CrashScreen.js';
import RootNavigator from './components/navigation/RootNavigator.js';
import { SetPollingProvider } from './components/sets/SetPollingProvider.js';
import { ConfigProvider } from './context/ConfigContext.js';
import { ConfirmProvider } from './context/ConfirmContext.js';
import { DeviceContext } from './context/DeviceContext.js';
import { ThemeProvider } from './context/ThemeContext.js';
import { ToastProvider } from './context/ToastContext.js';
import { useAppServices } from './hooks/useAppServices.js';

/** The root component. `apiUrl` is the server's base URL and `device` the platform services. */
const App = ({ apiUrl, device }) => {
  const services = useAppServices(apiUrl, device);

  if (!services) {
    return null;
  }
  const { store, queryClient, persistOptions } = services;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <StoreProvider store={store}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <ThemeProvider>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={(error) => device.crashReports.recordError(error)}
                  // Cached data that caused the error would cause it again.
                  onReset={() => queryClient.clear()}
                >
                  <ConfigProvider>
                    <ToastProvider>
                      <ConfirmProvider>
                        <SetPollingProvider>
                          <RootNavigator />
                          <CatalogSync />
                        </SetPollingProvider>
                      </ConfirmProvider>
                    </ToastProvider>
                  </ConfigProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </PersistQueryClientProvider>
          </StoreProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

import {PortalProvider} from '@gorhom/portal';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import CrashGuard from './components/common/CrashGuard';
import StoreGate from './components/common/StoreGate';
import ToastHost from './components/common/ToastHost';
import {ServicesContext} from './context/ServicesContext';
import ScreenStack from './navigator/ScreenStack';

// Nothing is retried, refetched, or parked while offline and sent later.
const queryClient = new QueryClient({
  defaultOptions: {
    mutations: {networkMode: 'always', retry: false},
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      cacheTime: 0,
    },
  },
  // Every failure is shown to the user where it happens.
  logger: {log: () => {}, warn: () => {}, error: () => {}},
});

const App = ({services}) => (
  <ServicesContext.Provider value={services}>
    <CrashGuard>
      <QueryClientProvider client={queryClient}>
        <StoreGate>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <PortalProvider>
                <ScreenStack />
              </PortalProvider>
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </StoreGate>
      </QueryClientProvider>
    </CrashGuard>
  </ServicesContext.Provider>
);

export default App;

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppFrame } from './src/components/Shell/AppFrame';
import { ServicesContext } from './src/hooks/useServices';
import { Root } from './src/navigation/Root';
import { getAppStore } from './src/redux/store';
import type { Services } from './src/services/Services';

export const App = ({ services }: { services: Services }) => (
  <ServicesContext value={services}>
    <Provider store={getAppStore(services)}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppFrame>
            <Root />
          </AppFrame>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  </ServicesContext>
);

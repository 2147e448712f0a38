import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Appearance } from './src/Appearance';
import { Navigation } from './src/Navigation';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { RuntimeContext } from './src/storeHooks';

export const AppProviders = ({ runtime, children }) => (
  <RuntimeContext value={runtime}>
    <I18nextProvider i18n={runtime.i18n}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Appearance>
            <ErrorBoundary>{children}</ErrorBoundary>
          </Appearance>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  </RuntimeContext>
);

export const App = ({ runtime }) => (
  <AppProviders runtime={runtime}>
    <Navigation />
  </AppProviders>
);

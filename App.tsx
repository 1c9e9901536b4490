import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DatabaseGate } from './src/components/states/DatabaseGate';
import { RenderErrorBoundary } from './src/components/states/RenderErrorBoundary';
import { ThemeProvider } from './src/components/ThemeProvider';
import { AppStoresContext } from './src/hooks/useAppStores';
import { MainNavigation } from './src/navigation/MainNavigation';
import type { AppStores } from './src/stores/createAppStores';

export function App({ stores }: { stores: AppStores }): ReactElement {
  return (
    <AppStoresContext value={stores}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <RenderErrorBoundary>
              <DatabaseGate>
                <MainNavigation />
              </DatabaseGate>
            </RenderErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppStoresContext>
  );
}
